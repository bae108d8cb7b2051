import { isReviewable, rewardExpiresAt, cooldownAfterVisit, visitStatus } from '@hanip/rules';
import { activeOfferOf, ratingOf, reviewOf, visitsOf } from './queries.js';

const photoUrl = (key) => `/media/${key}`;
const thumbUrl = (key) => (key ? `/media/${key}/thumb` : null);

export function userReply(user) {
  const { id, displayName, email, phone, notifyEnabled, nightAlerts, hasAgreed, createdAt } = user;
  const consents = { notifyEnabled, nightAlerts, hasAgreed };
  return { id, role: 'customer', displayName, email, phone, ...consents, createdAt };
}

function shopBasics(records, shop) {
  const { id, name, category, lat, lng } = shop;
  return { id, name, category, lat, lng, ...ratingOf(records, shop) };
}

export function pinReply(records, shop) {
  const offer = activeOfferOf(shop);
  const item = shop.menu.find(({ id }) => id === offer?.menuItemId);
  return {
    ...shopBasics(records, shop),
    photoUrl: thumbUrl(shop.photoKeys[0]),
    serviceItemName: offer?.serviceItemName ?? null,
    priceKrw: offer?.priceKrw ?? null,
    itemPhotoUrl: thumbUrl(item?.photoKey),
    endsAt: offer?.endsAt ?? null,
    remaining: offer?.remaining ?? null,
  };
}

function listingOf(shop, user) {
  const { listed, next } = shop;
  return { listed, next: listed ? next : null, bookmarked: user.bookmarks.has(shop) };
}

export function cardReply(records, shop, user) {
  return { ...pinReply(records, shop), ...listingOf(shop, user) };
}

export function isOwnShop({ shop, user }) {
  return shop.owner.email === user.email;
}

export function shopReply(records, shop, user) {
  const visits = visitsOf(records, user).filter((visit) => visit.shop === shop);
  const reviewable = visits.find(
    (visit) => isReviewable(visit) && !isOwnShop(visit) && !reviewOf(records, visit),
  );
  return {
    ...shopBasics(records, shop),
    ...cooldownAfterVisit(visits[0]),
    addressText: shop.addressText,
    phone: shop.phone,
    hoursText: shop.hoursText,
    entranceNote: shop.entranceNote,
    regionId: records.region.id,
    photoUrls: shop.photoKeys.map(photoUrl),
    menu: shop.menu.map((item) => ({
      ...item,
      shopId: shop.id,
      photoKey: item.photoKey ?? null,
      photoUrl: thumbUrl(item.photoKey),
    })),
    session: activeOfferOf(shop),
    ...listingOf(shop, user),
    reviewableVisitId: reviewable?.id ?? null,
  };
}

function asShown(review) {
  if (!review.visit.reviewHiddenUntil) return review;
  const text = 'This review is hidden for now, after a report.';
  return { ...review, stars: 0, text, photoKeys: [], reply: null };
}

function reviewBasics(review) {
  const { id, stars, text, photoKeys, updatedAt } = asShown(review);
  const photoUrls = photoKeys.map(photoUrl);
  return { id, stars, text, photoKeys, photoUrls, thumbUrls: photoKeys.map(thumbUrl), updatedAt };
}

export function reviewReply(review, reader) {
  const { visit, reply, edited, createdAt } = asShown(review);
  const mine = visit.user === reader;
  return {
    ...reviewBasics(review),
    authorName: visit.user.displayName,
    serviceItemName: visit.serviceItemName,
    redeemed: visit.status === 'redeemed',
    edited,
    reply,
    hiddenUntil: visit.reviewHiddenUntil,
    mine,
    visitId: mine ? visit.id : null,
    createdAt,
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
    priceKrw: visit.priceKrw,
    code,
    status: visitStatus(visit),
    verifiedAt,
    expiresAt: rewardExpiresAt(visit),
    redeemedAt,
    redeemedBy: visit.redeemedBy,
    review: review && reviewBasics(review),
    ownShop: isOwnShop(visit),
    reviewRemoved,
    reviewHiddenUntil: visit.reviewHiddenUntil,
  };
}
