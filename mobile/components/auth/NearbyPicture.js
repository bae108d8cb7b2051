import { StyleSheet } from 'react-native';
import Halo from '../Halo';
import { categoryIcons, colors, shadows } from '../themes';

function CategoryDisc({ category, style }) {
  const icon = categoryIcons[category];
  return <Halo icon={icon} size={40} fill="orange" color="ink" style={[styles.disc, style]} />;
}

// The customer, with shops all around.
export default function NearbyPicture() {
  return (
    <Halo size={168} style={styles.picture}>
      <Halo icon="walk" size={88} fill="white" />
      <CategoryDisc category="cafe" style={styles.topLeft} />
      <CategoryDisc category="bakery" style={styles.right} />
      <CategoryDisc category="asian" style={styles.bottomLeft} />
    </Halo>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', marginTop: 'auto', marginBottom: 12 },
  disc: { borderWidth: 2, borderColor: colors.white, boxShadow: shadows.pin },
  topLeft: { position: 'absolute', top: 6, left: 6 },
  right: { position: 'absolute', top: 44, right: -14 },
  bottomLeft: { position: 'absolute', bottom: -6, left: 26 },
});
