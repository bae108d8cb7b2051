import { useQueryClient } from '@tanstack/react-query';
import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { shopPath } from './shops';

export function useQr(shopId) {
  return useRead(shopPath(shopId, '/qr'));
}

// The reply is cached at once, so that a failed refetch can't leave the dead code to be printed.
export function useRotateQr(shopId) {
  const queryClient = useQueryClient();
  const path = shopPath(shopId, '/qr');

  return useWrite('toasts.qrRotated', async () => {
    queryClient.setQueryData([path], await api.post(`${path}/rotate`));
  });
}
