import { useEffect } from 'react';
import { Navigate, Outlet, useParams } from 'react-router';
import { useShop } from '../../api/shops';
import { rememberShop } from '../../config/session';
import PageQueryState from './PageQueryState';

export default function ShopFrame() {
  const { shopId } = useParams();
  const shopQuery = useShop(shopId);

  useEffect(() => rememberShop(shopId), [shopId]);

  if (shopQuery.error?.code === 'NOT_FOUND') return <Navigate to="/" replace />;

  // The key keeps one shop's half-filled forms from showing under another.
  return (
    <PageQueryState query={shopQuery}>
      {(shop) => <Outlet key={shop.id} context={shop} />}
    </PageQueryState>
  );
}
