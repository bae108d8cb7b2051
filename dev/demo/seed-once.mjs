import { rm } from 'node:fs/promises';
import { SetupError } from '../runner/setup-error.mjs';

// The table demo_seed marks a database as the demo's, and gets its one row when the seed is whole.

// The test logins are public, so they must never enter a database that real people use.
export async function refuseRealData(database) {
  if (await hasTable(database, 'demo_seed')) return;
  if ((await hasTable(database, 'users')) && (await hasRows(database, 'users'))) {
    throw new SetupError(
      "That database holds accounts that aren't the demo's: set DATABASE_URL to a new or empty one.",
    );
  }
}

export async function seedOnce({ settings, database }, { reset }, seed) {
  await database.query('CREATE TABLE IF NOT EXISTS demo_seed (finished_at timestamptz NOT NULL)');
  if (!reset && (await hasRows(database, 'demo_seed'))) return;

  // Whatever a seed that was cut short left behind goes first.
  await database.query('TRUNCATE demo_seed, users CASCADE');
  await rm(settings.server.MEDIA_DIR, { recursive: true, force: true });

  await seed();
  await database.query('INSERT INTO demo_seed VALUES (now())');
}

async function hasTable(database, table) {
  const [{ found }] = await database.query('SELECT to_regclass($1) IS NOT NULL AS found', [table]);
  return found;
}

async function hasRows(database, table) {
  const rows = await database.query(`SELECT FROM ${table} LIMIT 1`);
  return rows.length > 0;
}
