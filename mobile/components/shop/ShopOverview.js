import { StyleSheet, View } from 'react-native';
import Icon from '../Icon';
import Row from '../layout/Row';
import StaleBanner from '../states/StaleBanner';
import Text from '../Text';
import { GUTTER, colors, radii } from '../themes';
import MenuPreview from './MenuPreview';
import OfferCard from './OfferCard';
import PhotoCarousel from './PhotoCarousel';
import ShopFacts from './ShopFacts';
import useActiveOffer from './useActiveOffer';

export default function ShopOverview({ query, onSeeReviews, onLayout }) {
  const shop = query.data;
  const offer = useActiveOffer(shop);
  const offeredItem = shop.menu.find((item) => item.id === offer?.menuItemId);

  return (
    <View onLayout={onLayout}>
      <PhotoCarousel key={shop.photoUrls.join()} shop={shop} />
      <View style={styles.panel}>
        <ShopFacts shop={shop} onSeeReviews={onSeeReviews} />
        <StaleBanner query={query} />
        {offer && <OfferCard offer={offer} photoUrl={offeredItem?.photoUrl} />}
        <Row gap={8}>
          <Icon name="map-marker-outline" size={20} color="quiet" />
          <Text selectable size="small" style={styles.address}>
            {shop.addressText}
          </Text>
        </Row>
        {shop.menu.length > 0 && <MenuPreview shopId={shop.id} menu={shop.menu} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 12,
    marginTop: -radii.panel,
    padding: GUTTER,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.white,
  },
  address: { flex: 1 },
});
