import { photoUrl, thumbUrl } from '../media/photo-urls.js';

export function presentShop(shop) {
  const { id, name, category, lat, lng, addressText, regionId, ratingAvg, ratingCount } = shop;
  const photoUrls = shop.photoKeys.map(photoUrl);
  return { id, name, category, lat, lng, addressText, photoUrls, regionId, ratingAvg, ratingCount };
}

export function presentMenuItem({ id, shopId, name, priceKrw, photoKey }) {
  return { id, shopId, name, priceKrw, photoKey, photoUrl: thumbUrl(photoKey) };
}

export function presentOwnMenuItem(item) {
  return { ...presentMenuItem(item), requestId: item.requestId };
}
