import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

const SHOWN_BUT_FAILED = {
  type: 'active',
  predicate: ({ state }) => state.status === 'error' && state.data !== undefined,
};

// Whether anything on the screen is an older reply that could not be renewed.
export default function useHasFailedRefresh() {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => cache.findAll(SHOWN_BUT_FAILED).length > 0);
}
