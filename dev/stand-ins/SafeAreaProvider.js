import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

// A browser has no insets, so this gives a phone's, and draws what they leave room for.
export function SafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();

  return (
    <View style={styles.screen}>
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <View style={[styles.pill, styles.cameraCutout]} />
      <View style={[styles.pill, styles.homeBar]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'clip' },
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: 14,
    backgroundColor: '#111111',
    pointerEvents: 'none',
  },
  cameraCutout: { top: 10, width: 96, height: 26 },
  homeBar: { bottom: 8, width: 130, height: 5 },
});
