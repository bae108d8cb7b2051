import { SECOND_MS } from '@hanip/rules';

export const POOL = Symbol('pool');

// The transaction of a process that PostgreSQL no longer hears from must not keep its row locks.
export const DEFAULT_POOL = { idle_in_transaction_session_timeout: 9 * SECOND_MS };
// A call is refused just before its caller would give up, even if it only waits for a row lock.
export const CALLS_POOL = { ...DEFAULT_POOL, max: 10, statement_timeout: 8 * SECOND_MS };
// However many jobs run, they take no connection from a call.
export const JOBS_POOL = { ...DEFAULT_POOL, max: 4, statement_timeout: 30 * SECOND_MS };

// TypeORM's own pg pool, for other libraries and for prepared statements, which TypeORM lacks.
export function poolOf(database) {
  return database.driver.master;
}

// When the network falls silent, PostgreSQL's time-out never arrives, and the pool would lose the
// connection for good. pg's query_timeout won't do, since TypeORM puts such a connection back.
export function endOverdueConnections(database) {
  const pool = poolOf(database);
  const limitMs = pool.options.statement_timeout + SECOND_MS;
  const timers = new WeakMap();

  pool.on('acquire', (client) => {
    const timer = setTimeout(() => client.end(), limitMs);
    timers.set(client, timer);
  });
  pool.on('release', (error, client) => clearTimeout(timers.get(client)));
}
