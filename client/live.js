// The server's events only say what to fetch again, so screens work without them, less promptly.
import { EVENT_SPREAD_MS, SECOND_MS } from '@hanip/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { io } from 'socket.io-client';
import { useThrottledCallback } from 'use-debounce';
import { useIsOnline } from './connection.js';

// Gives a socket that is connected while the device is online and `enabled` holds.
export function useSocket({ url, token, enabled }) {
  const isOnline = useIsOnline();
  const socket = useMemo(
    () =>
      io(url, { transports: ['websocket'], auth: { token }, autoConnect: false, forceNew: true }),
    [url, token],
  );

  useEffect(() => {
    if (!enabled || !isOnline) return;
    socket.connect();
    return () => socket.disconnect();
  }, [socket, enabled, isOnline]);

  return socket;
}

// A fetch in flight is left to land, or a run of events could keep a slow device from ever getting
// a reply. As it may be older than the event, another follows it.
async function refetchAfterAnyInFlight(queryClient, queryKey) {
  const refetch = () => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  if (queryClient.isFetching({ queryKey })) await refetch();
  await refetch();
}

// Fetches the queries again on the event, at most once a second, and on connecting, since events
// may have been missed. `queryKeys` must be a constant.
//
// For an event that a crowd hears, pass `isShown(details)`. The event is ignored unless that holds,
// and the fetch waits a random moment, so that the crowd's don't reach the server together.
export function useRefetchOnEvent(socket, event, queryKeys, { isShown } = {}) {
  const queryClient = useQueryClient();
  const refetch = useCallback(
    () => queryKeys.forEach((queryKey) => refetchAfterAnyInFlight(queryClient, queryKey)),
    [queryClient, queryKeys],
  );
  const throttledRefetch = useThrottledCallback(refetch, SECOND_MS);

  useEffect(() => {
    function refetchSoonIfShown(details = {}) {
      if (isShown(details)) setTimeout(throttledRefetch, Math.random() * EVENT_SPREAD_MS);
    }

    const listeners = Object.entries({
      [event]: isShown ? refetchSoonIfShown : throttledRefetch,
      connect: refetch,
      // The server drops a socket whose token has ended. Any call then signs the user out.
      disconnect: (reason) => reason === 'io server disconnect' && refetch(),
    });
    listeners.forEach(([name, listener]) => socket.on(name, listener));
    return () => listeners.forEach(([name, listener]) => socket.off(name, listener));
  }, [socket, event, isShown, refetch, throttledRefetch]);
}
