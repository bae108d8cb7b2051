import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { alertsOffered, selectWereAlertsOffered } from '../../redux/slices/account.slice';
import useConfirm from '../modals/useConfirm';
import useAlertConsent from './useAlertConsent';

// Gives a function that offers to turn alerts on, the first time that it finds them off.
export default function useAlertsOffer() {
  const { t } = useTranslation();
  const store = useStore();
  const confirm = useConfirm();
  const alerts = useAlertConsent();

  return async function offerAlerts() {
    // Read now and not at render, since another bookmark's reply may have just made the offer.
    if (!alerts.canTurnOn || selectWereAlertsOffered(store.getState())) return;

    store.dispatch(alertsOffered());
    const wantsAlerts = await confirm({
      title: t('alerts.offerTitle'),
      message: t('alerts.offer'),
      confirmLabel: t('alerts.turnOn'),
      cancelLabel: t('alerts.noThanks'),
    });
    if (wantsAlerts) await alerts.turnOn();
  };
}
