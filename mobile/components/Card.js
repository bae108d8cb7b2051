import { StyleSheet, View } from 'react-native';
import { GUTTER, colors, radii, shadows } from './themes';

export default function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

// A row of links along a card's bottom edge.
export function CardActions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: GUTTER,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: GUTTER,
    marginBottom: -GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.chip,
  },
});
