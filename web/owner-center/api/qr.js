import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import queryClient, { POLL_MS } from '../../shared/config/queryClient';
import { shopPath } from './shops';

export function useQr(shopId) {
  return useRead(shopPath(shopId, '/qr'), { refetchInterval: POLL_MS });
}

// Asks the server now, and fails rather than give a code that may have been replaced.
export async function fetchCurrentQr(shopId) {
  const path = shopPath(shopId, '/qr');
  return queryClient.setQueryData([path], await api.get(path));
}

// The reply is cached at once, so that a failed refetch can't leave the dead code to be printed.
export function useRotateQr(shopId) {
  const path = shopPath(shopId, '/qr');

  return useWrite('toasts.qrRotated', async () => {
    queryClient.setQueryData([path], await api.post(`${path}/rotate`));
  });
}
