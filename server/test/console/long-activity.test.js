import { DataSource } from 'typeorm';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { ActivityEntry } from '../../dist/activity/activity-entry.entity.js';
import { ActivityService } from '../../dist/activity/activity.service.js';
import { databaseOptions } from '../../dist/database/database-options.js';
import { PAGE_SIZE } from '../../dist/database/pages.js';
import { Database } from '../support/database.js';

// An entry a minute: one operator's at first, and then another's.
const ENTRIES_SQL = `
  INSERT INTO activity (created_at, actor_kind, actor_name, action, is_change)
  SELECT now() - n * interval '1 minute', 'operator',
    CASE WHEN n > 10000 THEN 'former@example.com' ELSE 'new@example.com' END, 'shop.approved', n % 7 = 0
  FROM generate_series(20000, 1, -1) n;
  ANALYZE activity`;

const ROWS_READ_SQL = `
  SELECT (seq_tup_read + idx_tup_fetch)::int AS count
  FROM pg_stat_xact_user_tables WHERE relname = 'activity'`;

const database = new Database();
const source = new DataSource(databaseOptions(database.url));

beforeAll(async () => {
  await database.create(inject('templateDatabase'));
  await database.query(ENTRIES_SQL);
  await source.initialize();
});

afterAll(async () => {
  await source.destroy();
  await database.drop();
});

// Not over HTTP, since PostgreSQL gives an exact count only to the transaction that read the rows.
function rowsReadFor(filter) {
  return source.transaction(async (manager) => {
    const [before] = await manager.query(ROWS_READ_SQL);
    await new ActivityService(manager.getRepository(ActivityEntry)).findPage(filter);
    const [after] = await manager.query(ROWS_READ_SQL);
    return after.count - before.count;
  });
}

test("a former operator's changes are found without reading those since", async () => {
  const filter = { actorName: 'former@example.com', show: 'changes' };

  expect(await rowsReadFor(filter)).toBeLessThan(10 * PAGE_SIZE);
});
