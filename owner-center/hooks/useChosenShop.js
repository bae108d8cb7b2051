import { useParams } from 'react-router';
import { useShops } from '../api/shops';
import { useSession } from '../config/session';

// The shop that links lead to: the one in the address, else the last one opened, else the first.
export default function useChosenShop() {
  const { data: shops = [] } = useShops();
  const lastShopId = useSession((session) => session.lastShopId);
  const { shopId = lastShopId } = useParams();

  return shops.find((shop) => shop.id === shopId) ?? shops[0];
}
