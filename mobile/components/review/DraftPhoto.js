import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useDevice from '../../hooks/useDevice';
import Halo from '../Halo';
import Photo from '../Photo';
import Touchable from '../Touchable';

export default function DraftPhoto({ photo, number, isLocked, onRemove }) {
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

const styles = StyleSheet.create({
  remove: { alignSelf: 'flex-end', alignItems: 'flex-end', padding: 5 },
});
