import { useIsOnline } from '@hanip/client';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { affectedBy, refresh } from '../../api/keys';
import { usePushToken, useSavePushToken } from '../../api/push';
import { showToast } from '../Toasts';
import useDevice from '../../hooks/useDevice';
import useOpenShop from '../shop/useOpenShop';

// Registers this phone for alerts, and shows those that arrive while the app is open.
export default function useAlerts() {
  const { t } = useTranslation();
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const openShop = useOpenShop();
  const isOnline = useIsOnline();
  const { data: pushToken, dataUpdatedAt: readAt } = usePushToken();
  const { mutate: savePushToken } = useSavePushToken();

  // The token is saved after every read, so a save that failed is made good on the next return.
  useEffect(() => {
    if (pushToken && isOnline) savePushToken(pushToken);
  }, [pushToken, readAt, isOnline, savePushToken]);

  useEffect(
    () =>
      push.onReceive(({ shopId, title, body }) => {
        refresh(queryClient, affectedBy.offers);
        showToast(body, {
          title: t('bookmarks.viewShop'),
          onPress: () => openShop(shopId),
          onAnyTap: true,
          caption: title,
        });
      }),
    [push, queryClient, openShop, t],
  );
}
