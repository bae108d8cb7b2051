import { rewardExpiresAt, visitStatus } from '@hanip/rules';
import { thumbUrl } from '../media/photo-urls.js';

function presentReward(visit) {
  const { id, serviceItemName, code, verifiedAt, redeemedAt, redeemedBy } = visit;
  const expiresAt = rewardExpiresAt(visit);
  return {
    id,
    serviceItemName,
    code,
    status: visitStatus(visit),
    verifiedAt,
    expiresAt,
    redeemedAt,
    redeemedBy,
  };
}

// A visit as its customer sees it.
export function presentVisit(visit, shop, review = null) {
  return {
    ...presentReward(visit),
    shopId: shop.id,
    shopName: shop.name,
    photoUrl: thumbUrl(shop.photoKeys[0]),
    priceKrw: visit.priceKrw,
    review,
    reviewRemoved: visit.reviewRemoved,
  };
}

// A visit as the shop sees it. A customer who deleted their account has no name.
export function presentArrival(visit) {
  const displayName = visit.user?.displayName ?? null;
  return { ...presentReward(visit), displayName, visitNumber: visit.visitNumber };
}
