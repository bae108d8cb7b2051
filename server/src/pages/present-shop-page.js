import { APP_SCHEME, formatRating, shopAppLink, shopLink } from '@hanip/rules';
import { photoUrl } from '../media/photo-urls.js';
import { isListed } from '../shops/shop.entity.js';

export function presentShopPage({ texts, origin, isAndroid }, shop, company) {
  const category = texts.categories[shop.category];
  // The photo may be the very thing that the shop was suspended for.
  const photo = isListed(shop) ? photoUrl(shop.photoKeys[0]) : null;
  const appLink = shopAppLink(shop.id);

  return {
    // Chat apps keep a link's preview long after an offer has ended, so this names none.
    head: {
      title: shop.name,
      description: `${category} · ${shop.addressText}`,
      url: shopLink(origin, shop.id),
      image: photo,
      noIndex: !isListed(shop),
      stylesheet: 'shop.css',
    },
    shop: {
      name: shop.name,
      category,
      addressText: shop.addressText,
      photoUrl: photo,
      rating: shop.ratingCount > 0 && formatRating(shop.ratingAvg),
      reviews: texts.shop.reviews(shop.ratingCount),
      isListed: isListed(shop),
    },
    appLink: isAndroid ? asAndroidIntent(appLink, company) : appLink,
  };
}

// The form in which Android's browsers hand a link to an app, or else go to its store page.
function asAndroidIntent(appLink, { androidPackage, playStoreUrl }) {
  const parts = [
    `scheme=${APP_SCHEME}`,
    androidPackage && `package=${androidPackage}`,
    playStoreUrl && `S.browser_fallback_url=${encodeURIComponent(playStoreUrl)}`,
  ];
  return `${appLink.replace(APP_SCHEME, 'intent')}#Intent;${parts.filter(Boolean).join(';')};end`;
}
