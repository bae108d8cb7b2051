import { EntitySchema } from 'typeorm';

export const OneTimeCode = new EntitySchema({
  name: 'OneTimeCode',
  tableName: 'one_time_codes',
  columns: {
    subjectHash: { type: 'text', primary: true },
    // The IP address that asked for the code. `tries` counts the tries from there.
    askerHash: { type: 'text', primary: true },
    codeHash: { type: 'text' },
    tries: { type: 'integer' },
    triesElsewhere: { type: 'integer' },
    expiresAt: { type: 'timestamptz' },
  },
});
