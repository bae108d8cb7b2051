import { StyleSheet, View } from 'react-native';
import Skeleton from '../states/Skeleton';
import { radii } from '../themes';

export default function RewardSkeleton() {
  return (
    <View style={styles.reward}>
      <Skeleton width={48} height={48} radius={radii.round} />
      <Skeleton width="60%" height={34} />
      <Skeleton width="80%" height={16} />
      <Skeleton height={176} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  reward: { alignItems: 'center', gap: 16 },
});
