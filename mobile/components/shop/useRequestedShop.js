import { shopIdInLink } from '@hanip/rules';
import { useEffect, useEffectEvent, useRef } from 'react';
import useDevice from '../../hooks/useDevice';
import useOpenShop from './useOpenShop';

// Opens the shop that a tapped alert or a link asks for. Until `canOpen`, as while the app starts
// or the user signs in, the latest of them waits.
export default function useRequestedShop({ canOpen }) {
  const { links, push } = useDevice();
  const openShop = useOpenShop();
  const waitingShopId = useRef(null);

  const request = useEffectEvent((shopId) => {
    if (!shopId) return;
    waitingShopId.current = canOpen ? null : shopId;
    if (canOpen) openShop(shopId);
  });

  useEffect(() => push.onOpen(({ shopId }) => request(shopId)), [push]);
  useEffect(() => links.onOpen((link) => request(shopIdInLink(link))), [links]);
  useEffect(() => request(waitingShopId.current), [canOpen]);
}
