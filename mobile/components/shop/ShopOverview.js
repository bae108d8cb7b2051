import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReportProblemLink from '../help/ReportProblemLink';
import Banner from '../states/Banner';
import StaleBanner from '../states/StaleBanner';
import { GUTTER, colors, radii } from '../themes';
import MenuPreview from './MenuPreview';
import OfferCard, { NextOfferCard } from './OfferCard';
import PhotoCarousel from './PhotoCarousel';
import ShopFacts from './ShopFacts';
import ShopNotes from './ShopNotes';
import useActiveOffer from './useActiveOffer';

export default function ShopOverview({ query, onSeeReviews, onLayout }) {
  const { t } = useTranslation();
  const shop = query.data;
  const offer = useActiveOffer(shop);
  const offeredItem = shop.menu.find((item) => item.id === offer?.menuItemId);

  return (
    <View onLayout={onLayout}>
      <PhotoCarousel key={shop.photoUrls.join()} shop={shop} />
      <View style={styles.panel}>
        <ShopFacts shop={shop} onSeeReviews={onSeeReviews} />
        <StaleBanner query={query} />
        {!shop.listed && <Banner icon="store-off-outline" message={t('shop.unlisted')} />}
        {offer ? (
          <OfferCard offer={offer} photoUrl={offeredItem?.photoUrl} />
        ) : (
          <NextOfferCard shop={shop} />
        )}
        <ShopNotes shop={shop} isOffering={offer !== null} />
        {shop.menu.length > 0 && <MenuPreview shopId={shop.id} menu={shop.menu} />}
        <ReportProblemLink shop={shop} style={styles.report} />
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
  report: { marginVertical: -8 },
});
