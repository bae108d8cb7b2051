import { SECOND_MS } from '@hanip/rules';
import { useThrottledCallback } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { io } from 'socket.io-client';
import { useSession } from '../config/session';
import useIsOnline from './useIsOnline';

// Events only say to fetch again, so everything works without them, just less promptly.
export default function useLiveUpdates() {
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);
  const isOnline = useIsOnline();
  const refresh = useThrottledCallback(() => queryClient.invalidateQueries(), SECOND_MS);

  useEffect(() => {
    if (!token || !isOnline) return;

    const socket = io({ transports: ['websocket'], auth: { token }, forceNew: true });
    socket.on('shop:changed', refresh);
    socket.on('connect', refresh);
    // The server drops a socket whose token has ended. Any call then signs the owner out.
    socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') refresh();
    });
    return () => socket.disconnect();
  }, [token, isOnline, refresh]);
}
