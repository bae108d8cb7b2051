import { StyleSheet, View } from 'react-native';

export default function Row({ gap = 12, style, ...props }) {
  return <View style={[styles.row, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
