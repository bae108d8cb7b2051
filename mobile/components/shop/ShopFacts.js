import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useDistanceTo from '../location/useDistanceTo';
import useFormat from '../../hooks/useFormat';
import useIsShortScreen from '../layout/useIsShortScreen';
import useLinks from '../../hooks/useLinks';
import Chip from '../Chip';
import DisplayText from '../DisplayText';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';

function RatingChip({ shop, onPress }) {
  const { t } = useTranslation();
  const rating = useFormat().rating(shop.ratingAvg);
  return (
    <Chip aria-label={t('shop.seeReviews', { rating, count: shop.ratingCount })} onPress={onPress}>
      <Icon name="star" size={17} color="orange" />
      <Text bold size="small">
        {rating}
      </Text>
      <Text size="small">{t('shop.reviewCount', { total: shop.ratingCount })}</Text>
    </Chip>
  );
}

export default function ShopFacts({ shop, onSeeReviews }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = useDistanceTo(shop);
  const { openDirections } = useLinks();
  const isShortScreen = useIsShortScreen();

  return (
    <View>
      <DisplayText role="heading" centred size={isShortScreen ? 'tiny' : 'small'}>
        {shop.name}
      </DisplayText>
      <Text centred size="small" color="quiet">
        {format.facts(t(`categories.${shop.category}`), shop.addressText, distance)}
      </Text>
      <Row gap={8} style={styles.chips}>
        {shop.ratingCount > 0 && <RatingChip shop={shop} onPress={onSeeReviews} />}
        <Chip aria-label={t('shop.directions')} onPress={() => openDirections(shop)}>
          <Icon name="directions" size={17} />
          <Text size="small">{t('shop.directions')}</Text>
        </Chip>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', justifyContent: 'center', marginTop: 6 },
});
