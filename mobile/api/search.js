import { useIsOnline, usePages } from '@hanip/client';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { keys } from './keys';
import { OFFERS_REFETCH_MS } from './shops';

// A text of null finds every shop.
export function useShopSearch(point, text) {
  const { api } = useServices();
  const isOnline = useIsOnline();

  return usePages(api, '/shops/search', {
    queryKey: keys.search(point, text),
    params: { ...point, q: text },
    enabled: useIsFocused(),
    refetchInterval: OFFERS_REFETCH_MS,
    // The last text's shops bridge the wait, so that the list doesn't blink with every letter.
    placeholderData(lastPages, lastQuery) {
      const lastText = lastQuery?.queryKey.at(-1);
      return isOnline && text && lastText ? lastPages : undefined;
    },
  });
}

export function useUpcoming(point) {
  const { api } = useServices();
  return useQuery({
    queryKey: keys.upcomingAround(point),
    queryFn: ({ signal }) => api.get('/shops/upcoming', { params: point, signal }),
    enabled: useIsFocused(),
    refetchInterval: OFFERS_REFETCH_MS,
  });
}
