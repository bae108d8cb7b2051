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
  relations: {
    user: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
  },
  indices: [
    { name: 'sign_ins_by_user', columns: ['userId'] },
    { name: 'sign_ins_by_expiry', columns: ['expiresAt'] },
  ],
});
