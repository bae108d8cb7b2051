import { REWARD_LIFETIME_MS, timeAfter } from '@hanip/rules';
import { EntitySchema, LessThanOrEqual, MoreThan } from 'typeorm';
import { ownShopSql } from '../shops/own-shop.js';

export const Visit = new EntitySchema({
  name: 'Visit',
  tableName: 'visits',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    // Null, as are lat and lng, once the customer's account is deleted.
    userId: { type: 'uuid', nullable: true },
    shopId: { type: 'uuid' },
    offerId: { type: 'uuid', name: 'session_id' },
    serviceItemName: { type: 'text' },
    priceKrw: { type: 'integer' },
    code: { type: 'text' },
    visitNumber: { type: 'integer' },
    status: { type: 'text' },
    verifiedAt: { type: 'timestamptz', precision: 3 },
    redeemedAt: { type: 'timestamptz', nullable: true },
    redeemedBy: { type: 'text', nullable: true },
    // What the customer also bought, if the staff noted it.
    spentKrw: { type: 'integer', nullable: true },
    reviewRemoved: { type: 'boolean', default: false },
    // Set while the operator has its review hidden. A job clears it when that time comes.
    reviewHiddenUntil: { type: 'timestamptz', nullable: true },
    // Not stored: a query that selects it works it out.
    ownShop: {
      type: 'boolean',
      virtualProperty: true,
      select: false,
      query: (visit) => ownShopSql(`${visit}.shop_id`, `${visit}.user_id`),
    },
    // Where the customer stood, until PositionSweeper blanks it.
    lat: { type: 'double precision', nullable: true, select: false },
    lng: { type: 'double precision', nullable: true, select: false },
  },
  relations: {
    user: { type: 'many-to-one', target: 'User' },
    shop: { type: 'many-to-one', target: 'Shop' },
    offer: { type: 'many-to-one', target: 'Offer', joinColumn: { name: 'session_id' } },
    review: { type: 'one-to-one', target: 'Review', inverseSide: 'visit' },
    reports: { type: 'one-to-many', target: 'ReviewReport', inverseSide: 'visit' },
  },
  indices: [
    { name: 'visits_by_user', columns: ['userId', 'verifiedAt', 'id'] },
    { name: 'visits_by_time', columns: ['verifiedAt'] },
    { name: 'visits_open', columns: ['shopId'], where: `status = 'verified'` },
    { name: 'visits_with_position', columns: ['verifiedAt'], where: 'lat IS NOT NULL' },
    {
      name: 'visits_with_hidden_review',
      columns: ['shopId'],
      where: 'review_hidden_until IS NOT NULL',
    },
    // (userId, shopId, verifiedAt) INCLUDE (status, priceKrw)
    { name: 'visits_by_user_and_shop', synchronize: false },
    // (shopId, verifiedAt, id) INCLUDE all that ResultsService reads
    { name: 'visits_by_shop_and_time', synchronize: false },
  ],
  checks: [
    { name: 'visits_status_check', expression: `status IN ('verified', 'redeemed', 'expired')` },
    { name: 'visits_redeemed_by_check', expression: `redeemed_by IN ('customer', 'shop')` },
  ],
});

// The conditions below are visitStatus() of rules/, for use in a query.

export function whereRewardIsOpen() {
  return { status: 'verified', verifiedAt: MoreThan(expiryCutoff()) };
}

export function whereRewardIsOverdue() {
  return { status: 'verified', verifiedAt: LessThanOrEqual(expiryCutoff()) };
}

// isReviewable() of rules/ in SQL. Takes the query's parameter that holds expiryCutoff().
export function reviewableSql(cutoff) {
  return `(status = 'redeemed' OR (status = 'verified' AND verified_at > ${cutoff}))
    AND NOT review_removed AND review_hidden_until IS NULL
    AND NOT ${ownShopSql('visits.shop_id', 'visits.user_id')}`;
}

// A reward verified at or before this time has expired.
export function expiryCutoff() {
  return timeAfter(new Date(), -REWARD_LIFETIME_MS);
}
