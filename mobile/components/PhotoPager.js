import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import Photo from './Photo';
import { colors } from './themes';

// Low enough that a flick moves on by one photo, not by several.
const MOMENTUM = 0.1;

// Leaves vertical drags to the page.
function claimSidewaysDrags(gesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
}

// Photos to swipe through, one at a time.
export default function PhotoPager({ ref, paths, firstIndex, contentFit, onIndexChange, style }) {
  const { t } = useTranslation();
  return (
    <Carousel
      ref={ref}
      data={paths}
      defaultIndex={firstIndex}
      loop={false}
      overscrollEnabled={false}
      snapMode="nearest"
      snapMomentum={MOMENTUM}
      onConfigurePanGesture={claimSidewaysDrags}
      onProgressChange={(progress) => onIndexChange(Math.round(progress))}
      style={style}
      renderItem={({ item: path, index }) => (
        <Photo
          accessible
          accessibilityLabel={t('photos.position', { number: index + 1, total: paths.length })}
          path={path}
          contentFit={contentFit}
          style={styles.photo}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: colors.clearWhite },
});
