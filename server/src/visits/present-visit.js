import { rewardExpiresAt, visitStatus } from '@hanip/rules';
import { thumbUrl } from '../media/photo-urls.js';
import { asShown, presentReviewContent } from '../reviews/present-review.js';

function presentReward(visit) {
  const { id, serviceItemName, code, verifiedAt, redeemedAt, redeemedBy } = visit;
  const status = visitStatus(visit);
  const expiresAt = rewardExpiresAt(visit);
  return { id, serviceItemName, code, status, verifiedAt, expiresAt, redeemedAt, redeemedBy };
}

// A visit as its customer sees it.
export function presentVisit(visit, language) {
  return {
    ...presentReward(visit),
    shopId: visit.shopId,
    shopName: visit.shop.name,
    photoUrl: thumbUrl(visit.shop.photoKeys[0]),
    priceKrw: visit.priceKrw,
    review: visit.review ? presentReviewContent(asShown(visit.review, visit, language)) : null,
    ownShop: visit.ownShop,
    reviewRemoved: visit.reviewRemoved,
    reviewHiddenUntil: visit.reviewHiddenUntil,
  };
}

// A visit as the shop sees it. A customer who deleted their account has no name.
export function presentArrival(visit) {
  const displayName = visit.user?.displayName ?? null;
  const { visitNumber, spentKrw } = visit;
  return { ...presentReward(visit), displayName, visitNumber, spentKrw };
}
