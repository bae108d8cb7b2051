import { EntitySchema } from 'typeorm';

export const PushToken = new EntitySchema({
  name: 'PushToken',
  tableName: 'push_tokens',
  columns: {
    token: { type: 'text', primary: true },
    userId: { type: 'uuid' },
    signInId: { type: 'uuid' },
    platform: { type: 'text' },
    language: { type: 'text' },
    updatedAt: { type: 'timestamptz', updateDate: true },
  },
  relations: {
    user: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
    signIn: { type: 'many-to-one', target: 'SignIn', onDelete: 'CASCADE' },
  },
  indices: [
    { name: 'push_tokens_by_user', columns: ['userId'] },
    { name: 'push_tokens_by_sign_in', columns: ['signInId'] },
  ],
  checks: [{ name: 'push_tokens_platform_check', expression: `platform IN ('ios', 'android')` }],
});
