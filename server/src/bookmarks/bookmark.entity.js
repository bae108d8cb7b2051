import { EntitySchema } from 'typeorm';

export const Bookmark = new EntitySchema({
  name: 'Bookmark',
  tableName: 'bookmarks',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    userId: { type: 'uuid' },
    shopId: { type: 'uuid' },
    createdAt: { type: 'timestamptz', createDate: true },
  },
  relations: {
    user: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
    shop: { type: 'many-to-one', target: 'Shop' },
  },
  uniques: [{ columns: ['userId', 'shopId'] }],
  indices: [
    { name: 'bookmarks_by_shop_and_time', columns: ['shopId', 'createdAt'] },
    // (shopId, id) INCLUDE (userId)
    { name: 'bookmarks_by_shop', synchronize: false },
  ],
});
