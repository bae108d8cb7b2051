import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { waitFor } from './wait-for.js';

const POSTGRES_URL = process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/postgres';

// Only the server and the login are taken from DATABASE_URL. Its own database is never opened.
export function urlOf(databaseName) {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function administer(sql) {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect().catch((error) => {
    throw new Error(
      `The tests need a PostgreSQL server (${error.message || error.code}): start one, and set ` +
        'DATABASE_URL to an address like postgres://user:password@localhost:5432/postgres.',
    );
  });
  await client.query(sql).finally(() => client.end());
}

export class Database {
  name = `hanip_test_${randomBytes(6).toString('hex')}`;
  url = urlOf(this.name);
  pool = new pg.Pool({ connectionString: this.url, max: 2 });

  // The FILE_COPY strategy is quicker for a large template.
  async create(template = 'template0', strategy = 'WAL_LOG') {
    await administer(
      `CREATE DATABASE ${this.name} TEMPLATE ${template} STRATEGY ${strategy} ENCODING 'UTF8'`,
    );
    this.exists = true;
  }

  async query(sql, values) {
    const { rows } = await this.pool.query(sql, values);
    return rows;
  }

  // Leaves only the rows that the migrations wrote. Within one statement, the order of the tables
  // doesn't matter to their foreign keys. TRUNCATE is slower, and deadlocks with a job that reads.
  async empty() {
    const tables = await this.query(`
      SELECT tablename AS name FROM pg_tables
      WHERE schemaname = 'public' AND tablename NOT IN ('migrations', 'typeorm_metadata')`);
    const deletions = tables.map(({ name }) => `no_${name} AS (DELETE FROM ${name})`);
    await this.query(`WITH ${deletions.join(', ')} SELECT; INSERT INTO company (id) VALUES (1)`);
  }

  // Names every table, the job queue's included, that holds the text anywhere in a row.
  async tablesHolding(text) {
    const tables = await this.query(`
      SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
      WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`);

    const holders = [];
    for (const { name } of tables) {
      const sql = `SELECT FROM ${name} AS found WHERE strpos(found::text, $1) > 0`;
      const rows = await this.query(sql, [text]);
      if (rows.length > 0) holders.push(name);
    }
    return holders;
  }

  // Holds back writes to the table until several of act()'s calls are stuck, so that they surely
  // overlap. Left alone, the first call can be over before the second has read anything.
  forceRaceOn(table, act, callCount = 3) {
    return this.forceRaceAt(`LOCK TABLE ${table} IN SHARE MODE`, act, callCount);
  }

  async forceRaceAt(lockSql, act, callCount) {
    const holder = await this.pool.connect();
    await holder.query(`BEGIN; ${lockSql}`);
    const release = () => holder.query('COMMIT').finally(holder.release);

    const [results] = await Promise.all([act(), this.stuckCalls(callCount).finally(release)]);
    return results;
  }

  stuckCalls(count) {
    return waitFor(`${count} calls to wait for a lock`, async () => {
      const sql = `SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`;
      return (await this.query(sql, [this.name])).length >= count;
    });
  }

  // PostgreSQL gives the connections that are still closing a few seconds to go.
  async drop() {
    await this.pool.end();
    if (this.exists) await administer(`DROP DATABASE ${this.name}`);
  }
}
