import { StyleSheet } from 'react-native';
import useDoubleTapLock from '../../hooks/useDoubleTapLock';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const ICONS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

export default function Choice({ role, label, checked, onPress }) {
  const hasJustAppeared = useDoubleTapLock();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={hasJustAppeared}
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
