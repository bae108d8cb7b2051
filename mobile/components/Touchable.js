import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from './themes';

// The base of every control: it has a role, a pressed state and room for a thumb.
export default function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
