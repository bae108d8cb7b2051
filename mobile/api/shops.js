import { useIsOnline } from '@hanip/client';
import { SECOND_MS } from '@hanip/rules';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { keys } from './keys';

// The socket only reports offers in the map's area. So a screen that shows any shop's offer also
// refetches this often while it is in view.
export const OFFERS_REFETCH_MS = 30 * SECOND_MS;

function detailFromPin({ photoUrl, serviceItemName, priceKrw, endsAt, remaining, ...shop }) {
  return {
    ...shop,
    photoUrls: photoUrl ? [photoUrl] : [],
    menu: [],
    listed: true,
    session: { status: 'active', serviceItemName, priceKrw, endsAt, remaining },
  };
}

export function useShop(shopId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: keys.shop(shopId),
    queryFn: ({ signal }) => api.get(`/shops/${shopId}`, { signal }),
    enabled: Boolean(shopId),
    refetchInterval: isFocused && OFFERS_REFETCH_MS,
    // Offline, what the last map knows is enough to see the offer and to get directions.
    placeholderData() {
      const pin = queryClient.getQueryData(keys.lastMap)?.find((shop) => shop.id === shopId);
      return pin && !isOnline ? detailFromPin(pin) : undefined;
    },
  });
}
