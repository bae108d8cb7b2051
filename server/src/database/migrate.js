import { setTimeout as sleep } from 'node:timers/promises';
import { DataSource } from 'typeorm';
import { AppError } from '../common/errors.js';
import { installQueues } from '../jobs/boss.js';
import { databaseOptions } from './database-options.js';

const TRY_LOCK = `SELECT pg_try_advisory_lock(hashtext('hanip:migrate')) AS locked`;
const LOCK_RETRY_MS = 100;

export async function migrate(url) {
  const database = await connect(url);
  try {
    await lockOutOtherProcesses(database);
    await database.runMigrations();
    await installQueues(database);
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
