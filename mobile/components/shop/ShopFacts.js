import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useDevice from '../../hooks/useDevice';
import useFormat from '../../hooks/useFormat';
import Chip from '../Chip';
import DisplayText from '../DisplayText';
import Icon from '../Icon';
import Row from '../layout/Row';
import useIsShortScreen from '../layout/useIsShortScreen';
import useDistanceTo from '../location/useDistanceTo';
import { useChoose } from '../modals/useConfirm';
import Text from '../Text';
import { showToast } from '../Toasts';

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

function DirectionsChip({ shop: { name, lat, lng } }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const choose = useChoose();

  async function openDirections() {
    const place = { name, lat, lng };
    const apps = await links.findMapApps(place);
    const labels = apps.map((app) => t(`shop.mapApps.${app}`));
    const index = apps.length === 1 ? 0 : await choose({ title: t('shop.directions'), labels });
    if (index !== null) await links.openDirections(place, apps[index]);
  }

  return (
    <Chip
      aria-label={t('shop.directions')}
      onPress={() => openDirections().catch(() => showToast(t('errors.DIRECTIONS_FAILED')))}
    >
      <Icon name="directions" size={17} />
      <Text size="small">{t('shop.directions')}</Text>
    </Chip>
  );
}

function CallChip({ phone }) {
  const { t } = useTranslation();
  const { links } = useDevice();

  return (
    <Chip
      aria-label={t('shop.callNumber', { phone })}
      onPress={() => links.call(phone).catch(() => showToast(t('errors.CALL_FAILED', { phone })))}
    >
      <Icon name="phone" size={17} />
      <Text size="small">{t('shop.call')}</Text>
    </Chip>
  );
}

export default function ShopFacts({ shop, onSeeReviews }) {
  const { t } = useTranslation();
  const format = useFormat();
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
        <DirectionsChip shop={shop} />
        {shop.phone && <CallChip phone={shop.phone} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', justifyContent: 'center', marginTop: 6 },
});
