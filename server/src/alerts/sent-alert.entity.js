import { EntitySchema } from 'typeorm';

// Shops and offers are never deleted, so they have no relation here, and an alert to many followers
// is spared two foreign-key checks for each.
export const SentAlert = new EntitySchema({
  name: 'SentAlert',
  tableName: 'sent_alerts',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    userId: { type: 'uuid' },
    shopId: { type: 'uuid' },
    offerId: { type: 'uuid', name: 'session_id' },
    tokenHash: { type: 'text' },
    sentAt: { type: 'timestamptz', createDate: true },
  },
  relations: {
    user: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
  },
  uniques: [{ columns: ['userId', 'shopId', 'offerId', 'tokenHash'] }],
  indices: [{ name: 'sent_alerts_by_time', columns: ['sentAt'] }],
});
