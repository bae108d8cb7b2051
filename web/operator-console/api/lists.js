import { usePages } from '@hanip/client';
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
