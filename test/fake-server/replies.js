import { isReviewable, rewardExpiresAt, standingAfter, visitStatus } from '@hanip/rules';
import { activeOfferOf, ratingOf, reviewOf, visitsOf } from './queries.js';

const photoUrl = (key) => `/media/${key}`;
const thumbUrl = (key) => (key ? `/media/${key}/thumb` : null);

export function userReply({ id, displayName, email, phone, notifyEnabled, createdAt }) {
  return { id, role: 'customer', displayName, email, phone, notifyEnabled, createdAt };
}

function shopBasics(records, shop) {
  const { id, name, category, lat, lng } = shop;
  return { id, name, category, lat, lng, ...ratingOf(records, shop) };
}

export function pinReply(records, shop) {
  const offer = activeOfferOf(shop);
  return {
    ...shopBasics(records, shop),
    photoUrl: thumbUrl(shop.photoKeys[0]),
    serviceItemName: offer?.serviceItemName ?? null,
    endsAt: offer?.endsAt ?? null,
    remaining: offer?.remaining ?? null,
  };
}

export function shopReply(records, shop, user) {
  const visits = visitsOf(records, user).filter((visit) => visit.shop === shop);
  const reviewable = visits.find((visit) => isReviewable(visit) && !reviewOf(records, visit));
  return {
    ...shopBasics(records, shop),
    ...standingAfter(visits[0]),
    addressText: shop.addressText,
    regionId: records.region.id,
    photoUrls: shop.photoKeys.map(photoUrl),
    menu: shop.menu.map((item) => ({ ...item, shopId: shop.id, photoKey: null, photoUrl: null })),
    session: activeOfferOf(shop),
    bookmarked: user.bookmarks.has(shop),
    reviewableVisitId: reviewable?.id ?? null,
  };
}

function reviewBasics({ id, stars, text, photoKeys }) {
  const photoUrls = photoKeys.map(photoUrl);
  return { id, stars, text, photoKeys, photoUrls, thumbUrls: photoKeys.map(thumbUrl) };
}

export function reviewReply(review, reader) {
  const { visit, reply, createdAt, updatedAt } = review;
  const mine = visit.user === reader;
  return {
    ...reviewBasics(review),
    authorName: visit.user.displayName,
    serviceItemName: visit.serviceItemName,
    reply,
    mine,
    visitId: mine ? visit.id : null,
    createdAt,
    updatedAt,
  };
}

export function visitReply(records, visit) {
  const { id, shop, serviceItemName, code, verifiedAt, redeemedAt, reviewRemoved } = visit;
  const review = reviewOf(records, visit);
  return {
    id,
    shopId: shop.id,
    shopName: shop.name,
    photoUrl: thumbUrl(shop.photoKeys[0]),
    serviceItemName,
    code,
    status: visitStatus(visit),
    verifiedAt,
    expiresAt: rewardExpiresAt(visit),
    redeemedAt,
    review: review && reviewBasics(review),
    reviewRemoved,
  };
}
