import { StyleSheet, View } from 'react-native';
import Row from '../layout/Row';
import Skeleton from '../states/Skeleton';
import { GUTTER, radii } from '../themes';

export default function ShopSkeleton() {
  return (
    <View style={styles.page}>
      <Skeleton height={130} radius={radii.card} />
      <Skeleton width="55%" height={26} />
      <Skeleton width="75%" height={14} />
      <Skeleton width="60%" height={36} radius={radii.sheet} />
      <Skeleton height={72} radius={radii.card} />
      <Row style={styles.menu}>
        <Skeleton width="48%" height={150} />
        <Skeleton width="48%" height={150} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', gap: 14, paddingHorizontal: GUTTER },
  menu: { alignSelf: 'stretch' },
});
