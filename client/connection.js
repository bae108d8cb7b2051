import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

// Takes a mutation, or anything else with its `error` and `reset`, and resets it when its error is
// "You're offline." and that is no longer true.
export function useResetOnReconnect({ error, reset }) {
  const isOutdated = useIsOnline() && error?.code === 'OFFLINE';

  useEffect(() => {
    if (isOutdated) reset();
  }, [isOutdated, reset]);
}
