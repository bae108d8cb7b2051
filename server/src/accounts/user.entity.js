import { EntitySchema } from 'typeorm';

// Where an address delivers: without its +tag, and with daum.net for hanmail.net. A phone number is
// its own mailbox. Takes a column or a query's parameter.
export function mailboxSql(address) {
  return `regexp_replace(regexp_replace(${address}, '(.)[+].*@', '\\1@'), '@hanmail[.]net$', '@daum.net')`;
}

export const User = new EntitySchema({
  name: 'User',
  tableName: 'users',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    role: { type: 'text' },
    // The normalised email, or the phone number in E.164.
    address: { type: 'text' },
    // It isn't unique, since accounts made by 1.0 may share one.
    mailbox: {
      type: 'text',
      generatedType: 'STORED',
      asExpression: mailboxSql('address'),
      insert: false,
      update: false,
    },
    email: { type: 'text', nullable: true },
    phone: { type: 'text', nullable: true },
    passwordHash: { type: 'text', nullable: true },
    displayName: { type: 'text' },
    // For mail: that of the last change that the account sent. Null until it sends one.
    language: { type: 'text', nullable: true },
    notifyEnabled: { type: 'boolean', default: true },
    nightAlerts: { type: 'boolean', default: true },
    createdAt: { type: 'timestamptz', precision: 3, createDate: true },
  },
  uniques: [{ columns: ['role', 'address'] }],
  indices: [
    { name: 'users_by_mailbox', columns: ['mailbox'] },
    { name: 'users_by_time', columns: ['role', 'createdAt', 'id'] },
    // The rest serve the console's search. GIN over name_pieces(displayName):
    { name: 'users_by_name', synchronize: false },
    // With text_pattern_ops, for prefixes:
    { name: 'users_by_email', synchronize: false },
    { name: 'users_by_phone', synchronize: false },
    // The last four digits:
    { name: 'users_by_phone_ending', synchronize: false },
  ],
  checks: [{ name: 'users_role_check', expression: `role IN ('customer', 'owner', 'operator')` }],
});
