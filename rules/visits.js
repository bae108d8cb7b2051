import { REWARD_LIFETIME_MS, VISIT_COOLDOWN_MS } from './limits.js';
import { timeAfter } from './time.js';

export function rewardExpiresAt(visit) {
  return timeAfter(visit.verifiedAt, REWARD_LIFETIME_MS);
}

// A visit reads as expired after 2 hours, even before the server's job stores that status.
export function visitStatus(visit, now = new Date()) {
  const isOverdue = visit.status === 'verified' && rewardExpiresAt(visit) <= now;
  return isOverdue ? 'expired' : visit.status;
}

export function isReviewable(visit, now = new Date()) {
  const isBarred = visit.ownShop || visit.reviewRemoved || visit.reviewHiddenUntil;
  return !isBarred && visitStatus(visit, now) !== 'expired';
}

// From a customer's latest visit to a shop, if any: when they may verify there again, and the
// visit's id while its reward can still be collected.
export function cooldownAfterVisit(lastVisit, now = new Date()) {
  if (!lastVisit) return { cooldownEndsAt: null, openVisitId: null };

  const cooldownEndsAt = timeAfter(lastVisit.verifiedAt, VISIT_COOLDOWN_MS);
  return {
    cooldownEndsAt: cooldownEndsAt > now ? cooldownEndsAt : null,
    openVisitId: visitStatus(lastVisit, now) === 'verified' ? lastVisit.id : null,
  };
}
