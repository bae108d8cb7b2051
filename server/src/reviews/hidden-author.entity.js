import { EntitySchema } from 'typeorm';

export const HiddenAuthor = new EntitySchema({
  name: 'HiddenAuthor',
  tableName: 'hidden_authors',
  columns: {
    readerId: { type: 'uuid', primary: true },
    authorId: { type: 'uuid', primary: true },
  },
});
