import { FEW_LEFT } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import DisplayText from '../DisplayText';
import Row from '../layout/Row';
import Photo from '../Photo';
import Text from '../Text';
import { colors, radii } from '../themes';
import nextOfferOf from './nextOfferOf';
import OfferBadge from './OfferBadge';
import StruckPrice from './StruckPrice';

export default function OfferCard({ offer, photoUrl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { remaining } = offer;

  return (
    <FreeItem
      testID="offer-card"
      label={t('offer.freeNow')}
      badge={<OfferBadge offer={offer} />}
      offer={offer}
      photoUrl={photoUrl}
      when={format.facts(
        t('offer.endsAt', { time: format.time(offer.endsAt) }),
        remaining > FEW_LEFT && t('offer.left', { remaining }),
      )}
    />
  );
}

// Draws nothing for a shop that has no offer planned.
export function NextOfferCard({ shop }) {
  const { t } = useTranslation();
  const format = useFormat();
  const next = nextOfferOf(shop);
  if (!next) return null;

  const item = shop.menu.find(({ name }) => name === next.serviceItemName);
  return (
    <FreeItem
      testID="next-offer-card"
      label={t('offer.next')}
      offer={next}
      photoUrl={item?.photoUrl}
      when={format.span(next)}
    />
  );
}

function FreeItem({ testID, label, badge, offer, photoUrl, when }) {
  const { t } = useTranslation();

  return (
    <Row accessible testID={testID} style={styles.card}>
      <Photo path={photoUrl} fallbackIcon="gift-outline" iconSize={36} style={styles.photo} />
      <View style={styles.words}>
        <View style={[styles.line, styles.spread]}>
          <Text bold size="caption" color="link" style={styles.capitals}>
            {label}
          </Text>
          {badge}
        </View>
        <DisplayText size="tiny">{offer.serviceItemName}</DisplayText>
        <View style={styles.line}>
          <StruckPrice priceKrw={offer.priceKrw} />
          <Text bold size="small">
            {t('shop.free')}
          </Text>
          <Text size="caption">{t('shop.noPurchase')}</Text>
        </View>
        <Text size="small" color="quiet">
          {when}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, borderRadius: radii.card, backgroundColor: colors.cream },
  photo: { width: 84, height: 84, borderRadius: radii.photo, backgroundColor: colors.white },
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  spread: { alignItems: 'center', justifyContent: 'space-between' },
  capitals: { textTransform: 'uppercase' },
});
