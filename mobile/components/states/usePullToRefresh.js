import { useIsOnline } from '@hanip/client';
import { useState } from 'react';

// Props for a list. The spinner shows for a pull only, not for refetches in the background.
export default function usePullToRefresh(queries) {
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);

  async function onRefresh() {
    setIsPulled(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsPulled(false);
  }

  return { refreshing: isPulled && isOnline, onRefresh };
}
