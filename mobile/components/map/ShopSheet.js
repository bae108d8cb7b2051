import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { metresBetween } from '@hanip/rules';
import { StyleSheet, View } from 'react-native';
import useOpenShop from '../shop/useOpenShop';
import usePosition from '../location/usePosition';
import useTabBarLayout from '../layout/useTabBarLayout';
import { GUTTER, colors, radii, shadows } from '../themes';
import SheetHandle from './SheetHandle';
import SheetHeading from './SheetHeading';
import ShopRow from './ShopRow';

function nearestFirst(shops, origin) {
  return shops
    .map((shop) => ({ shop, metres: metresBetween(origin, shop) }))
    .sort((one, other) => one.metres - other.metres);
}

// The library's own background calls itself "Bottom Sheet" to screen readers, in English.
function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

export default function ShopSheet({ shops, centre, isCapped, empty, top, restingHeight }) {
  const position = usePosition();
  const openShop = useOpenShop();
  const { clearance } = useTabBarLayout();

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={[restingHeight, '100%']}
      topInset={top}
      backgroundComponent={Background}
      handleComponent={null}
    >
      <SheetHandle />
      <View style={styles.top}>
        {shops.length > 0 && (
          <SheetHeading count={shops.length} isFromUser={position !== null} isCapped={isCapped} />
        )}
      </View>
      <BottomSheetFlatList
        data={nearestFirst(shops, position ?? centre)}
        // The default keeps 21 screens of rows, and would redraw them all with every move of the map.
        windowSize={3}
        keyExtractor={({ shop }) => shop.id}
        renderItem={({ item: { shop, metres } }) => (
          <ShopRow shop={shop} metres={position ? metres : null} onOpen={openShop} />
        )}
        ListEmptyComponent={<View>{empty}</View>}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: clearance }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: 22, paddingHorizontal: GUTTER },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
});
