import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { colors } from '../themes';

export default function Screen({ fill = 'white', hasForm, children }) {
  const style = [styles.screen, { backgroundColor: colors[fill] }];
  if (!hasForm) return <View style={style}>{children}</View>;

  // Android needs this too: drawn edge to edge, it no longer resizes for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
