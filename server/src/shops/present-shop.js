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
  return { hasAlcohol: item.hasAlcohol, requestId: item.requestId, ...presentMenuItem(item) };
}

// Takes the shop as its owner sees it. Each field is named, so a new one reaches no counter unasked.
export function presentToCounter(shop) {
  return {
    id: shop.id,
    name: shop.name,
    status: shop.status,
    regionOpen: shop.regionOpen,
    menu: shop.menu.map(({ id, name, priceKrw, hasAlcohol }) => ({
      id,
      name,
      priceKrw,
      hasAlcohol,
    })),
    session: shop.session,
    lastSession: shop.lastSession,
    next: shop.next,
  };
}
