import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useDistanceTo from '../../hooks/useDistanceTo';
import useFormat from '../../hooks/useFormat';
import useIsBefore from '../../hooks/useIsBefore';
import Card from '../Card';
import Icon from '../Icon';
import Photo from '../Photo';
import Tag from '../Tag';
import Text from '../Text';
import { GUTTER, categoryIcons, radii } from '../themes';
import Touchable from '../Touchable';
import SwipeToRemove from './SwipeToRemove';

export default function BookmarkRow({ shop, onPress, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = useDistanceTo(shop);
  const isOffering = useIsBefore(shop.endsAt);

  return (
    <SwipeToRemove onRemove={onRemove}>
      <Card style={styles.card}>
        <Touchable
          testID="bookmark-row"
          accessibilityActions={[{ name: 'remove', label: t('shop.removeBookmark') }]}
          onAccessibilityAction={onRemove}
          onPress={onPress}
          style={styles.row}
        >
          <Photo
            path={shop.photoUrl}
            fallbackIcon={categoryIcons[shop.category]}
            style={styles.photo}
          />
          <View style={styles.words}>
            <Text bold numberOfLines={2}>
              {shop.name}
            </Text>
            <Text size="small" color="quiet">
              {isOffering
                ? t('offer.itemUntil', {
                    item: shop.serviceItemName,
                    time: format.time(shop.endsAt),
                  })
                : format.facts(t(`categories.${shop.category}`), distance)}
            </Text>
            {isOffering && (
              <Tag dotted tone="good" style={styles.badge}>
                {t('bookmarks.offeringNow')}
              </Tag>
            )}
          </View>
          <Icon name="chevron-right" color="quiet" />
        </Touchable>
      </Card>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER },
  photo: { width: 64, height: 64, borderRadius: radii.photo },
  words: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: 3 },
});
