import { StyleSheet, View } from 'react-native';
import Button from '../Button';
import Halo from '../Halo';
import Text from '../Text';

// An action is { title, onPress }. Where room is tight, `compact` leaves the picture out.
export default function EmptyState({ icon, message, hint, action, compact }) {
  return (
    <View style={[styles.state, compact && styles.compact]}>
      {!compact && <Halo icon={icon} />}
      <View style={styles.words}>
        <Text bold centred size="large" style={styles.message}>
          {message}
        </Text>
        {hint && (
          <Text centred size="small" color="quiet">
            {hint}
          </Text>
        )}
      </View>
      {action && <Button look="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 14, padding: 10 },
  compact: { gap: 8, padding: 0 },
  words: { alignItems: 'center', gap: 6, maxWidth: 288 },
  message: { maxWidth: 250 },
});
