import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import SettingsRow, { SettingsGroup } from './SettingsRow';
import SignOutRow from './SignOutRow';

export default function WaysOut() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SettingsGroup>
      <SignOutRow />
      <SettingsRow
        icon="trash-can-outline"
        title={t('settings.deleteAccount')}
        color="bad"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
