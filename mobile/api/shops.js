import { useIsOnline } from '@hanip/client';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { keys } from './keys';

function detailFromPin({ photoUrl, serviceItemName, priceKrw, endsAt, remaining, ...shop }) {
  return {
    ...shop,
    photoUrls: photoUrl ? [photoUrl] : [],
    menu: [],
    session: { status: 'active', serviceItemName, priceKrw, endsAt, remaining },
  };
}

export function useShop(shopId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: keys.shop(shopId),
    queryFn: ({ signal }) => api.get(`/shops/${shopId}`, { signal }),
    enabled: Boolean(shopId),
    // Offline, what the last map knows is enough to see the offer and to get directions.
    placeholderData() {
      const pin = queryClient.getQueryData(keys.lastMap)?.find((shop) => shop.id === shopId);
      return pin && !isOnline ? detailFromPin(pin) : undefined;
    },
  });
}
