import { serverNow } from '@hanip/client';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { showToast } from '../Toasts';

// Korean law wants each choice about advertising confirmed, with the sender's name and the date.
// Gives the function that does so for `{ notifyEnabled?, nightAlerts? }`.
export default function useConsentNotice() {
  const { t } = useTranslation();
  const format = useFormat();

  return function showNotice(choices) {
    const outcome = ['notifyEnabled', 'nightAlerts']
      .filter((kind) => kind in choices)
      .map((kind) => (choices[kind] ? t(`alerts.agreed.${kind}`) : t(`alerts.declined.${kind}`)))
      .join(' ');
    showToast(t('alerts.notice', { date: format.date(serverNow()), outcome }));
  };
}
