import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Screens offer a retry; silent ones would stretch a 10 s timeout to most of a minute.
      queries: { retry: false },
      // By default a change made offline is sent on reconnect, which would record a visit or start
      // an offer that the user was told had failed.
      mutations: { networkMode: 'always' },
    },
  });
}

export function itemsOf({ pages }) {
  return pages.flatMap((page) => page.items);
}

// Reads one of the server's paged lists. Its data is the items of all the pages loaded so far.
export function usePages(api, path, options) {
  return useInfiniteQuery({
    queryKey: [path],
    queryFn: ({ pageParam: cursor, signal }) => api.get(path, { params: { cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf,
    ...options,
  });
}
