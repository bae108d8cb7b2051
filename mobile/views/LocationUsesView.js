import { LOCATION_USE_KEPT_MONTHS } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocationUses } from '../api/location';
import Card, { CardActions } from '../components/Card';
import Explanation from '../components/Explanation';
import Icon from '../components/Icon';
import Header from '../components/layout/Header';
import Row from '../components/layout/Row';
import Screen from '../components/layout/Screen';
import LinkButton from '../components/LinkButton';
import { useLocationPermission } from '../components/permissions';
import EmptyState from '../components/states/EmptyState';
import QueryList from '../components/states/QueryList';
import Text from '../components/Text';
import useLinks from '../components/useLinks';
import useFormat from '../hooks/useFormat';

const PURPOSE_ICONS = { nearby: 'map-outline', verification: 'qrcode-scan' };

function PermissionCard() {
  const { t } = useTranslation();
  const { openDocument } = useLinks();
  const { granted, canAsk, ask, openSettings } = useLocationPermission();

  return (
    <Card>
      <Explanation
        icon={granted ? 'map-marker-radius-outline' : 'map-marker-off-outline'}
        title={granted ? t('locationUses.on') : t('locationUses.off')}
        detail={t('locationUses.explanation', { months: LOCATION_USE_KEPT_MONTHS })}
      />
      <CardActions>
        <LinkButton
          title={granted ? t('locationUses.turnOff') : t('locationUses.turnOn')}
          onPress={canAsk ? () => ask() : openSettings}
        />
        <LinkButton title={t('locationUses.terms')} onPress={() => openDocument('locationTerms')} />
      </CardActions>
    </Card>
  );
}

function UseCard({ purpose, usedAt }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card testID="location-use">
      <Row accessible>
        <Icon name={PURPOSE_ICONS[purpose]} color="quiet" />
        <View style={styles.words}>
          <Text>{t(`locationUses.purposes.${purpose}`)}</Text>
          <Text size="small" color="quiet">
            {format.dayAndTime(usedAt)}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

export default function LocationUsesView() {
  const { t } = useTranslation();
  const uses = useLocationUses();

  return (
    <Screen fill="ground">
      <Header title={t('locationUses.title')} />
      <QueryList
        query={uses}
        header={<PermissionCard />}
        empty={<EmptyState icon="map-marker-outline" message={t('locationUses.empty')} />}
        renderItem={({ item }) => <UseCard {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
