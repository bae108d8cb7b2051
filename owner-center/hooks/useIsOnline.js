import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export default function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
