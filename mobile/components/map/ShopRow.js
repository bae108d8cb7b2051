import { useIsBefore } from '@hanip/client';
import { FEW_LEFT, MINUTE_MS, timeAfter } from '@hanip/rules';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Icon from '../Icon';
import Row from '../layout/Row';
import Photo from '../Photo';
import OfferBadge, { LAST_MINUTES } from '../shop/OfferBadge';
import StruckPrice from '../shop/StruckPrice';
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
  const hasTime = useIsBefore(timeAfter(shop.endsAt, -LAST_MINUTES * MINUTE_MS));
  const hasFewLeft = shop.remaining > 0 && shop.remaining <= FEW_LEFT;

  // What the badge says is not said again.
  const facts = format.facts(
    hasDistance && format.distance(metres),
    isWalkable && t('map.walk', { minutes }),
    (hasTime || hasFewLeft) && t('offer.until', { time: format.time(shop.endsAt) }),
    shop.remaining > FEW_LEFT && t('offer.left', { remaining: shop.remaining }),
  );

  return (
    <Touchable testID="shop-row" onPress={() => onOpen(shop.id)} style={styles.row}>
      <Photo
        path={shop.itemPhotoUrl ?? shop.photoUrl}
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
        <View style={styles.line}>
          <Text bold size="small" color="link" numberOfLines={2} style={styles.shrinking}>
            {t('offer.free', { item: shop.serviceItemName })}
          </Text>
          <StruckPrice priceKrw={shop.priceKrw} size="caption" />
        </View>
        <View style={styles.line}>
          <OfferBadge offer={shop} />
          <Row gap={2} style={styles.facts}>
            {isWalkable && <Icon name="walk" size={15} color="quiet" />}
            <Text size="caption" color="quiet" style={styles.shrinking}>
              {facts}
            </Text>
          </Row>
        </View>
      </View>
    </Touchable>
  );
}

export default memo(ShopRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  photo: { width: 72, height: 72, borderRadius: radii.photo },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5, rowGap: 2 },
  facts: { flexShrink: 1, alignItems: 'flex-start' },
  shrinking: { flexShrink: 1 },
  wide: { flex: 1 },
});
