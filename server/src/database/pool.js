import { SECOND_MS } from '@hanip/rules';
import { Logger } from '@nestjs/common';
import pg from 'pg';

const CHECK_MS = 4 * SECOND_MS;
const IN_USE_SQL = `
  SELECT FROM pg_stat_activity
  WHERE pid = $1 AND (state <> 'idle' OR state_change > now() - interval '${CHECK_MS} ms')`;

// The transaction of a process that PostgreSQL no longer hears from must not keep its row locks.
export const POOL_OPTIONS = { idle_in_transaction_session_timeout: 9 * SECOND_MS };

// TypeORM's own pg pool, for other libraries and for prepared statements, which TypeORM lacks.
export function poolOf(database) {
  return database.driver.master;
}

// A connection that falls silent would hang its call for ever, but a time limit would also stop long
// jobs. So PostgreSQL is asked about a connection that is held long, and it ends unless still in use.
export function endSilentConnections(database) {
  const pool = poolOf(database);
  const limits = { max: 1, connectionTimeoutMillis: CHECK_MS, query_timeout: CHECK_MS };
  const checker = new pg.Pool({ ...pool.options, ...limits });
  checker.on('error', (error) => new Logger('Database').error(error.stack));
  const timers = new Map();

  pool.on('acquire', (client) => {
    const timer = setInterval(async () => {
      const inUse = await checker.query(IN_USE_SQL, [client.processID]).catch(() => null);
      const isStillHeld = timers.get(client) === timer;
      if (isStillHeld && !inUse?.rowCount) client.end();
    }, CHECK_MS);
    timers.set(client, timer);
  });
  pool.on('release', (error, client) => {
    clearInterval(timers.get(client));
    timers.delete(client);
  });
}
