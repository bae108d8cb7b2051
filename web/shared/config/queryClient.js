import { createQueryClient } from '@hanip/client';
import { SECOND_MS } from '@hanip/rules';
import { useStore } from './store';

// How often a page that must be current refetches, in case the socket is down.
export const POLL_MS = 10 * SECOND_MS;

const queryClient = createQueryClient();

useStore.subscribe((state, last) => {
  if (state.token !== last.token) queryClient.clear();
});

export default queryClient;
