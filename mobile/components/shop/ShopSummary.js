import { useIsBefore } from '@hanip/client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Row from '../layout/Row';
import useDistanceTo from '../location/useDistanceTo';
import Photo from '../Photo';
import Tag from '../Tag';
import Text from '../Text';
import { categoryIcons, radii } from '../themes';
import nextOfferOf from './nextOfferOf';

// A shop in Bookmarks or Search: what it gives now or next, when, and how far it is.
export default function ShopSummary({ shop, showsNextOnly }) {
  return (
    <Row style={styles.wide}>
      <Photo
        path={shop.photoUrl}
        fallbackIcon={categoryIcons[shop.category]}
        style={styles.photo}
      />
      <View style={styles.wide}>
        <Text bold numberOfLines={2}>
          {shop.name}
        </Text>
        <Status shop={shop} showsNextOnly={showsNextOnly} />
      </View>
    </Row>
  );
}

function Status({ shop, showsNextOnly }) {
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
  wide: { flex: 1 },
  photo: { width: 64, height: 64, borderRadius: radii.photo },
  facts: { flexWrap: 'wrap', marginTop: 2 },
});
