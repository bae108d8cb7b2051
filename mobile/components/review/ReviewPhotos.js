import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Photo from '../Photo';
import Touchable from '../Touchable';
import PhotoTiles from './PhotoTiles';

export default function ReviewPhotos({ review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = review.photoUrls.length;

  return (
    <PhotoTiles
      photos={review.thumbUrls}
      renderPhoto={(path, index) => (
        <Touchable
          aria-label={t('photos.open', { number: index + 1, total })}
          onPress={() =>
            navigation.navigate('Photos', { paths: review.photoUrls, firstIndex: index })
          }
          style={StyleSheet.absoluteFill}
        >
          <Photo path={path} style={StyleSheet.absoluteFill} />
        </Touchable>
      )}
    />
  );
}
