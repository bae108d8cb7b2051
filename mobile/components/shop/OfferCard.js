import { FEW_LEFT } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import DisplayText from '../DisplayText';
import Row from '../layout/Row';
import Photo from '../Photo';
import Text from '../Text';
import { colors, radii } from '../themes';
import OfferBadge from './OfferBadge';
import StruckPrice from './StruckPrice';

export default function OfferCard({ offer, photoUrl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { remaining } = offer;

  return (
    <Row accessible testID="offer-card" style={styles.card}>
      <Photo path={photoUrl} fallbackIcon="gift-outline" iconSize={36} style={styles.photo} />
      <View style={styles.words}>
        <View style={[styles.line, styles.spread]}>
          <Text bold size="caption" color="link" style={styles.capitals}>
            {t('offer.freeNow')}
          </Text>
          <OfferBadge offer={offer} />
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
          {format.facts(
            t('offer.endsAt', { time: format.time(offer.endsAt) }),
            remaining > FEW_LEFT && t('offer.left', { remaining }),
          )}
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
