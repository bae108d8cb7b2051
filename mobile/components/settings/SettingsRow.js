import { StyleSheet } from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import { GUTTER } from '../themes';
import Touchable from '../Touchable';

export default function SettingsRow({ icon, title, color = 'text', accessory, ...props }) {
  return (
    <Touchable aria-label={title} style={styles.row} {...props}>
      <Icon name={icon} color={color} />
      <Text color={color} style={styles.title}>
        {title}
      </Text>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1, paddingVertical: 8 },
});
