import { usePages } from '@hanip/client';
import { useDidUpdate } from '@mantine/hooks';
import { api } from '../../shared/api/client';
import { useRead } from '../../shared/api/queries';
import { POLL_MS } from '../../shared/config/queryClient';

// One of the server's paged lists. A filter with no value is left out.
export function useList(path, filters = {}) {
  const params = new URLSearchParams(Object.entries(filters).filter(([, value]) => value));
  return usePages(api, params.size > 0 ? `${path}?${params}` : path);
}

export function useWaitingCount(path) {
  return useRead(path, { refetchInterval: POLL_MS }).data?.count;
}

// A list that keeps up with its count in the navigation. Polling the list itself would fill Activity.
export function useQueue(path, filters) {
  const list = useList(path, filters);
  const count = useWaitingCount(`${path}/waiting`);
  useDidUpdate(() => {
    list.refetch({ cancelRefetch: false });
  }, [count]);
  return list;
}
