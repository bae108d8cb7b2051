import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useShop } from '../api/shops';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import MenuCard, { MENU_GAP } from '../components/shop/MenuCard';
import QueryFallback from '../components/states/QueryFallback';
import SkeletonRows from '../components/states/SkeletonRows';
import { GUTTER } from '../components/themes';
import useBottomInset from '../components/layout/useBottomInset';

export default function MenuView({ route }) {
  const { t } = useTranslation();
  const shop = useShop(route.params.shopId);
  const paddingBottom = useBottomInset();

  return (
    <Screen>
      <Header title={t('shop.menu')} />
      {shop.data ? (
        <FlatList
          data={shop.data.menu}
          numColumns={2}
          renderItem={({ item }) => <MenuCard item={item} />}
          columnWrapperStyle={styles.pair}
          contentContainerStyle={{ paddingBottom }}
        />
      ) : (
        <QueryFallback query={shop} skeleton={<SkeletonRows />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { gap: MENU_GAP, paddingTop: MENU_GAP, paddingHorizontal: GUTTER },
});
