import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsShortScreen from '../layout/useIsShortScreen';
import Photo from '../Photo';
import Tag from '../Tag';
import { GUTTER, HEADER_HEIGHT, categoryIcons, radii } from '../themes';

// Low enough that a flick moves on by one photo, not by several.
const MOMENTUM = 0.1;

// Leaves vertical drags to the page.
function takeOnlyHorizontalDrags(gesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
}

// With no photo, there is just room for the header's buttons above the panel's corners.
export function useCarouselHeight(shop) {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  if (shop.photoUrls.length === 0) return insets.top + HEADER_HEIGHT + 8 + radii.panel;
  return isShortScreen ? 200 : 230;
}

export default function PhotoCarousel({ shop }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [shownIndex, setShownIndex] = useState(0);
  const total = shop.photoUrls.length;
  const size = { width, height: useCarouselHeight(shop) };

  if (total === 0) {
    const covered = { paddingTop: insets.top, paddingBottom: radii.panel };
    return (
      <Photo fallbackIcon={categoryIcons[shop.category]} iconSize={36} style={[size, covered]} />
    );
  }
  if (total === 1) return <Photo path={shop.photoUrls[0]} style={size} />;

  return (
    <View>
      <Carousel
        data={shop.photoUrls}
        loop={false}
        overscrollEnabled={false}
        snapMode="nearest"
        snapMomentum={MOMENTUM}
        onConfigurePanGesture={takeOnlyHorizontalDrags}
        onProgressChange={(progress) => setShownIndex(Math.round(progress))}
        style={size}
        renderItem={({ item: path, index }) => (
          <Photo
            accessible
            accessibilityLabel={t('photos.position', { number: index + 1, total })}
            path={path}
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
