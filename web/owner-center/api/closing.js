import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../shared/api/client';
import { useWrite } from '../../shared/api/queries';
import { showErrorToast, showToast } from '../../shared/components/toasts';
import { dropDraft, useStore } from '../../shared/config/store';
import { SIGNED_OUT } from './accounts';
import { shopPath } from './shops';

export function useCloseShop(shopId) {
  return useWrite('closing.shop.done', async () => {
    await api.delete(shopPath(shopId));
    const draftKeys = Object.keys(useStore.getState().drafts);
    draftKeys.filter((key) => key.includes(shopId)).forEach(dropDraft);
  });
}

export function useDeleteAccount() {
  const { t } = useTranslation();

  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess() {
      useStore.setState(SIGNED_OUT);
      showToast(t('closing.account.done'));
    },
    onError: (error) => showErrorToast(error),
  });
}
