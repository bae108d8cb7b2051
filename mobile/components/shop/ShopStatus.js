import { useIsBefore } from '@hanip/client';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Row from '../layout/Row';
import useDistanceTo from '../location/useDistanceTo';
import Tag from '../Tag';
import Text from '../Text';
import nextOfferOf from './nextOfferOf';

// The two lines under a shop's name in a list: what it gives now or next, when, and how far it is.
export default function ShopStatus({ shop, showsNextOnly }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = useDistanceTo(shop);
  const isOffering = useIsBefore(shop.endsAt);
  const next = nextOfferOf(shop);

  if (!shop.listed) return <Lines summary={t('shop.unlisted')} />;
  if (isOffering && !showsNextOnly) {
    const summary = t('offer.itemUntil', {
      item: shop.serviceItemName,
      time: format.time(shop.endsAt),
    });
    const tag = (
      <Tag dotted tone="good">
        {t('bookmarks.offeringNow')}
      </Tag>
    );
    return <Lines summary={summary} tag={tag} distance={distance} />;
  }
  if (next) {
    const tag = <Tag tone="warm">{format.start(next.startsAt)}</Tag>;
    return <Lines summary={next.serviceItemName} tag={tag} distance={distance} />;
  }
  const summary = format.facts(t(`categories.${shop.category}`), t('offer.nonePlanned'));
  return <Lines summary={summary} distance={distance} />;
}

function Lines({ summary, tag, distance }) {
  return (
    <>
      <Text size="small" color={tag ? 'text' : 'quiet'}>
        {summary}
      </Text>
      <Row gap={6} style={styles.facts}>
        {tag}
        {distance && (
          <Text size="caption" color="quiet">
            {distance}
          </Text>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexWrap: 'wrap', marginTop: 2 },
});
