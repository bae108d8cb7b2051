import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useShopReviews } from '../api/reviews';
import IconButton from '../components/IconButton';
import DarkScreen from '../components/layout/DarkScreen';
import Header from '../components/layout/Header';
import Row from '../components/layout/Row';
import PhotoPager from '../components/PhotoPager';
import useBottomInset from '../components/layout/useBottomInset';

export default function PhotosView({ route }) {
  const { shopId, reviewId, firstIndex } = route.params;
  const paths = useShopReviews(shopId).data?.find(({ id }) => id === reviewId)?.photoUrls ?? [];
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const pagerRef = useRef(null);
  const [index, setIndex] = useState(firstIndex);

  return (
    <DarkScreen>
      <Header
        closes
        look="overDark"
        title={t('photos.position', { number: index + 1, total: paths.length })}
      />
      <PhotoPager
        ref={pagerRef}
        paths={paths}
        firstIndex={firstIndex}
        contentFit="contain"
        onIndexChange={setIndex}
        style={{ flex: 1, width }}
      />
      <Row gap={24} style={[styles.steps, { paddingBottom }]}>
        <IconButton
          icon="chevron-left"
          label={t('photos.previous')}
          color="white"
          fill="ink"
          disabled={index === 0}
          onPress={() => pagerRef.current.prev()}
        />
        <IconButton
          icon="chevron-right"
          label={t('photos.next')}
          color="white"
          fill="ink"
          disabled={index === paths.length - 1}
          onPress={() => pagerRef.current.next()}
        />
      </Row>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  steps: { justifyContent: 'center', paddingTop: 12 },
});
