import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Chip from '../Chip';
import DisplayText from '../DisplayText';
import Icon from '../Icon';
import Row from '../layout/Row';
import useIsShortScreen from '../layout/useIsShortScreen';
import useDistanceTo from '../location/useDistanceTo';
import Text from '../Text';
import useLinks from '../useLinks';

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

function ActionChip({ icon, title, ...props }) {
  return (
    <Chip aria-label={title} {...props}>
      <Icon name={icon} size={17} />
      <Text size="small">{title}</Text>
    </Chip>
  );
}

export default function ShopFacts({ shop, onSeeReviews }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { call, openDirections } = useLinks();
  const distance = useDistanceTo(shop);
  const isShortScreen = useIsShortScreen();

  return (
    <View>
      <DisplayText role="heading" centred size={isShortScreen ? 'tiny' : 'small'}>
        {shop.name}
      </DisplayText>
      <Text centred size="small" color="quiet">
        {format.facts(t(`categories.${shop.category}`), distance)}
      </Text>
      <Row gap={8} style={styles.chips}>
        {shop.ratingCount > 0 && <RatingChip shop={shop} onPress={onSeeReviews} />}
        <ActionChip
          icon="directions"
          title={t('shop.directions')}
          onPress={() => openDirections(shop)}
        />
        {shop.phone && (
          <ActionChip
            icon="phone"
            title={t('shop.call')}
            aria-label={t('shop.callNumber', { phone: shop.phone })}
            onPress={() => call(shop.phone)}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', justifyContent: 'center', marginTop: 6 },
});
