import { useEffect } from 'react';
import { Navigate, Outlet, useParams } from 'react-router';
import PageQueryState from '../../../shared/components/frame/PageQueryState';
import { useStore } from '../../../shared/config/store';
import { useShop } from '../../api/shops';

export default function ShopFrame() {
  const { shopId } = useParams();
  const shopQuery = useShop(shopId);

  useEffect(() => {
    useStore.setState({ lastShopId: shopId });
  }, [shopId]);

  if (shopQuery.error?.code === 'NOT_FOUND') return <Navigate to="/" replace />;

  // The key keeps one shop's half-filled forms from showing under another.
  return (
    <PageQueryState query={shopQuery}>
      {(shop) => <Outlet key={shop.id} context={shop} />}
    </PageQueryState>
  );
}
