import { EntitySchema } from 'typeorm';

export const HiddenAuthor = new EntitySchema({
  name: 'HiddenAuthor',
  tableName: 'hidden_authors',
  columns: {
    readerId: { type: 'uuid', primary: true },
    authorId: { type: 'uuid', primary: true },
  },
  relations: {
    reader: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
    author: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
  },
  indices: [{ name: 'hidden_authors_by_author', columns: ['authorId'] }],
});
