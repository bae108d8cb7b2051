import { ActivityIndicator, StyleSheet } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import { colors, radii } from './themes';
import Touchable from './Touchable';

const LOOKS = {
  primary: { fill: 'orange', border: 'orange', content: 'ink' },
  secondary: { fill: 'white', border: 'orange', content: 'link' },
  neutral: { fill: 'chip', border: 'chip', content: 'text' },
  dark: { fill: 'ink', border: 'ink', content: 'white' },
  danger: { fill: 'bad', border: 'bad', content: 'white' },
  disabled: { fill: 'chip', border: 'chip', content: 'quiet' },
};

// A `locked` button takes no presses, like a `disabled` one, but keeps its look.
export default function Button({
  title,
  icon,
  look = 'primary',
  busy = false,
  disabled,
  locked,
  maxFontSizeMultiplier,
  onPress,
  style,
}) {
  const { fill, border, content } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || locked || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !busy && <Icon name={icon} size={22} color={content} />}
      <Text
        bold
        centred
        color={content}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  title: { flexShrink: 1 },
});
