import { memo } from 'react';
import { StyleSheet } from 'react-native';
import BookmarkButton from '../bookmarks/BookmarkButton';
import Row from '../layout/Row';
import ShopSummary from '../shop/ShopSummary';
import useOpenShop from '../shop/useOpenShop';
import Touchable from '../Touchable';

function SearchRow({ shop, showsNextOnly }) {
  const openShop = useOpenShop();

  return (
    <Row gap={8} testID="search-row">
      <Touchable onPress={() => openShop(shop.id)} style={styles.shop}>
        <ShopSummary shop={shop} showsNextOnly={showsNextOnly} />
      </Touchable>
      <BookmarkButton shop={shop} />
    </Row>
  );
}

export default memo(SearchRow);

const styles = StyleSheet.create({
  shop: { flex: 1, flexDirection: 'row', paddingVertical: 8 },
});
