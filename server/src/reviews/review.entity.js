import { EntitySchema } from 'typeorm';

export const Review = new EntitySchema({
  name: 'Review',
  tableName: 'reviews',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    userId: { type: 'uuid' },
    shopId: { type: 'uuid' },
    visitId: { type: 'uuid', unique: true },
    serviceItemName: { type: 'text' },
    stars: { type: 'integer' },
    text: { type: 'text' },
    photoKeys: { type: 'uuid', array: true, default: '{}' },
    reply: { type: 'text', nullable: true },
    createdAt: { type: 'timestamptz', precision: 3, createDate: true },
    updatedAt: { type: 'timestamptz', precision: 3, default: () => 'now()' },
  },
});
