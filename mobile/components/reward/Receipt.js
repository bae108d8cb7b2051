import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Text from '../Text';
import { colors, radii } from '../themes';

// What is left of a reward that is redeemed or expired. The code is in small print: enough to
// settle a slip with the staff, and too small to pass for a reward that is still good.
export default function Receipt({ visit }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!visit.redeemedAt) {
    return (
      <View style={styles.receipt}>
        <Text centred>{t('reward.expiredNotice', { time: format.time(visit.expiresAt) })}</Text>
      </View>
    );
  }
  return (
    <View style={styles.receipt}>
      <Text centred>{t('reward.redeemedNotice', { time: format.time(visit.redeemedAt) })}</Text>
      <Text centred size="small" color="quiet">
        {format.facts(
          t('reward.receiptCode', { code: visit.code }),
          visit.redeemedBy && t(`reward.markedBy.${visit.redeemedBy}`),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { gap: 2, padding: 14, borderRadius: radii.card, backgroundColor: colors.ground },
});
