import { Navigate } from 'react-router';
import PageQueryState from '../../shared/components/frame/PageQueryState';
import { useShops } from '../api/shops';
import useChosenShop from '../components/frame/useChosenShop';

export default function HomeView() {
  const shopsQuery = useShops();
  const shop = useChosenShop();

  return (
    <PageQueryState query={shopsQuery}>
      {() => <Navigate to={shop ? `/shops/${shop.id}` : '/register'} replace />}
    </PageQueryState>
  );
}
