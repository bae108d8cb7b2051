import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMe } from '../../api/accounts';
import { usePushToken } from '../../api/push';
import useDevice from '../../hooks/useDevice';
import useConfirm from '../modals/useConfirm';
import { showToast, useErrorToast } from '../Toasts';
import useLinks from '../useLinks';
import useConsentNotice from './useConsentNotice';

// The app keeps both queries fresh, so each row of a list can read them without asking again.
const AS_CACHED = { refetchOnMount: false, retryOnMount: false };

// The customer's consent to alerts, which reads as off while the phone refuses them.
export default function useAlertConsent() {
  const { t } = useTranslation();
  const { push } = useDevice();
  const { openSettings } = useLinks();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const showNotice = useConsentNotice();
  const { data: user } = useMe(AS_CACHED);
  const pushToken = usePushToken(AS_CACHED);
  const updateMe = useUpdateMe();

  const { notifyEnabled, nightAlerts } = { ...user, ...(updateMe.isPending && updateMe.variables) };
  // A time-out is only a poor connection: the token that the server has still works.
  const hasNoPush = pushToken.isLoadingError && pushToken.error.name !== 'TimeoutError';
  const isOn = notifyEnabled && pushToken.data !== null && !hasNoPush;

  async function choose(choices) {
    try {
      await updateMe.mutateAsync(choices);
      showNotice(choices);
      if (choices.notifyEnabled) await askPhoneForAlerts();
    } catch (error) {
      showError(error);
    }
  }

  // Alerts at night need a consent of their own, which never comes back with this one.
  function chooseAlerts(wanted) {
    const endsNightAlerts = nightAlerts && wanted !== notifyEnabled;
    return choose({ notifyEnabled: wanted, ...(endsNightAlerts && { nightAlerts: false }) });
  }

  async function askPhoneForAlerts() {
    await push.requestPermission();
    const { data: token, isError } = await pushToken.refetch();
    if (token) return;
    if (isError) return showToast(t('errors.PUSH_UNAVAILABLE'));

    const wantsSettings = await confirm({
      title: t('settings.alertsRefusedTitle'),
      message: t('settings.alertsRefused'),
      confirmLabel: t('common.openSettings'),
    });
    if (wantsSettings) openSettings();
  }

  return {
    isOn,
    isOnAtNight: isOn && nightAlerts,
    canTurnOn: Boolean(user) && !isOn && !hasNoPush,
    turnOn: () => chooseAlerts(true),
    turnOff: () => chooseAlerts(false),
    toggleNight: () => choose({ nightAlerts: !nightAlerts }),
  };
}
