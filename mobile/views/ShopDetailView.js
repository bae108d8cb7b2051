import { useShop } from '../api/shops';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import ShopActions from '../components/shop/ShopActions';
import ShopPage from '../components/shop/ShopPage';
import ShopSkeleton from '../components/shop/ShopSkeleton';
import QueryFallback from '../components/states/QueryFallback';

export default function ShopDetailView({ route }) {
  const { shopId } = route.params;
  const shop = useShop(shopId);

  if (!shop.data) {
    return (
      <Screen>
        <Header />
        <QueryFallback query={shop} skeleton={<ShopSkeleton />} />
      </Screen>
    );
  }

  // An alert can put another shop on this screen, which must then start from the top.
  return (
    <Screen key={shopId} fill="ground">
      <ShopPage query={shop} />
      <ShopActions shop={shop.data} />
    </Screen>
  );
}
