import { useInfiniteQuery } from '@tanstack/react-query';
import useServices from '../hooks/useServices';

export function itemsOf({ pages }) {
  return pages.flatMap((page) => page.items);
}

// Its data is the items of all the pages loaded so far.
export function usePages(queryKey, path) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) => api.get(path, { params: { cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf,
  });
}
