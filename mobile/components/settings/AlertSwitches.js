import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import useAlertConsent from '../alerts/useAlertConsent';
import { colors } from '../themes';
import SettingsRow, { SettingsGroup } from './SettingsRow';

// The whole row works as the switch too, and is the one that a screen reader finds.
function SwitchRow({ isOn, disabled, onToggle, ...props }) {
  return (
    <SettingsRow
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      color={disabled ? 'quiet' : 'text'}
      onPress={onToggle}
      accessory={
        <View aria-hidden>
          <Switch
            value={isOn}
            disabled={disabled}
            onValueChange={onToggle}
            trackColor={{ false: colors.outline, true: colors.orange }}
            thumbColor={colors.white}
          />
        </View>
      }
      {...props}
    />
  );
}

export default function AlertSwitches() {
  const { t } = useTranslation();
  const alerts = useAlertConsent();

  return (
    <SettingsGroup>
      <SwitchRow
        icon="bell-outline"
        title={t('settings.alerts')}
        detail={t('settings.alertsDetail')}
        isOn={alerts.isOn}
        onToggle={alerts.isOn ? alerts.turnOff : alerts.turnOn}
      />
      <SwitchRow
        icon="weather-night"
        title={t('settings.nightAlerts')}
        detail={t('agreements.kinds.nightAlerts')}
        isOn={alerts.isOnAtNight}
        disabled={!alerts.isOn}
        onToggle={alerts.toggleNight}
      />
    </SettingsGroup>
  );
}
