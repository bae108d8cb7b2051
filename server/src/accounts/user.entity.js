import { EntitySchema } from 'typeorm';

export const User = new EntitySchema({
  name: 'User',
  tableName: 'users',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    role: { type: 'text' },
    address: { type: 'text' },
    email: { type: 'text', nullable: true },
    phone: { type: 'text', nullable: true },
    passwordHash: { type: 'text', nullable: true },
    displayName: { type: 'text' },
    notifyEnabled: { type: 'boolean', default: true },
    createdAt: { type: 'timestamptz', createDate: true },
  },
});
