import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { useUpdateMe } from '../../api/accounts';
import { usePushToken } from '../../api/push';
import useDevice from '../../hooks/useDevice';
import useConfirm from '../modals/useConfirm';
import { colors } from '../themes';
import { showToast, useErrorToast } from '../Toasts';
import useLinks from '../useLinks';
import SettingsRow from './SettingsRow';

// Shows the customer's consent to alerts, unless the phone refuses them.
export default function AlertsRow({ user }) {
  const { t } = useTranslation();
  const { push } = useDevice();
  const { openSettings } = useLinks();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const updateMe = useUpdateMe();
  const pushToken = usePushToken();

  const { notifyEnabled } = updateMe.isPending ? updateMe.variables : user;
  // A time-out is only a poor connection: the token that the server has still works.
  const hasNoPush = pushToken.isLoadingError && pushToken.error.name !== 'TimeoutError';
  const isOn = notifyEnabled && pushToken.data !== null && !hasNoPush;

  async function toggle() {
    try {
      await updateMe.mutateAsync({ notifyEnabled: !isOn });
      if (!isOn) await askPhoneForAlerts();
    } catch (error) {
      showError(error);
    }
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

  // The whole row works as the switch too, and is the one that a screen reader finds.
  return (
    <SettingsRow
      role="switch"
      aria-checked={isOn}
      icon="bell-outline"
      title={t('settings.alerts')}
      onPress={toggle}
      accessory={
        <View aria-hidden>
          <Switch
            value={isOn}
            onValueChange={toggle}
            trackColor={{ false: colors.outline, true: colors.orange }}
            thumbColor={colors.white}
          />
        </View>
      }
    />
  );
}
