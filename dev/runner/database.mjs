import { SECOND_MS } from '@hanip/rules';
import pg from 'pg';
import { DATABASE_URL_EXAMPLE } from './settings.mjs';
import { SetupError } from './setup-error.mjs';

const NO_SUCH_DATABASE = '3D000';

// Creates the database if it is missing. `query` gives a statement's rows.
export async function openDatabase(url) {
  const pool = new pg.Pool({
    connectionString: url,
    max: 2,
    connectionTimeoutMillis: 10 * SECOND_MS,
  });
  pool.on('error', (error) => console.error(`PostgreSQL dropped a connection: ${error.message}`));

  await createIfMissing(pool, url).catch((error) => {
    throw new SetupError(
      `Can't use PostgreSQL at ${new URL(url).host} (${error.message || error.code}): ` +
        `start it, or set DATABASE_URL to an address like ${DATABASE_URL_EXAMPLE}.`,
    );
  });

  return { query: async (sql, values) => (await pool.query(sql, values)).rows };
}

async function createIfMissing(pool, url) {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url);
  }
}

async function createDatabase(url) {
  const address = new URL(url);
  const name = pg.escapeIdentifier(decodeURI(address.pathname.slice(1)));
  address.pathname = 'postgres';

  const client = new pg.Client(address.href);
  await client.connect();
  await client
    .query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`)
    .finally(() => client.end());
}
