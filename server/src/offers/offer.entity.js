import { EntitySchema } from 'typeorm';

// isOfferActive() of rules/ in SQL, for a query that calls this table `offer`.
export const OFFERING_NOW = `offer.status = 'active' AND offer.ends_at > (SELECT now())`;

// A stretch of time in which a shop gives one menu item away. The API calls it a session.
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
    scheduledUntil: { type: 'timestamptz', nullable: true },
    lat: { type: 'double precision' },
    lng: { type: 'double precision' },
  },
  relations: {
    shop: { type: 'many-to-one', target: 'Shop', joinColumn: { name: 'shop_id' } },
  },
});
