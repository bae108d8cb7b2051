import { EntitySchema } from 'typeorm';

export const User = new EntitySchema({
  name: 'User',
  tableName: 'users',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    role: { type: 'text' },
    // The normalised email, or the phone number in E.164.
    address: { type: 'text' },
    email: { type: 'text', nullable: true },
    phone: { type: 'text', nullable: true },
    passwordHash: { type: 'text', nullable: true },
    displayName: { type: 'text' },
    notifyEnabled: { type: 'boolean', default: true },
    createdAt: { type: 'timestamptz', createDate: true },
  },
  uniques: [{ columns: ['role', 'address'] }],
  checks: [{ name: 'users_role_check', expression: `role IN ('customer', 'owner')` }],
});
