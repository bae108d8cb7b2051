import { REWARD_LIFETIME_MS, timeAfter } from '@hanip/rules';
import { LessThanOrEqual, MoreThan } from 'typeorm';

// The conditions that find visits by what visitStatus() says of them, flipped by the job or not.

export function whereRewardIsOpen() {
  return { status: 'verified', verifiedAt: MoreThan(expiryCutoff()) };
}

export function whereRewardIsOverdue() {
  return { status: 'verified', verifiedAt: LessThanOrEqual(expiryCutoff()) };
}

function expiryCutoff() {
  return timeAfter(new Date(), -REWARD_LIFETIME_MS);
}
