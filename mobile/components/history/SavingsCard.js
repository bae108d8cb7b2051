import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import DisplayText from '../DisplayText';
import Text from '../Text';
import { gradients, radii } from '../themes';

export default function SavingsCard({ summary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const items = t('history.items', { count: summary.items });
  const shops = t('history.shops', { count: summary.shops });

  return (
    <LinearGradient
      accessible
      colors={gradients.brand}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Text bold centred size="small" color="ink" style={styles.eyebrow}>
        {t('history.savings')}
      </Text>
      <DisplayText centred size="huge" color="ink" numberOfLines={1} adjustsFontSizeToFit>
        {format.won(summary.valueKrw)}
      </DisplayText>
      <Text centred size="small" color="ink">
        {t('history.itemsFromShops', { items, shops })}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, borderRadius: radii.sheet },
  eyebrow: { letterSpacing: 1, textTransform: 'uppercase' },
});
