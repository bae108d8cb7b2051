import { usePages } from '@hanip/client';
import { rewardExpiresAt } from '@hanip/rules';
import { useEffect } from 'react';
import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { POLL_MS } from '../../shared/config/queryClient';
import { shopPath } from './shops';

// Loads pages by itself until they reach back past every reward that may still be open.
export function useArrivals(shopId, now) {
  const query = usePages(api, shopPath(shopId, '/visits'), { refetchInterval: POLL_MS });
  const { data, hasNextPage, isSuccess, fetchStatus, fetchNextPage } = query;

  const isSettled = isSuccess && fetchStatus === 'idle';
  const needsMore = isSettled && hasNextPage && rewardExpiresAt(data.at(-1)) > now;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage, data]);

  return query;
}

export function useHandOver(shopId, visitId) {
  return useWrite('toasts.handedOver', () =>
    api.patch(shopPath(shopId, `/visits/${visitId}/redeem`)),
  );
}

export function useNoteSpent(shopId, visitId) {
  return useWrite('toasts.spentSaved', (form) =>
    api.put(shopPath(shopId, `/visits/${visitId}/spent`), form),
  );
}

export function useResults(shopId, days) {
  return useRead(shopPath(shopId, '/results'), { params: { days } });
}
