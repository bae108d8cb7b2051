import { EntitySchema } from 'typeorm';

export const SignIn = new EntitySchema({
  name: 'SignIn',
  tableName: 'sign_ins',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    userId: { type: 'uuid' },
    tokenHash: { type: 'text', unique: true },
    expiresAt: { type: 'timestamptz' },
  },
});
