import { setTimeout as sleep } from 'node:timers/promises';
import { DataSource } from 'typeorm';
import { AppError } from '../common/errors.js';
import { installQueues } from '../jobs/boss.js';
import { isReadOnly } from './database-errors.js';
import { databaseOptions } from './database-options.js';

const TRY_LOCK = `SELECT pg_try_advisory_lock(hashtext('hanip:migrate')) AS locked`;
const LOCK_RETRY_MS = 100;

export async function migrate(url) {
  const database = await connect(url);
  try {
    await requireUtf8(database);
    await lockOutOtherProcesses(database);
    await database.runMigrations();
    await installQueues(database);
  } catch (error) {
    if (!isReadOnly(error)) throw error;
    throw new AppError('BAD_SETTING', 'The database at DATABASE_URL is read-only.');
  } finally {
    await database.destroy();
  }
}

export async function connect(url) {
  try {
    return await new DataSource(databaseOptions(url)).initialize();
  } catch (error) {
    throw new AppError(
      'BAD_SETTING',
      `Can't open the database at DATABASE_URL: ${error.message || error.code}`,
    );
  }
}

// Other encodings can't store every emoji, or can't count and compare Korean letters.
async function requireUtf8(database) {
  const [{ server_encoding: encoding }] = await database.query('SHOW server_encoding');
  if (encoding === 'UTF8') return;
  throw new AppError(
    'BAD_SETTING',
    `The database at DATABASE_URL is in ${encoding}, and must be in UTF-8. ` +
      'Make one with: createdb --encoding=UTF8 --locale=C.UTF-8 --template=template0',
  );
}

// Processes that start together migrate one at a time. The lock ends with its connection.
// They poll for it, because CREATE INDEX CONCURRENTLY waits for every running query, and would
// deadlock with one that is waiting for this lock.
async function lockOutOtherProcesses(database) {
  const connection = database.createQueryRunner();
  while (true) {
    const [{ locked }] = await connection.query(TRY_LOCK);
    if (locked) return;
    await sleep(LOCK_RETRY_MS);
  }
}
