import { EntitySchema } from 'typeorm';

// It has no foreign key, because it outlives its account.
export const Ban = new EntitySchema({
  name: 'Ban',
  tableName: 'bans',
  columns: {
    // The account's own id.
    id: { type: 'uuid', primary: true },
    role: { type: 'text' },
    mailboxHash: { type: 'text' },
    createdAt: { type: 'timestamptz', precision: 3, createDate: true },
    // Null until the account is deleted.
    expiresAt: { type: 'timestamptz', nullable: true },
  },
  indices: [
    { name: 'bans_by_mailbox', columns: ['mailboxHash'] },
    { name: 'bans_by_time', columns: ['createdAt', 'id'] },
  ],
});
