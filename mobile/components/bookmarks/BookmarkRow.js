import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../Card';
import Icon from '../Icon';
import Photo from '../Photo';
import ShopStatus from '../shop/ShopStatus';
import Text from '../Text';
import { GUTTER, categoryIcons, radii } from '../themes';
import Touchable from '../Touchable';
import SwipeToRemove from './SwipeToRemove';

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
              <ShopStatus shop={shop} />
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
