import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Card from '../Card';
import DisplayText from '../DisplayText';
import Row from '../layout/Row';
import Text from '../Text';
import Stars from './Stars';

export default function RatingSummary({ shop, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card testID="rating-summary" style={style}>
      <Row>
        <DisplayText size="huge">{format.rating(shop.ratingAvg)}</DisplayText>
        <View style={styles.words}>
          <Stars rating={shop.ratingAvg} size={20} />
          <Text size="small" color="quiet">
            {t('reviews.count', { count: shop.ratingCount })}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
