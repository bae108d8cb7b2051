// A query's key is its address, so that no list of keys has to be kept in step with the calls.
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { api } from './client';

export function useRead(path, { params, ...options } = {}) {
  return useQuery({
    queryKey: params ? [path, params] : [path],
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    ...options,
  });
}

// Its data is the items of all the pages loaded so far.
export function usePages(path, options) {
  return useInfiniteQuery({
    queryKey: [path],
    queryFn: ({ pageParam: cursor, signal }) => api.get(path, { params: { cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...options,
  });
}

// A write stays pending until the screen shows its result, and is then announced as `news`.
// A screen reads only a few things, so all of them are fetched again.
export function useWrite(news, send) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: send,
    async onSuccess() {
      await queryClient.invalidateQueries();
      showToast(t(news));
    },
    // A refusal often means that the screen is behind, and a lost reply may hide a success.
    onError() {
      queryClient.invalidateQueries();
    },
  });
}
