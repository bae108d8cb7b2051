import { MAX_REVIEW_PHOTOS } from '@hanip/rules';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useDevice from '../../hooks/useDevice';
import useDoubleTapLock from '../../hooks/useDoubleTapLock';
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
  // When a photo is removed, the next one appears in its tile, under the same finger.
  const hasJustAppeared = useDoubleTapLock();

  return (
    <>
      {photo.name ? (
        <Image source={{ uri: photos.uriOf(photo.name) }} style={StyleSheet.absoluteFill} />
      ) : (
        <Photo path={photo.thumbUrl} style={StyleSheet.absoluteFill} />
      )}
      <Touchable
        aria-label={t('writeReview.removePhoto', { number })}
        disabled={isLocked || hasJustAppeared}
        onPress={onRemove}
        style={styles.remove}
      >
        <Halo icon="close-thick" size={24} fill="ink" color="white" />
      </Touchable>
    </>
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
      <PhotoTiles>
        {photos.map((photo, index) => (
          <RemovablePhoto
            key={photo.name ?? photo.key}
            photo={photo}
            number={index + 1}
            isLocked={isLocked}
            onRemove={() => onRemove(photo)}
          />
        ))}
        <Touchable
          aria-label={t('writeReview.addPhoto')}
          disabled={cannotAdd}
          onPress={picker.add}
          style={[styles.add, cannotAdd && styles.disabled]}
        >
          <Icon name="camera-plus-outline" size={30} color="quiet" />
        </Touchable>
      </PhotoTiles>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  remove: { alignSelf: 'flex-end', alignItems: 'flex-end', padding: 5 },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.photo,
  },
  disabled: { opacity: 0.4 },
});
