import { StyleSheet, View } from 'react-native';
import Skeleton from '../states/Skeleton';
import SkeletonRows from '../states/SkeletonRows';
import { radii } from '../themes';

export default function ReviewFormSkeleton() {
  return (
    <View style={styles.form}>
      <SkeletonRows count={1} pictureSize={46} Frame={View} />
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={150} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20, paddingTop: 12, paddingHorizontal: 20 },
});
