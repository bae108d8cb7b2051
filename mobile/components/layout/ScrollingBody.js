import { ScrollView, StyleSheet } from 'react-native';
import useBottomInset from './useBottomInset';
import { GUTTER } from '../themes';

export default function ScrollingBody({ ref, style, children }) {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingTop: 12, paddingHorizontal: GUTTER },
});
