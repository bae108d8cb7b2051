import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, HEADER_HEIGHT, colors, shadows } from '../themes';
import Row from './Row';

// The row under the status bar that every header is built on. A raised one is a white bar.
export default function TopBar({ raised, style, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[{ paddingTop: insets.top }, raised && styles.raised, style]}>
      <Row style={styles.row}>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 1, backgroundColor: colors.white, boxShadow: shadows.card },
  row: { height: HEADER_HEIGHT, paddingHorizontal: GUTTER },
});
