import { StyleSheet } from 'react-native';
import Row from './layout/Row';
import { colors, radii } from './themes';
import Touchable from './Touchable';

// A slim pill inside a touch target of full height.
export default function Chip({ fill = 'chip', children, ...props }) {
  return (
    <Touchable style={styles.target} {...props}>
      <Row gap={4} style={[styles.pill, { backgroundColor: colors[fill] }]}>
        {children}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: radii.sheet },
});
