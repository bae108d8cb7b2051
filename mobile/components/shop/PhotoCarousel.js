import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import Photo from '../Photo';
import Tag from '../Tag';
import { GUTTER, categoryIcons, radii } from '../themes';

export function useCarouselHeight() {
  return useIsShortScreen() ? 200 : 270;
}

// Leaves vertical drags to the page.
function claimSidewaysDrags(gesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
}

export default function PhotoCarousel({ shop }) {
  const { t } = useTranslation();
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
      <Carousel
        data={shop.photoUrls}
        loop={false}
        snapMode="nearest"
        onConfigurePanGesture={claimSidewaysDrags}
        onSnapToItem={setShownIndex}
        style={size}
        renderItem={({ item: path, index }) => (
          <Photo
            accessible
            accessibilityLabel={t('photos.position', { number: index + 1, total })}
            path={path}
            draggable={false}
            style={size}
          />
        )}
      />
      <Tag tone="overPhoto" style={styles.counter}>{`${shownIndex + 1} / ${total}`}</Tag>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: GUTTER, bottom: radii.panel + 10 },
});
