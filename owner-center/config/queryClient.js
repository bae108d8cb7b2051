import { SECOND_MS } from '@hanip/rules';
import { QueryClient } from '@tanstack/react-query';
import { useSession } from './session';

// How often the counter asks for news, in case the socket can't bring it.
export const POLL_MS = 10 * SECOND_MS;

const queryClient = new QueryClient({
  defaultOptions: {
    // Screens offer a retry; silent ones would stretch a 10 s timeout to most of a minute.
    queries: { retry: false },
    // By default a change made offline is sent on reconnect, and an offer would start unattended.
    mutations: { networkMode: 'always' },
  },
});

useSession.subscribe((session, last) => {
  if (session.token !== last.token) queryClient.clear();
});

export default queryClient;
