import { EntitySchema } from 'typeorm';

// Something that a customer reported about a shop or a visit. The operator's answer closes it.
export const Problem = new EntitySchema({
  name: 'Problem',
  tableName: 'problems',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    // Null once the customer's account is deleted.
    userId: { type: 'uuid', nullable: true },
    shopId: { type: 'uuid' },
    visitId: { type: 'uuid', nullable: true },
    kind: { type: 'text' },
    text: { type: 'text', nullable: true },
    answer: { type: 'text', nullable: true },
    createdAt: { type: 'timestamptz', precision: 3, createDate: true },
    answeredAt: { type: 'timestamptz', nullable: true },
  },
  relations: {
    user: { type: 'many-to-one', target: 'User', onDelete: 'SET NULL' },
    shop: { type: 'many-to-one', target: 'Shop' },
    visit: { type: 'many-to-one', target: 'Visit' },
  },
  indices: [
    { name: 'problems_by_user', columns: ['userId', 'createdAt', 'id'] },
    { name: 'problems_by_shop', columns: ['shopId', 'createdAt', 'id'] },
    { name: 'problems_by_time', columns: ['createdAt', 'id'] },
    { name: 'problems_open', columns: ['createdAt', 'id'], where: 'answer IS NULL' },
  ],
});
