// What version 1.0 of the server left behind, as if it had stopped a moment ago.
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';

const FOLDER = path.join(import.meta.dirname, '../../../test/fixtures/1.0');

const TIME_COLUMNS_SQL = `
  SELECT attrelid::regclass AS "table", quote_ident(attname) AS "column"
  FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
  WHERE atttypid = 'timestamptz'::regtype AND relkind = 'r'
    AND relnamespace IN ('public'::regnamespace, 'pgboss'::regnamespace)`;

function read(name) {
  return readFile(path.join(FOLDER, name), 'utf8');
}

// Its secret, and the accounts, shops and photos that it was told of.
export const released = JSON.parse(await read('server.json'));
// What it answered just before it stopped: [{ subject, caller, path, body }].
export const releasedReplies = JSON.parse(await read('replies.json'));
export const RELEASED_PHOTOS = path.join(FOLDER, 'photos');

// Every stored time moves on, or the sign-ins, offers and jobs would have run out long ago.
async function restoreDatabase({ database, age }, elapsedMs) {
  // A dump changes the settings of its connection, which goes back to the pool.
  await database.query(`${await read('database.sql')} RESET ALL`);

  for (const { table, column } of await database.query(TIME_COLUMNS_SQL)) {
    const update = `UPDATE ${table} SET ${column} = ${column} + $1::interval`;
    await database.query(update, [`${elapsedMs} milliseconds`]);
  }
  await age.rateLimits(-elapsedMs);
}

// In place of stack.start(): today's server starts on 1.0's database, photo folder and secret.
// Gives the milliseconds by which the stored times were moved on.
export async function startOnReleasedData(stack) {
  const elapsedMs = Date.now() - new Date(released.stoppedAt);
  await stack.prepare();
  await restoreDatabase(stack, elapsedMs);
  await cp(RELEASED_PHOTOS, stack.mediaFolder, { recursive: true });
  await stack.server.start(stack.settingsWith({ APP_SECRET: released.appSecret }));
  return elapsedMs;
}
