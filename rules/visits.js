import { REWARD_LIFETIME_MS, VISIT_COOLDOWN_MS } from './limits.js';
import { timeAfter } from './time.js';

export function rewardExpiresAt(visit) {
  return timeAfter(visit.verifiedAt, REWARD_LIFETIME_MS);
}

// A visit reads as expired at once, whether or not its status has been flipped yet.
export function visitStatus(visit, now = new Date()) {
  const isOverdue = visit.status === 'verified' && rewardExpiresAt(visit) <= now;
  return isOverdue ? 'expired' : visit.status;
}

export function isReviewable(visit, now = new Date()) {
  return visitStatus(visit, now) !== 'expired' && !visit.reviewRemoved;
}

// What a customer's latest visit to a shop, if there is one, means for them now.
export function standingAfter(lastVisit, now = new Date()) {
  if (!lastVisit) return { cooldownEndsAt: null, openVisitId: null };

  const cooldownEndsAt = timeAfter(lastVisit.verifiedAt, VISIT_COOLDOWN_MS);
  return {
    cooldownEndsAt: cooldownEndsAt > now ? cooldownEndsAt : null,
    openVisitId: visitStatus(lastVisit, now) === 'verified' ? lastVisit.id : null,
  };
}
