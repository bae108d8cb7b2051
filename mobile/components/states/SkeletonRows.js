import { StyleSheet, View } from 'react-native';
import Card from '../Card';
import Row from '../layout/Row';
import Skeleton from './Skeleton';

// The shape that our lists share: a picture beside a few lines.
export default function SkeletonRows({ count = 3, pictureSize = 64, Frame = Card }) {
  return (
    <View style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <Frame key={index}>
          <Row>
            <Skeleton width={pictureSize} height={pictureSize} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={16} />
              <Skeleton width="80%" height={12} />
            </View>
          </Row>
        </Frame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 12 },
  lines: { flex: 1, gap: 10 },
});
