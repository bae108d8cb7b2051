import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../themes';
import Touchable from '../Touchable';

// A tap does what a drag does, so the list can be opened with a screen reader too.
export default function SheetHandle() {
  const { t } = useTranslation();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  const toggle = () => (animatedIndex.get() < 0.5 ? expand() : collapse());

  return (
    <Touchable aria-label={t('map.toggleList')} onPress={toggle} style={styles.handle}>
      <View style={styles.grip} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: 80,
    paddingTop: 10,
  },
  grip: { width: 40, height: 4, borderRadius: radii.round, backgroundColor: colors.outline },
});
