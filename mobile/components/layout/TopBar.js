import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, HEADER_HEIGHT } from '../themes';
import Row from './Row';

// The row under the status bar that every header is built on.
export default function TopBar({ style, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[{ paddingTop: insets.top }, style]}>
      <Row style={styles.row}>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: HEADER_HEIGHT, paddingHorizontal: GUTTER },
});
