import { EntitySchema } from 'typeorm';

// An offer: a stretch of time in which a shop gives one menu item away.
export const ServiceSession = new EntitySchema({
  name: 'ServiceSession',
  tableName: 'service_sessions',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    shopId: { type: 'uuid' },
    menuItemId: { type: 'uuid', nullable: true },
    serviceItemName: { type: 'text' },
    priceKrw: { type: 'integer' },
    quantity: { type: 'integer', nullable: true },
    remaining: { type: 'integer', nullable: true },
    status: { type: 'text' },
    startedAt: { type: 'timestamptz' },
    endsAt: { type: 'timestamptz' },
    scheduledUntil: { type: 'timestamptz', nullable: true },
    lat: { type: 'double precision' },
    lng: { type: 'double precision' },
  },
});
