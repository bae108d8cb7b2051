import { useTranslation } from 'react-i18next';
import useAlertsSetting from './useAlertsSetting';
import useDialog from '../modals/useDialog';
import ConfirmDialog from '../modals/ConfirmDialog';
import SettingsRow from './SettingsRow';
import Toggle from './Toggle';

export default function AlertsRow({ user }) {
  const { t } = useTranslation();
  const refusal = useDialog();
  const { isOn, setIsOn, openPhoneSettings } = useAlertsSetting(user, { onRefused: refusal.open });

  function leaveForSettings() {
    refusal.close();
    openPhoneSettings();
  }

  return (
    <>
      <SettingsRow
        role="switch"
        aria-checked={isOn}
        icon="bell-outline"
        title={t('settings.alerts')}
        accessory={<Toggle isOn={isOn} />}
        onPress={() => setIsOn(!isOn)}
      />
      {refusal.isOpen && (
        <ConfirmDialog
          title={t('settings.alertsRefusedTitle')}
          message={t('settings.alertsRefused')}
          confirm={{ title: t('common.openSettings'), onPress: leaveForSettings }}
          onClose={refusal.close}
        />
      )}
    </>
  );
}
