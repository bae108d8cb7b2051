import { Navigate } from 'react-router';
import { useShops } from '../api/shops';
import QueryState from '../components/QueryState';
import useChosenShop from '../hooks/useChosenShop';

export default function HomeView() {
  const shopsQuery = useShops();
  const shop = useChosenShop();

  return (
    <QueryState query={shopsQuery}>
      {() => <Navigate to={shop ? `/shops/${shop.id}` : '/register'} replace />}
    </QueryState>
  );
}
