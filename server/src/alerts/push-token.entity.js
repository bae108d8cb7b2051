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
});
