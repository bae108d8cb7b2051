import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import BookmarkButton from '../bookmarks/BookmarkButton';
import Row from '../layout/Row';
import Photo from '../Photo';
import ShopStatus from '../shop/ShopStatus';
import useOpenShop from '../shop/useOpenShop';
import Text from '../Text';
import { categoryIcons, radii } from '../themes';
import Touchable from '../Touchable';

function SearchRow({ shop, showsNextOnly }) {
  const openShop = useOpenShop();

  return (
    <Row gap={8} testID="search-row">
      <Touchable onPress={() => openShop(shop.id)} style={styles.shop}>
        <Photo
          path={shop.photoUrl}
          fallbackIcon={categoryIcons[shop.category]}
          style={styles.photo}
        />
        <View style={styles.words}>
          <Text bold numberOfLines={2}>
            {shop.name}
          </Text>
          <ShopStatus shop={shop} showsNextOnly={showsNextOnly} />
        </View>
      </Touchable>
      <BookmarkButton shop={shop} />
    </Row>
  );
}

export default memo(SearchRow);

const styles = StyleSheet.create({
  shop: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  photo: { width: 64, height: 64, borderRadius: radii.photo },
  words: { flex: 1 },
});
