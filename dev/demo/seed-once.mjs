import { rm } from 'node:fs/promises';
import { SetupError } from '../runner/setup-error.mjs';

// The table demo_seed marks a database as the demo's, and has a row for each finished part.

// The test logins are public, so they must never enter a database that real people use.
export async function refuseRealData(database) {
  if (await hasTable(database, 'demo_seed')) return;
  if ((await hasTable(database, 'users')) && (await hasRows(database, 'users'))) {
    throw new SetupError(
      "That database holds accounts that aren't the demo's: set DATABASE_URL to a new or empty one.",
    );
  }
}

// `parts` are { name, seed }, in order. The first starts from an empty database. The others may meet
// one that is in use, so each must add only its own rows, and be safe to repeat after a Ctrl-C.
export async function seedOnce(demo, { reset }, parts) {
  const { settings, database } = demo;
  const finished = await readFinishedParts(database);
  const isFresh = reset || finished.length === 0;

  if (isFresh) {
    await database.query('TRUNCATE demo_seed, users, regions, activity, bans, company CASCADE');
    // The server expects the company's one row.
    await database.query('INSERT INTO company (id) VALUES (1)');
    await rm(settings.server.MEDIA_DIR, { recursive: true, force: true });
  }

  for (const { name, seed } of parts.filter((part) => isFresh || !finished.includes(part.name))) {
    console.log(`Seeding the demo's ${name}. Later starts skip this.`);
    try {
      await seed(demo);
    } catch (error) {
      if (isFresh) throw error;
      // The user may have closed the region, for one. The demo that they have should still start.
      console.warn(`The ${name} must wait for another start. ${error.message}`);
      return;
    }
    await database.query('INSERT INTO demo_seed (finished_at, part) VALUES (now(), $1)', [name]);
  }
}

async function readFinishedParts(database) {
  await database.query('CREATE TABLE IF NOT EXISTS demo_seed (finished_at timestamptz NOT NULL)');
  // Version 1.0 seeded only the neighbourhood, and its row has no name.
  await database.query(
    "ALTER TABLE demo_seed ADD IF NOT EXISTS part text NOT NULL DEFAULT 'neighbourhood'",
  );
  const rows = await database.query('SELECT part FROM demo_seed');
  return rows.map(({ part }) => part);
}

async function hasTable(database, table) {
  const [{ found }] = await database.query('SELECT to_regclass($1) IS NOT NULL AS found', [table]);
  return found;
}

async function hasRows(database, table) {
  const rows = await database.query(`SELECT FROM ${table} LIMIT 1`);
  return rows.length > 0;
}
