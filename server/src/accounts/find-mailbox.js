import { mailboxSql } from './user.entity.js';

// Asks PostgreSQL, so that the rule is written once, for this and for the users' own column.
export async function findMailbox(manager, address) {
  const [{ mailbox }] = await manager.query(`SELECT ${mailboxSql('$1')} AS mailbox`, [address]);
  return mailbox;
}
