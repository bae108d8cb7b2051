import { useIsForeground } from '@hanip/client';
import { useEffect } from 'react';

// Keeps the screen on. Browsers drop the lock when the page is hidden, so each return asks again.
export default function useWakeLock(isWanted) {
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isWanted || !isForeground) return;
    // A device that is saving its battery refuses, and its screen then sleeps as usual.
    const request = navigator.wakeLock?.request('screen').catch(() => null);
    return () => {
      request?.then((lock) => lock?.release());
    };
  }, [isWanted, isForeground]);
}
