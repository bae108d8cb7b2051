import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../api/accounts';
import Card from '../components/Card';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import ScrollingBody from '../components/layout/ScrollingBody';
import AlertSwitches from '../components/settings/AlertSwitches';
import Profile from '../components/settings/Profile';
import { LinkRow, ScreenRow, SettingsGroup } from '../components/settings/SettingsRow';
import WaysOut from '../components/settings/WaysOut';
import QueryFallback from '../components/states/QueryFallback';
import SkeletonRows from '../components/states/SkeletonRows';
import Text from '../components/Text';
import useLinks from '../components/useLinks';
import { version } from '../package.json';

export default function SettingsView() {
  const { t } = useTranslation();
  const { openDocument } = useLinks();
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
        {me.data && <AlertSwitches />}
        <SettingsGroup>
          <ScreenRow
            icon="map-marker-outline"
            title={t('locationUses.title')}
            screen="LocationUses"
          />
          <ScreenRow
            icon="eye-off-outline"
            title={t('hiddenAuthors.title')}
            screen="HiddenAuthors"
          />
          <LinkRow
            icon="shield-check-outline"
            title={t('settings.privacy')}
            onPress={() => openDocument('privacy')}
          />
          <ScreenRow icon="lifebuoy" title={t('help.title')} screen="Help" />
        </SettingsGroup>
        <WaysOut />
        <Text centred size="caption" color="quiet" style={styles.version}>
          {t('settings.version', { version })}
        </Text>
      </ScrollingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 8 },
});
