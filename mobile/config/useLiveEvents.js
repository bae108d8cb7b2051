import { useIsForeground, useRefetchOnEvent, useSocket } from '@hanip/client';
import { formatBbox } from '@hanip/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { affectedBy, keys } from '../api/keys';
import useServices from '../hooks/useServices';
import { selectViewport } from '../redux/slices/map.slice';
import { boxOf, isInView } from './viewports';

const MAP = [keys.areas, keys.regionChecks];
const SHOP_DETAIL = [keys.shops];
const BOOKMARKS = [keys.bookmarks];

// Follows the user's visits, and the offers in the map's area, while the app is in the foreground.
export default function useLiveEvents() {
  const { apiUrl, account } = useServices();
  const queryClient = useQueryClient();
  const viewport = useSelector(selectViewport);
  const bbox = formatBbox(boxOf(viewport));
  const socket = useSocket({ url: apiUrl, token: account.getToken(), enabled: useIsForeground() });

  const isOnMap = (position) => isInView(position, viewport);
  const isOpen = ({ shopId }) =>
    queryClient.getQueryCache().find({ queryKey: keys.shop(shopId), type: 'active' });
  const isBookmarked = ({ shopId }) =>
    queryClient.getQueryData(keys.bookmarks)?.some((shop) => shop.id === shopId);

  useRefetchOnEvent(socket, 'offers:changed', MAP, { isShown: isOnMap });
  useRefetchOnEvent(socket, 'offers:changed', SHOP_DETAIL, { isShown: isOpen });
  useRefetchOnEvent(socket, 'offers:changed', BOOKMARKS, { isShown: isBookmarked });
  useRefetchOnEvent(socket, 'visits:changed', affectedBy.visits);

  useEffect(() => {
    const watchMap = () => socket.emit('map:watch', { bbox });
    if (socket.connected) watchMap();
    socket.on('connect', watchMap);
    return () => socket.off('connect', watchMap);
  }, [socket, bbox]);
}
