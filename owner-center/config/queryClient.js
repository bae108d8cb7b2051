import { createQueryClient } from '@hanip/client';
import { SECOND_MS } from '@hanip/rules';
import { useSession } from './session';

// How often the counter asks for news, in case the socket can't bring it.
export const POLL_MS = 10 * SECOND_MS;

const queryClient = createQueryClient();

useSession.subscribe((session, last) => {
  if (session.token !== last.token) queryClient.clear();
});

export default queryClient;
