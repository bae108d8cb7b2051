import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShopReviews } from '../api/reviews';
import IconButton from '../components/IconButton';
import DarkScreen from '../components/layout/DarkScreen';
import Header from '../components/layout/Header';
import Row from '../components/layout/Row';
import useBottomInset from '../components/layout/useBottomInset';
import PhotoGallery from '../components/review/PhotoGallery';

export default function PhotosView({ route }) {
  const { shopId, reviewId, firstIndex } = route.params;
  const reviews = useShopReviews(shopId);
  // Read once, so that the photos don't change under the viewer if their review is edited.
  const [paths] = useState(() => reviews.data.find(({ id }) => id === reviewId).photoUrls);
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(firstIndex);

  return (
    <DarkScreen>
      <Header
        closes
        look="overDark"
        title={t('photos.position', { number: index + 1, total: paths.length })}
      />
      <PhotoGallery ref={galleryRef} paths={paths} index={index} onIndexChange={setIndex} />
      <Row gap={24} style={[styles.steps, { paddingBottom }]}>
        <IconButton
          icon="chevron-left"
          label={t('photos.previous')}
          color="white"
          fill="ink"
          disabled={index === 0}
          onPress={() => galleryRef.current.setIndex(index - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('photos.next')}
          color="white"
          fill="ink"
          disabled={index === paths.length - 1}
          onPress={() => galleryRef.current.setIndex(index + 1)}
        />
      </Row>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  steps: { justifyContent: 'center', paddingTop: 12 },
});
