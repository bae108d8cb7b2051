import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useIsShortScreen from '../layout/useIsShortScreen';
import Photo from '../Photo';
import PhotoPager from '../PhotoPager';
import Tag from '../Tag';
import { GUTTER, categoryIcons, radii } from '../themes';

export function useCarouselHeight() {
  return useIsShortScreen() ? 200 : 270;
}

export default function PhotoCarousel({ shop }) {
  const { width } = useWindowDimensions();
  const [shownIndex, setShownIndex] = useState(0);
  const total = shop.photoUrls.length;
  const size = { width, height: useCarouselHeight() };

  if (total < 2) {
    return (
      <Photo
        path={shop.photoUrls[0]}
        fallbackIcon={categoryIcons[shop.category]}
        iconSize={72}
        style={size}
      />
    );
  }

  return (
    <View>
      <PhotoPager paths={shop.photoUrls} onIndexChange={setShownIndex} style={size} />
      <Tag tone="overPhoto" style={styles.counter}>{`${shownIndex + 1} / ${total}`}</Tag>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: GUTTER, bottom: radii.panel + 10 },
});
