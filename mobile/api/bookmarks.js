import { useIsFocused } from '@react-navigation/native';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { keys, refresh } from './keys';
import { OFFERS_REFETCH_MS } from './shops';

// Changes still on their way are laid over the server's data. So a toggle answers at once, and
// one that fails rolls back by itself.
function usePendingChanges() {
  const changes = useMutationState({
    filters: { mutationKey: keys.bookmarks, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return new Map(changes.map(({ shopId, bookmarked }) => [shopId, bookmarked]));
}

export function useIsBookmarked(shop) {
  return usePendingChanges().get(shop.id) ?? shop.bookmarked;
}

export function useBookmarks() {
  const { api } = useServices();
  const pending = usePendingChanges();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: keys.bookmarks,
    queryFn: ({ signal }) => api.get('/bookmarks', { signal }),
    refetchInterval: isFocused && OFFERS_REFETCH_MS,
    select: (shops) => shops.filter((shop) => pending.get(shop.id) !== false),
  });
}

export function useSetBookmark({ onError }) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: keys.bookmarks,
    // One at a time, so that quick taps reach the server in order.
    scope: { id: 'bookmarks' },
    mutationFn({ shopId, bookmarked }) {
      if (bookmarked) return api.post('/bookmarks', { shopId });
      return api.delete('/bookmarks', { params: { shopId } });
    },
    onSuccess(_reply, { shopId, bookmarked }) {
      queryClient.setQueryData(keys.shop(shopId), (shop) => shop && { ...shop, bookmarked });
      const mark = (shops) =>
        shops?.map((shop) => (shop.id === shopId ? { ...shop, bookmarked } : shop));
      queryClient.setQueriesData({ queryKey: keys.upcoming }, mark);
      queryClient.setQueriesData({ queryKey: keys.searches }, (search) => {
        const pages = search?.pages.map((page) => ({ ...page, items: mark(page.items) }));
        return search && { ...search, pages };
      });
      if (!bookmarked) {
        queryClient.setQueryData(keys.bookmarks, (shops) =>
          shops?.filter((shop) => shop.id !== shopId),
        );
      }
    },
    onError,
    onSettled: () =>
      refresh(queryClient, [keys.bookmarks, keys.shops, keys.searches, keys.upcoming]),
  });
}
