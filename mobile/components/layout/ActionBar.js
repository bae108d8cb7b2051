import { StyleSheet, View } from 'react-native';
import useBottomInset from './useBottomInset';
import { GUTTER, colors } from '../themes';

// Keeps a screen's main action under the thumb.
export default function ActionBar({ children }) {
  const paddingBottom = useBottomInset();
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.white,
  },
});
