import { StyleSheet } from 'react-native';
import Halo from '../Halo';
import { categoryIcons, colors, shadows } from '../themes';

export const DISC_SIZE = 40;

export default function CategoryDisc({ category, style }) {
  return (
    <Halo
      icon={categoryIcons[category]}
      size={DISC_SIZE}
      fill="orange"
      color="ink"
      style={[styles.disc, style]}
    />
  );
}

const styles = StyleSheet.create({
  disc: { borderWidth: 2, borderColor: colors.white, boxShadow: shadows.pin },
});
