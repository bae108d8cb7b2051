import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useOpenRewardCount } from '../../api/visits';
import useTabBarLayout from './useTabBarLayout';
import { colors, gradients, radii, shadows } from '../themes';
import Frosted from './Frosted';
import TabButton from './TabButton';

const SIDE_MARGIN = 20;
const SIDE_PADDING = 10;
const INDICATOR_WIDTH = 44;

export default function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { height, bottom } = useTabBarLayout();
  const { width } = useWindowDimensions();
  const openRewards = useOpenRewardCount();

  const tabWidth = (width - 2 * (SIDE_MARGIN + SIDE_PADDING)) / state.routes.length;
  const offset = (state.index + 0.5) * tabWidth - INDICATOR_WIDTH / 2;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(offset) }] }));

  function tabFor(name) {
    const route = state.routes.find((other) => other.name === name);
    const isSelected = route === state.routes[state.index];

    function onPress() {
      // The selected tab's list hears this, and scrolls to its top.
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
    }

    return { isSelected, onPress };
  }

  return (
    <>
      <LinearGradient
        colors={gradients.fadeOut}
        locations={[0, 0.55]}
        style={[styles.fade, { height: bottom + height }]}
      />
      <View style={[styles.bar, { bottom }]}>
        <Frosted style={styles.pill}>
          <View role="tablist" style={[styles.tabs, { height }]}>
            <TabButton icon="map" title={t('map.title')} {...tabFor('Map')} />
            <TabButton icon="bookmark" title={t('bookmarks.title')} {...tabFor('Bookmarks')} />
            <TabButton
              icon="clipboard-list"
              title={t('history.title')}
              count={openRewards}
              countLabel={t('history.openRewards', { count: openRewards })}
              {...tabFor('History')}
            />
          </View>
          <Animated.View style={[styles.indicator, slide]} />
        </Frosted>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps a list's text from showing around the home bar.
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
  pill: { overflow: 'hidden', borderRadius: radii.round },
  tabs: { flexDirection: 'row', paddingHorizontal: SIDE_PADDING },
  indicator: {
    position: 'absolute',
    top: 0,
    left: SIDE_PADDING,
    width: INDICATOR_WIDTH,
    height: 5,
    borderBottomLeftRadius: radii.tag,
    borderBottomRightRadius: radii.tag,
    backgroundColor: colors.orange,
  },
});
