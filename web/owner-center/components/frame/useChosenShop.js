import { useParams } from 'react-router';
import { useStore } from '../../../shared/config/store';
import { useShops } from '../../api/shops';

// The shop that links lead to: the one in the address, else the last one opened, else the first.
export default function useChosenShop() {
  const { data: shops = [] } = useShops();
  const lastShopId = useStore((state) => state.lastShopId);
  const { shopId = lastShopId } = useParams();

  return shops.find((shop) => shop.id === shopId) ?? shops[0];
}
