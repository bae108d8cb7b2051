import { Navigate } from 'react-router';
import PageQueryState from '../../shared/components/frame/PageQueryState';
import Skeletons from '../../shared/components/Skeletons';
import { useShops } from '../api/shops';
import useChosenShop from '../components/frame/useChosenShop';

export default function HomeView() {
  const shopsQuery = useShops();
  const shop = useChosenShop();

  // The list that was loaded before may hold a shop that has just been closed.
  if (shopsQuery.isFetching) return <Skeletons />;

  return (
    <PageQueryState query={shopsQuery}>
      {() => <Navigate to={shop ? `/shops/${shop.id}` : '/register'} replace />}
    </PageQueryState>
  );
}
