import { Navigate } from 'react-router';
import { useShops } from '../api/shops';
import PageQueryState from '../components/frame/PageQueryState';
import useChosenShop from '../hooks/useChosenShop';

export default function HomeView() {
  const shopsQuery = useShops();
  const shop = useChosenShop();

  return (
    <PageQueryState query={shopsQuery}>
      {() => <Navigate to={shop ? `/shops/${shop.id}` : '/register'} replace />}
    </PageQueryState>
  );
}
