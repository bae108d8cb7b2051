import { withoutInvisibles } from '@hanip/rules';
import { emailIdentity } from '../../../accounts/email-auth.service.js';
import { mailboxSql } from '../../../accounts/user.entity.js';
import { FIRST_PAGE, ROWS_FOR_PAGE } from '../../../database/pages.js';

const SAMPLE_SIZE = 4000;

const COLUMNS = `id, role, created_at AS "createdAt"`;
const NAME_MATCHES = `strpos(bare_name(display_name), nullif(bare_name($2), '')) > 0`;
const ADDRESS_MATCHES = `starts_with(email, lower($2)) OR mailbox = ${mailboxSql('$3')}
  OR starts_with(phone, $3) OR right(phone, 4) = $2`;

const IN_SAMPLE = `
  SELECT ${COLUMNS}
  FROM (SELECT * FROM users WHERE id > $1 ORDER BY id LIMIT ${SAMPLE_SIZE}) sample
  WHERE role <> 'operator' AND (${NAME_MATCHES} OR ${ADDRESS_MATCHES})
  ORDER BY id LIMIT ${ROWS_FOR_PAGE}`;

// MATERIALIZED stops PostgreSQL from walking every account in order of id instead.
const BY_INDEXES = `
  WITH matches AS MATERIALIZED (
    SELECT ${COLUMNS} FROM users
    WHERE name_pieces(display_name) @@ name_query($2) AND ${NAME_MATCHES}
    UNION
    SELECT ${COLUMNS} FROM users WHERE ${ADDRESS_MATCHES}
  )
  SELECT * FROM matches WHERE role <> 'operator' AND id > $1 ORDER BY id LIMIT ${ROWS_FOR_PAGE}`;

// Gives the rows for a page of the customers and owners that match: by any part of the name, the
// start of the email or number, another spelling of the mailbox, or the number's last four digits.
//
// The indexes fetch every match before they can give a page, which is slow for a common name. But
// ids are random, so the next few thousand accounts are a fair sample: a common name fills its page
// from them, and one that doesn't is rare enough for the indexes.
export async function searchAccounts(manager, q, { cursorId } = FIRST_PAGE) {
  const values = [cursorId, plainText(q) || null, addressIn(q)];
  const sampled = await manager.query(IN_SAMPLE, values);
  return sampled.length === ROWS_FOR_PAGE ? sampled : manager.query(BY_INDEXES, values);
}

// The email, or as much of a phone number as was typed, spelled as an account's address. Else null.
export function addressIn(q) {
  const text = plainText(q);
  if (/.@./.test(text)) return emailIdentity({ email: text.toLowerCase() }).address;

  const number = text.replace(/[\s().\p{Dash}]/gu, '');
  if (!/^\+?\d{3,}$/.test(number)) return null;
  const international = number.replace(/^(\+?820?|0)(?=1)/, '+82');
  // Koreans often leave the 010 out.
  return international.startsWith('+') ? international : `+8210${number}`;
}

function plainText(typed) {
  return withoutInvisibles(typed).normalize('NFKC').trim();
}
