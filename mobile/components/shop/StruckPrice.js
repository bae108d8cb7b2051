import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Text from '../Text';

// What a free item usually costs. Draws nothing when the price is unknown or zero.
export default function StruckPrice({ priceKrw, size = 'small' }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!priceKrw) return null;

  const price = format.won(priceKrw);
  return (
    <Text
      size={size}
      color="quiet"
      aria-label={t('offer.usualPrice', { price })}
      style={styles.struck}
    >
      {price}
    </Text>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
