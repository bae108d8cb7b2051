import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Halo from '../Halo';
import Row from '../layout/Row';
import Text from '../Text';
import { colors, radii } from '../themes';

export default function OfferCard({ offer }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row accessible style={styles.card}>
      <Halo icon="gift" size={44} fill="orange" color="ink" />
      <View style={styles.words}>
        <Row gap={0} style={styles.line}>
          <Text bold size="caption" color="link" style={styles.eyebrow}>
            {t('offer.freeNow')}
          </Text>
          <Text bold size="small">
            {t('offer.endsAt', { time: format.time(offer.endsAt) })}
          </Text>
        </Row>
        <Row gap={8}>
          <Text bold size="large" style={styles.words}>
            {offer.serviceItemName}
          </Text>
          {offer.remaining > 0 && (
            <Text size="small" color="quiet">
              {t('offer.left', { remaining: offer.remaining })}
            </Text>
          )}
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radii.card, backgroundColor: colors.cream },
  words: { flex: 1 },
  line: { flexWrap: 'wrap', justifyContent: 'space-between' },
  eyebrow: { textTransform: 'uppercase' },
});
