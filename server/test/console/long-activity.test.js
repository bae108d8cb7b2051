import { DataSource } from 'typeorm';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { ActivityEntry } from '../../dist/activity/activity-entry.entity.js';
import { ActivityService } from '../../dist/activity/activity.service.js';
import { databaseOptions } from '../../dist/database/database-options.js';
import { PAGE_SIZE } from '../../dist/database/pages.js';
import { Database } from '../support/database.js';
import { rowsRead } from '../support/rows-read.js';

// An entry a minute: one operator's at first, and then another's.
const ENTRIES_SQL = `
  INSERT INTO activity (created_at, actor_kind, actor_name, action, is_change)
  SELECT now() - n * interval '1 minute', 'operator',
    CASE WHEN n > 10000 THEN 'former@example.com' ELSE 'new@example.com' END, 'shop.approved', n % 7 = 0
  FROM generate_series(20000, 1, -1) n;
  ANALYZE activity`;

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

test("a former operator's changes are found without reading those since", async () => {
  const filter = { actorName: 'former@example.com', show: 'changes' };

  const count = await rowsRead(source, 'activity', (manager) =>
    new ActivityService(manager.getRepository(ActivityEntry)).findPage(filter),
  );

  expect(count).toBeLessThan(10 * PAGE_SIZE);
});
