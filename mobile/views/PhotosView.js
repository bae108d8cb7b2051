import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import IconButton from '../components/IconButton';
import DarkScreen from '../components/layout/DarkScreen';
import Header from '../components/layout/Header';
import Row from '../components/layout/Row';
import Photo from '../components/Photo';
import { colors } from '../components/themes';
import useBottomInset from '../hooks/useBottomInset';

export default function PhotosView({ route }) {
  const { paths, firstIndex } = route.params;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const carouselRef = useRef(null);
  const [index, setIndex] = useState(firstIndex);

  return (
    <DarkScreen>
      <Header
        closes
        look="overDark"
        title={t('photos.position', { number: index + 1, total: paths.length })}
      />
      <Carousel
        ref={carouselRef}
        data={paths}
        defaultIndex={firstIndex}
        loop={false}
        snapMode="nearest"
        onSnapToItem={setIndex}
        style={{ flex: 1, width }}
        renderItem={({ item: path }) => (
          <Photo path={path} contentFit="contain" draggable={false} style={styles.photo} />
        )}
      />
      <Row gap={24} style={[styles.steps, { paddingBottom }]}>
        <IconButton
          icon="chevron-left"
          label={t('photos.previous')}
          color="white"
          fill="ink"
          disabled={index === 0}
          onPress={() => carouselRef.current.prev()}
        />
        <IconButton
          icon="chevron-right"
          label={t('photos.next')}
          color="white"
          fill="ink"
          disabled={index === paths.length - 1}
          onPress={() => carouselRef.current.next()}
        />
      </Row>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: colors.black },
  steps: { justifyContent: 'center', paddingTop: 12 },
});
