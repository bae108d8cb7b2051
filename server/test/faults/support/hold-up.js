import pg from 'pg';
import { onTestFinished } from 'vitest';
import { waitFor } from '../../support/wait-for.js';

const WAITERS_SQL = `
  SELECT FROM pg_locks JOIN pg_stat_activity USING (pid)
  WHERE datname = current_database() AND NOT granted
    AND strpos(query, $1) > 0 AND relation = $2::regclass`;

// Stops transactions at one write, such as the INSERT into visits, so that a fault can strike there.
export async function holdUpWrites(database, verb, table) {
  const holder = new pg.Client(database.url);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);

  return {
    reached: (count = 1) =>
      waitFor(`${count} to wait at the ${verb} on ${table}`, async () => {
        const waiters = await database.query(WAITERS_SQL, [verb, table]);
        return waiters.length >= count;
      }),
    release: () => holder.query('ROLLBACK'),
  };
}

// The relay takes `after` batches as usual, and leaves the next one unanswered until release().
export function holdUpBatch(relay, { after = 0 } = {}) {
  const heldBatchNumber = relay.batches.length + after + 1;
  let held;

  relay.override = (request, response) => {
    const { notifications } = request.body;
    if (relay.batches.length === heldBatchNumber) held = { notifications, response };
    else relay.push(notifications, response);
  };
  onTestFinished(() => (relay.override = null));

  return {
    reached: () => waitFor('a batch to wait at the relay', () => held),
    isStillAwaited: () => !held.response.closed,
    release: () => relay.push(held.notifications, held.response),
  };
}
