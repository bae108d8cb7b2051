import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, gradients, radii } from '../themes';

const FOREVER = -1;

// A shimmering block. Reanimated holds it still for those who ask for reduced motion.
export default function Skeleton({ width = '100%', height, radius = radii.photo }) {
  const sweep = useSharedValue(-100);
  const shine = useAnimatedStyle(() => ({ transform: [{ translateX: `${sweep.get()}%` }] }));

  useEffect(() => {
    sweep.set(withRepeat(withTiming(100, { duration: 1200 }), FOREVER));
  }, [sweep]);

  return (
    <View style={[styles.block, { width, height, borderRadius: radius }]}>
      <Animated.View style={[styles.shine, shine]}>
        <LinearGradient
          colors={gradients.shimmer}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.shine}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', backgroundColor: colors.line },
  shine: { flex: 1 },
});
