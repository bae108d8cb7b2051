import { SECOND_MS } from '@hanip/rules';
import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';

const MAX_RETRIES = 3;

// A read is retried only when a busy server has refused it, which it does at once, saying when to
// come back. Screens offer a retry for the rest: silent ones would stretch a 10 s timeout to most of
// a minute.
function retry(retriesSoFar, { code, details }) {
  return code === 'UNAVAILABLE' && details.retryAfterSeconds > 0 && retriesSoFar < MAX_RETRIES;
}

// The random part doubles each time, so that a refused crowd comes back ever more thinly.
function retryDelay(retriesSoFar, { details }) {
  const leastSeconds = details?.retryAfterSeconds ?? 1;
  return (leastSeconds + Math.random() * 2 ** (retriesSoFar + 1)) * SECOND_MS;
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { retry, retryDelay },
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
export function usePages(api, path, { params, ...options } = {}) {
  return useInfiniteQuery({
    queryKey: [path],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(path, { params: { ...params, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf,
    ...options,
  });
}
