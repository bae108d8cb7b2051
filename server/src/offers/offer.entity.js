import { MAX_OFFER_MS, timeAfter } from '@hanip/rules';
import { EntitySchema, MoreThan } from 'typeorm';

// isOfferActive() of rules/ in SQL, for a query that calls this table `offer`.
export const OFFERING_NOW = `offer.status = 'active' AND offer.ends_at > (SELECT now())`;

// The same, for a repository.
export function whereOfferingNow() {
  return { status: 'active', endsAt: MoreThan(new Date()) };
}

// No offer that started before this can bear on a run of quiet hours that is under way: the run began
// up to one offer's length ago, and an offer that was on then began up to another before.
export function recentOffersCutoff() {
  return timeAfter(new Date(), -2 * MAX_OFFER_MS);
}

// A stretch of time in which a shop gives one menu item away. The API calls it a session.
// It copies its item's name, price and photo and its shop's position, which keeps the map quick.
export const Offer = new EntitySchema({
  name: 'Offer',
  tableName: 'service_sessions',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    shopId: { type: 'uuid' },
    menuItemId: { type: 'uuid', nullable: true },
    serviceItemName: { type: 'text' },
    priceKrw: { type: 'integer' },
    itemPhotoKey: { type: 'uuid', nullable: true },
    quantity: { type: 'integer', nullable: true },
    remaining: { type: 'integer', nullable: true },
    status: { type: 'text' },
    startedAt: { type: 'timestamptz' },
    endsAt: { type: 'timestamptz' },
    // The end of the quiet-hours slot that started this offer, if one did.
    scheduledUntil: { type: 'timestamptz', nullable: true },
    // Runs of quiet hours that began by this time start no further offer. It is set when quiet hours
    // start this offer or are edited during it, and when it is ended by hand or sells out.
    skipRunsUntil: { type: 'timestamptz', nullable: true },
    lat: { type: 'double precision' },
    lng: { type: 'double precision' },
  },
  relations: {
    shop: { type: 'many-to-one', target: 'Shop' },
    menuItem: { type: 'many-to-one', target: 'MenuItem', onDelete: 'SET NULL' },
  },
  indices: [
    {
      name: 'service_sessions_one_active',
      columns: ['shopId'],
      unique: true,
      where: `status = 'active'`,
    },
    { name: 'service_sessions_by_shop', columns: ['shopId', 'startedAt'] },
    { name: 'service_sessions_by_menu_item', columns: ['menuItemId'] },
    // GiST over the positions of the active offers.
    { name: 'service_sessions_on_map', synchronize: false },
    // GIN over search_suffixes() of the active offers' items.
    { name: 'service_sessions_search', synchronize: false },
  ],
  checks: [
    { name: 'service_sessions_remaining_check', expression: 'remaining >= 0' },
    { name: 'service_sessions_status_check', expression: `status IN ('active', 'ended')` },
  ],
});
