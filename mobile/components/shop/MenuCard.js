import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Photo from '../Photo';
import Text from '../Text';
import { GUTTER, colors, radii } from '../themes';

export const MENU_GAP = 12;

// Half the screen wide, for a menu in two columns.
export default function MenuCard({ item }) {
  const format = useFormat();
  const { width: screenWidth } = useWindowDimensions();
  const width = Math.floor((screenWidth - 2 * GUTTER - MENU_GAP) / 2);

  return (
    <View accessible style={[styles.card, { width }]}>
      <Photo path={item.photoUrl} fallbackIcon="silverware-fork-knife" style={styles.photo} />
      <View style={styles.words}>
        <Text size="small">{item.name}</Text>
        <Text bold>{format.won(item.priceKrw)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.photo, backgroundColor: colors.ground },
  photo: { width: '100%', aspectRatio: 16 / 10 },
  words: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
});
