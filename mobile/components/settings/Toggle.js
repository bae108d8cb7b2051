import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../themes';

const TRAVEL = 20;
const THUMB = 26;

// Only the picture of a switch. The row that holds it is the control, and far easier to hit.
export default function Toggle({ isOn }) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radii.round, backgroundColor: colors.outline },
  on: { backgroundColor: colors.orange },
  thumb: {
    width: THUMB,
    height: THUMB,
    marginRight: TRAVEL,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
