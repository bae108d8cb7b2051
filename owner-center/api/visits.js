import { POLL_MS } from '../config/queryClient';
import { api } from './client';
import { usePages, useRead, useWrite } from './queries';
import { shopPath } from './shops';

export function useArrivals(shopId) {
  return usePages(shopPath(shopId, '/visits'), { refetchInterval: POLL_MS });
}

export function useHandOver(shopId, visitId) {
  return useWrite('news.handedOver', () =>
    api.patch(shopPath(shopId, `/visits/${visitId}/redeem`)),
  );
}

export function useResults(shopId, days) {
  return useRead(shopPath(shopId, '/results'), { params: { days } });
}
