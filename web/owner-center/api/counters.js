import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { POLL_MS } from '../../shared/config/queryClient';
import { shopPath } from './shops';

export function useCounters(shopId) {
  return useRead(shopPath(shopId, '/counters'), { refetchInterval: POLL_MS });
}

export function useAddCounter(shopId) {
  return useWrite('toasts.counterAdded', (form) => api.post(shopPath(shopId, '/counters'), form));
}

export function useRemoveCounter(shopId, id) {
  return useWrite('toasts.counterRemoved', () => api.delete(shopPath(shopId, `/counters/${id}`)));
}
