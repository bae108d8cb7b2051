import { photoUrl, thumbUrl } from '../media/photo-urls.js';

export function presentShop(shop) {
  return {
    id: shop.id,
    name: shop.name,
    category: shop.category,
    lat: shop.lat,
    lng: shop.lng,
    addressText: shop.addressText,
    phone: shop.phone,
    hoursText: shop.hoursText,
    entranceNote: shop.entranceNote,
    photoUrls: shop.photoKeys.map(photoUrl),
    regionId: shop.regionId,
    ratingAvg: shop.ratingAvg,
    ratingCount: shop.ratingCount,
  };
}

export function presentMenuItem({ id, shopId, name, priceKrw, photoKey }) {
  return { id, shopId, name, priceKrw, photoKey, photoUrl: thumbUrl(photoKey) };
}

export function presentOwnMenuItem(item) {
  return { ...presentMenuItem(item), requestId: item.requestId };
}
