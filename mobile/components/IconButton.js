import { StyleSheet } from 'react-native';
import Icon from './Icon';
import { colors, radii } from './themes';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color = 'text',
  fill = 'chip',
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <Icon name={icon} color={props.disabled ? 'quiet' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
