import { expect, test } from 'vitest';
import { isReviewable, rewardExpiresAt, cooldownAfterVisit, visitStatus } from '../index.js';

function noonVisit(status) {
  return { id: 'visit-1', status, verifiedAt: '2027-03-01T12:00:00Z' };
}

function at(time) {
  return new Date(`2027-03-01T${time}Z`);
}

test('a reward lasts 2 hours', () => {
  expect(rewardExpiresAt(noonVisit('verified'))).toEqual(at('14:00'));
});

test.each([
  ['verified', '13:59:59.999', 'verified'],
  ['verified', '14:00:00.000', 'expired'],
  ['redeemed', '23:00:00.000', 'redeemed'],
])('a noon visit stored as %s reads at %s as %s', (stored, time, status) => {
  expect(visitStatus(noonVisit(stored), at(time))).toBe(status);
});

test.each([
  ['verified', '13:59:59.999', true],
  ['verified', '14:00:00.000', false],
  ['expired', '15:00:00.000', false],
  ['redeemed', '23:00:00.000', true],
])('a noon visit stored as %s may be reviewed at %s: %s', (stored, time, mayReview) => {
  expect(isReviewable(noonVisit(stored), at(time))).toBe(mayReview);
});

test("a visit whose review the operator removed can't be reviewed again", () => {
  expect(isReviewable({ ...noonVisit('redeemed'), reviewRemoved: true }, at('13:00'))).toBe(false);
});

test("a visit to the customer's own shop can't be reviewed", () => {
  expect(isReviewable({ ...noonVisit('redeemed'), ownShop: true }, at('13:00'))).toBe(false);
});

test('a customer who never visited has no cooldown and no open visit', () => {
  expect(cooldownAfterVisit(null)).toEqual({ cooldownEndsAt: null, openVisitId: null });
});

test.each([
  ['verified', '13:00', { cooldownEndsAt: at('18:00'), openVisitId: 'visit-1' }],
  ['redeemed', '13:00', { cooldownEndsAt: at('18:00'), openVisitId: null }],
  ['verified', '17:59:59.999', { cooldownEndsAt: at('18:00'), openVisitId: null }],
  ['verified', '18:00', { cooldownEndsAt: null, openVisitId: null }],
])('a %s noon visit leaves its customer at %s with %j', (stored, time, cooldown) => {
  expect(cooldownAfterVisit(noonVisit(stored), at(time))).toEqual(cooldown);
});
