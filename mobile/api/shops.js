import { useQuery } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { keys } from './keys';

export function useShop(shopId) {
  const { api } = useServices();
  return useQuery({
    queryKey: keys.shop(shopId),
    queryFn: ({ signal }) => api.get(`/shops/${shopId}`, { signal }),
  });
}
