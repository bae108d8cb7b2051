import { SECOND_MS } from '@hanip/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { io } from 'socket.io-client';
import { useThrottledCallback } from 'use-debounce';
import { affectedBy } from '../api/keys';
import useIsForeground from '../hooks/useIsForeground';
import useIsOnline from '../hooks/useIsOnline';
import useServices from '../hooks/useServices';
import { selectBbox } from '../redux/slices/map.slice';

// A fetch in flight is left to land, or a run of events could keep a slow phone from ever getting
// a reply. As it may be older than the event, another follows it.
function catchUp(queryClient, queryKeys) {
  queryKeys.forEach(async (queryKey) => {
    const refetch = () => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    if (queryClient.isFetching({ queryKey })) await refetch();
    await refetch();
  });
}

// Events only say what to fetch again, so the app works without them, just less promptly.
export default function useLiveEvents() {
  const { apiUrl, session } = useServices();
  const queryClient = useQueryClient();
  const bbox = useSelector(selectBbox);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  const [socket] = useState(() =>
    io(apiUrl, {
      transports: ['websocket'],
      auth: { token: session.getToken() },
      autoConnect: false,
      forceNew: true,
    }),
  );

  const refreshOffers = useThrottledCallback(
    () => catchUp(queryClient, affectedBy.offers),
    SECOND_MS,
  );

  useEffect(() => {
    const refreshVisits = () => catchUp(queryClient, affectedBy.visits);
    const listeners = Object.entries({
      'offers:changed': refreshOffers,
      'visits:changed': refreshVisits,
      connect() {
        refreshOffers();
        refreshVisits();
      },
      // The server drops a socket whose token has ended. Any call then signs the user out.
      disconnect(reason) {
        if (reason === 'io server disconnect') refreshVisits();
      },
    });
    listeners.forEach(([event, listener]) => socket.on(event, listener));
    return () => listeners.forEach(([event, listener]) => socket.off(event, listener));
  }, [socket, queryClient, refreshOffers]);

  useEffect(() => {
    const watchMap = () => socket.emit('map:watch', { bbox });
    if (socket.connected) watchMap();
    socket.on('connect', watchMap);
    return () => socket.off('connect', watchMap);
  }, [socket, bbox]);

  useEffect(() => {
    if (!isForeground || !isOnline) return;
    socket.connect();
    return () => socket.disconnect();
  }, [socket, isForeground, isOnline]);
}
