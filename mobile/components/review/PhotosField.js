import { MAX_REVIEW_PHOTOS } from '@hanip/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useDevice from '../../hooks/useDevice';
import usePhotoPicker from './usePhotoPicker';
import Icon from '../Icon';
import Row from '../layout/Row';
import PhotoTiles from './PhotoTiles';
import Text from '../Text';
import { colors, radii } from '../themes';
import Touchable from '../Touchable';
import DraftPhoto from './DraftPhoto';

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

export default function PhotosField({ control, isLocked, onChange }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { field } = useController({ control, name: 'photos', rules: { onChange } });
  const photos = field.value;
  const picker = usePhotoPicker({ photos, onChange: field.onChange });
  const cannotAdd = isLocked || picker.isBusy || photos.length === MAX_REVIEW_PHOTOS;

  function remove(photo) {
    field.onChange(photos.filter((other) => other !== photo));
    if (photo.name) device.photos.discard(photo.name);
  }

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
          <DraftPhoto
            photo={photo}
            number={index + 1}
            isLocked={isLocked || picker.isBusy}
            onRemove={() => remove(photo)}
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
