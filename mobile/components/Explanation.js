import { StyleSheet, View } from 'react-native';
import Halo from './Halo';
import Row from './layout/Row';
import Text from './Text';

export default function Explanation({ icon, title, detail }) {
  return (
    <Row gap={14} style={styles.row}>
      <Halo icon={icon} size={44} />
      <View style={styles.words}>
        <Text role="heading" bold>
          {title}
        </Text>
        <Text size="small" color="quiet">
          {detail}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
});
