import { StyleSheet } from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const ICONS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

export default function Choice({ role, label, checked, onPress }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.choice}
    >
      <Icon name={checked ? ICONS[role].on : ICONS[role].off} color={checked ? 'link' : 'quiet'} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});
