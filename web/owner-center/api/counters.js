import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { POLL_MS } from '../../shared/config/queryClient';
import { shopPath } from './shops';

export function useCounters(shopId) {
  return useRead(shopPath(shopId, '/counters'), { refetchInterval: POLL_MS });
}

// It has no toast: the link shows in its dialog, and is of no use if that has been closed.
export function useAddCounter(shopId) {
  return useWrite(null, (form) => api.post(shopPath(shopId, '/counters'), form));
}

export function useRemoveCounter(shopId, id) {
  return useWrite('toasts.counterRemoved', () => api.delete(shopPath(shopId, `/counters/${id}`)));
}
