import { StyleSheet, View } from 'react-native';
import useActiveOffer from './useActiveOffer';
import StaleBanner from '../states/StaleBanner';
import { GUTTER, colors, radii } from '../themes';
import MenuPreview from './MenuPreview';
import OfferCard from './OfferCard';
import PhotoCarousel from './PhotoCarousel';
import ShopFacts from './ShopFacts';

export default function ShopOverview({ query, onSeeReviews, onLayout }) {
  const shop = query.data;
  const offer = useActiveOffer(shop);

  return (
    <View onLayout={onLayout}>
      <PhotoCarousel key={shop.photoUrls.join()} shop={shop} />
      <View style={styles.panel}>
        <ShopFacts shop={shop} onSeeReviews={onSeeReviews} />
        <StaleBanner query={query} />
        {offer && <OfferCard offer={offer} />}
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
});
