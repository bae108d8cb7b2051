import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import useAlertsSetting from '../../hooks/useAlertsSetting';
import useDialog from '../../hooks/useDialog';
import ConfirmDialog from '../modals/ConfirmDialog';
import { colors } from '../themes';
import SettingsRow from './SettingsRow';

const TRACK = { false: colors.outline, true: colors.orange };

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
        accessory={<Switch value={isOn} trackColor={TRACK} thumbColor={colors.white} />}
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
