import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, textSizes } from './themes';

export default function Text({ size = 'body', color = 'text', bold, centred, style, ...props }) {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[
        textSizes[size],
        { color: colors[color] },
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
});
