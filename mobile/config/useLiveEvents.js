import { useIsForeground, useRefetchOnEvent, useSocket } from '@hanip/client';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { affectedBy } from '../api/keys';
import useServices from '../hooks/useServices';
import { selectBbox } from '../redux/slices/map.slice';

// Follows the user's visits, and the offers in the map's area, while the app is in the foreground.
export default function useLiveEvents() {
  const { apiUrl, account } = useServices();
  const bbox = useSelector(selectBbox);
  const socket = useSocket({ url: apiUrl, token: account.getToken(), enabled: useIsForeground() });

  useRefetchOnEvent(socket, 'offers:changed', affectedBy.offers);
  useRefetchOnEvent(socket, 'visits:changed', affectedBy.visits);

  useEffect(() => {
    const watchMap = () => socket.emit('map:watch', { bbox });
    if (socket.connected) watchMap();
    socket.on('connect', watchMap);
    return () => socket.off('connect', watchMap);
  }, [socket, bbox]);
}
