import { MAX_REVIEW_PHOTOS } from '@hanip/rules';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useDevice from '../../hooks/useDevice';
import Halo from '../Halo';
import Icon from '../Icon';
import Row from '../layout/Row';
import Photo from '../Photo';
import Text from '../Text';
import { colors, radii } from '../themes';
import Touchable from '../Touchable';
import PhotoTiles from './PhotoTiles';

function RemovablePhoto({ photo, number, isLocked, onRemove }) {
  const { t } = useTranslation();
  const { photos } = useDevice();

  return (
    <>
      {photo.name ? (
        <Image source={{ uri: photos.uriOf(photo.name) }} style={StyleSheet.absoluteFill} />
      ) : (
        <Photo path={photo.thumbUrl} style={StyleSheet.absoluteFill} />
      )}
      <Touchable
        aria-label={t('writeReview.removePhoto', { number })}
        disabled={isLocked}
        onPress={onRemove}
        style={styles.remove}
      >
        <Halo icon="close-thick" size={24} fill="ink" color="white" />
      </Touchable>
    </>
  );
}

function SourceButton({ icon, title, disabled, onPress }) {
  return (
    <Touchable
      aria-label={title}
      disabled={disabled}
      onPress={onPress}
      style={[styles.source, disabled && styles.disabled]}
    >
      <Icon name={icon} color="quiet" />
      <Text centred size="small">
        {title}
      </Text>
    </Touchable>
  );
}

export default function PhotosField({ photos, picker, isLocked, onRemove }) {
  const { t } = useTranslation();
  const cannotAdd = isLocked || photos.length === MAX_REVIEW_PHOTOS;

  return (
    <View style={styles.field}>
      <Row gap={6}>
        <Text role="heading" bold>
          {t('writeReview.photos')}
        </Text>
        <Text size="small" color="quiet">
          {t('writeReview.photoCount', { total: photos.length, max: MAX_REVIEW_PHOTOS })}
        </Text>
        {picker.isBusy && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
        )}
      </Row>
      <PhotoTiles
        photos={photos}
        renderPhoto={(photo, index) => (
          <RemovablePhoto
            photo={photo}
            number={index + 1}
            isLocked={isLocked}
            onRemove={() => onRemove(photo)}
          />
        )}
      />
      <Row gap={8} style={styles.sources}>
        <SourceButton
          icon="image-multiple-outline"
          title={t('writeReview.fromGallery')}
          disabled={cannotAdd}
          onPress={picker.addFromGallery}
        />
        <SourceButton
          icon="camera-plus-outline"
          title={t('writeReview.fromCamera')}
          disabled={cannotAdd}
          onPress={picker.addFromCamera}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  remove: { alignSelf: 'flex-end', alignItems: 'flex-end', padding: 5 },
  sources: { alignItems: 'stretch' },
  source: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 10,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  disabled: { opacity: 0.4 },
});
