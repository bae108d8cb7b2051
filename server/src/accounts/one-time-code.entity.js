import { EntitySchema } from 'typeorm';

export const OneTimeCode = new EntitySchema({
  name: 'OneTimeCode',
  tableName: 'one_time_codes',
  columns: {
    subjectHash: { type: 'text', primary: true },
    codeHash: { type: 'text' },
    tries: { type: 'integer' },
    expiresAt: { type: 'timestamptz' },
  },
});
