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
});
