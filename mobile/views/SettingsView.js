import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../api/accounts';
import Card from '../components/Card';
import Icon from '../components/Icon';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import ScrollingBody from '../components/layout/ScrollingBody';
import AlertsRow from '../components/settings/AlertsRow';
import Profile from '../components/settings/Profile';
import SettingsRow from '../components/settings/SettingsRow';
import SignOutRow from '../components/settings/SignOutRow';
import QueryFallback from '../components/states/QueryFallback';
import SkeletonRows from '../components/states/SkeletonRows';
import Text from '../components/Text';
import { version } from '../package.json';

export default function SettingsView({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();

  return (
    <Screen fill="ground">
      <Header title={t('settings.title')} />
      <ScrollingBody>
        <Card>
          {me.data ? (
            <Profile user={me.data} />
          ) : (
            <QueryFallback
              query={me}
              skeleton={<SkeletonRows count={1} pictureSize={56} Frame={View} />}
            />
          )}
        </Card>
        <Card style={styles.group}>
          {me.data && <AlertsRow user={me.data} />}
          <SettingsRow
            icon="eye-off-outline"
            title={t('hiddenAuthors.title')}
            accessory={<Icon name="chevron-right" color="quiet" />}
            onPress={() => navigation.navigate('HiddenAuthors')}
          />
          <SettingsRow
            icon="shield-check-outline"
            title={t('privacy.title')}
            accessory={<Icon name="chevron-right" color="quiet" />}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <Card style={styles.group}>
          <SignOutRow />
          <SettingsRow
            icon="trash-can-outline"
            title={t('settings.deleteAccount')}
            color="bad"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <Text centred size="caption" color="quiet" style={styles.version}>
          {t('settings.version', { version })}
        </Text>
      </ScrollingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingHorizontal: 0, paddingVertical: 2 },
  version: { marginTop: 8 },
});
