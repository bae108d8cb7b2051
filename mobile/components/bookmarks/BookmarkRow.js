import { useIsBefore } from '@hanip/client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useDistanceTo from '../location/useDistanceTo';
import useFormat from '../../hooks/useFormat';
import Card from '../Card';
import Icon from '../Icon';
import Photo from '../Photo';
import Tag from '../Tag';
import Text from '../Text';
import { GUTTER, categoryIcons, radii } from '../themes';
import Touchable from '../Touchable';
import SwipeToRemove from './SwipeToRemove';

function Status({ shop }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = useDistanceTo(shop);
  const isOffering = useIsBefore(shop.endsAt);

  if (!isOffering) {
    return (
      <Text size="small" color="quiet">
        {format.facts(t(`categories.${shop.category}`), distance)}
      </Text>
    );
  }
  return (
    <>
      <Text size="small" color="quiet">
        {t('offer.itemUntil', { item: shop.serviceItemName, time: format.time(shop.endsAt) })}
      </Text>
      <Tag dotted tone="good" style={styles.badge}>
        {t('bookmarks.offeringNow')}
      </Tag>
    </>
  );
}

export default function BookmarkRow({ shop, onPress, onRemove }) {
  const { t } = useTranslation();
  return (
    <SwipeToRemove onRemove={onRemove}>
      {(isSwiping) => (
        <Card style={styles.card}>
          <Touchable
            testID="bookmark-row"
            accessibilityActions={[{ name: 'remove', label: t('shop.removeBookmark') }]}
            onAccessibilityAction={onRemove}
            disabled={isSwiping}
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
              <Status shop={shop} />
            </View>
            <Icon name="chevron-right" color="quiet" />
          </Touchable>
        </Card>
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', padding: GUTTER, paddingRight: 10 },
  photo: { width: 64, height: 64, marginRight: 12, borderRadius: radii.photo },
  words: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: 3 },
});
