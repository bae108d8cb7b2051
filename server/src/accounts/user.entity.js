import { EntitySchema } from 'typeorm';

export const User = new EntitySchema({
  name: 'User',
  tableName: 'users',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    role: { type: 'text' },
    // The normalised email, or the phone number in E.164.
    address: { type: 'text' },
    // Where the address delivers: without its +tag, and with daum.net for hanmail.net. A phone
    // number is its own mailbox. It isn't unique, since accounts made by 1.0 may share one.
    mailbox: {
      type: 'text',
      generatedType: 'STORED',
      asExpression: `regexp_replace(regexp_replace(address, '(.)[+].*@', '\\1@'), '@hanmail[.]net$', '@daum.net')`,
      insert: false,
      update: false,
    },
    email: { type: 'text', nullable: true },
    phone: { type: 'text', nullable: true },
    passwordHash: { type: 'text', nullable: true },
    displayName: { type: 'text' },
    notifyEnabled: { type: 'boolean', default: true },
    nightAlerts: { type: 'boolean', default: true },
    createdAt: { type: 'timestamptz', createDate: true },
  },
  uniques: [{ columns: ['role', 'address'] }],
  indices: [{ name: 'users_by_mailbox', columns: ['mailbox'] }],
  checks: [{ name: 'users_role_check', expression: `role IN ('customer', 'owner', 'operator')` }],
});
