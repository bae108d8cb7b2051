import { formatQrPayload, isOfferActive } from '@hanip/rules';

const PAGE_SIZE = 20;

export function activeOfferOf(shop) {
  return isOfferActive(shop.offer) ? shop.offer : null;
}

export function qrOf(shop) {
  return { shopId: shop.id, secret: shop.secret };
}

export function qrPayloadOf(shop) {
  return formatQrPayload(qrOf(shop));
}

export function visitsOf({ visits }, user) {
  return visits.filter((visit) => visit.user === user).sort((a, b) => b.verifiedAt - a.verifiedAt);
}

export function reviewOf({ reviews }, visit) {
  return reviews.find((review) => review.visit === visit) ?? null;
}

export function reviewsOf({ reviews }, shop) {
  return reviews.filter((review) => review.visit.shop === shop);
}

export function ratingOf(records, shop) {
  const reviews = reviewsOf(records, shop).filter(({ visit }) => !visit.reviewHiddenUntil);
  const totalStars = reviews.reduce((total, review) => total + review.stars, 0);
  return { ratingAvg: totalStars / (reviews.length || 1), ratingCount: reviews.length };
}

export function pageOf(items, cursor) {
  const start = Number(cursor ?? 0);
  const end = start + PAGE_SIZE;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
