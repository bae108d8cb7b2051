import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Icon from '../Icon';
import Row from '../layout/Row';
import Photo from '../Photo';
import Text from '../Text';
import { categoryIcons, radii } from '../themes';
import Touchable from '../Touchable';
import RatingTag from './RatingTag';

const WALKING_METRES_A_MINUTE = 67;

// `metres` is null when the user's position is unknown.
function ShopRow({ shop, metres, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasDistance = metres !== null;
  const minutes = Math.max(1, Math.round(metres / WALKING_METRES_A_MINUTE));
  const isWalkable = hasDistance && minutes < 60;

  const facts = format.facts(
    hasDistance && format.distance(metres),
    isWalkable && t('map.walk', { minutes }),
    t('offer.until', { time: format.time(shop.endsAt) }),
    shop.remaining && t('offer.left', { remaining: shop.remaining }),
  );

  return (
    <Touchable testID="shop-row" onPress={() => onOpen(shop.id)} style={styles.row}>
      <Photo
        path={shop.photoUrl}
        fallbackIcon={categoryIcons[shop.category]}
        style={styles.photo}
      />
      <View style={styles.words}>
        <Row gap={8}>
          <Text bold numberOfLines={2} style={styles.wide}>
            {shop.name}
          </Text>
          <RatingTag shop={shop} />
        </Row>
        <Text bold size="small" color="link" numberOfLines={2}>
          {t('offer.free', { item: shop.serviceItemName })}
        </Text>
        <Row gap={2} style={styles.facts}>
          {isWalkable && <Icon name="walk" size={15} color="quiet" />}
          <Text size="caption" color="quiet" style={styles.wide}>
            {facts}
          </Text>
        </Row>
      </View>
    </Touchable>
  );
}

export default memo(ShopRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  photo: { width: 72, height: 72, borderRadius: radii.photo },
  words: { flex: 1, gap: 2 },
  facts: { alignItems: 'flex-start' },
  wide: { flex: 1 },
});
