import { EntitySchema } from 'typeorm';

export const Visit = new EntitySchema({
  name: 'Visit',
  tableName: 'visits',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    userId: { type: 'uuid', nullable: true },
    shopId: { type: 'uuid' },
    sessionId: { type: 'uuid' },
    serviceItemName: { type: 'text' },
    priceKrw: { type: 'integer' },
    code: { type: 'text' },
    visitNumber: { type: 'integer' },
    status: { type: 'text' },
    verifiedAt: { type: 'timestamptz', precision: 3 },
    redeemedAt: { type: 'timestamptz', nullable: true },
    redeemedBy: { type: 'text', nullable: true },
    reviewRemoved: { type: 'boolean', default: false },
    lat: { type: 'double precision', nullable: true, select: false },
    lng: { type: 'double precision', nullable: true, select: false },
  },
});
