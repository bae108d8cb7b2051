import { randomUUID } from 'node:crypto';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { databaseOptions } from '../../dist/database/database-options.js';
import { PAGE_SIZE } from '../../dist/database/pages.js';
import { Visit } from '../../dist/visits/visit.entity.js';
import { VisitsService } from '../../dist/visits/visits.service.js';
import { Database } from '../support/database.js';
import { rowsRead } from '../support/rows-read.js';

const CUSTOMER_ID = randomUUID();

// One customer has been to each of 2,000 owners' shops.
const HISTORY_SQL = `
  INSERT INTO regions (name, enabled, west, south, east, north, polygon)
  VALUES ('Mapo', true, 126, 37, 128, 38, '{}');
  INSERT INTO users (id, role, address, display_name)
  VALUES ('${CUSTOMER_ID}', 'customer', 'regular@example.com', 'Regular');
  INSERT INTO users (role, address, display_name)
  SELECT 'owner', n || '@example.com', 'Owner' FROM generate_series(1, 2000) n;

  INSERT INTO shops (owner_id, region_id, name, category, address_text, lat, lng)
  SELECT users.id, regions.id, 'Moon', 'cafe', 'Seoul', 37.5, 127
  FROM users, regions WHERE role = 'owner';
  INSERT INTO service_sessions
    (shop_id, service_item_name, price_krw, status, started_at, ends_at, lat, lng)
  SELECT id, 'Americano', 4500, 'ended', now(), now() + interval '1 hour', lat, lng FROM shops;
  INSERT INTO visits (user_id, shop_id, session_id, service_item_name, price_krw, code,
    visit_number, status, verified_at)
  SELECT '${CUSTOMER_ID}', shop_id, id, 'Americano', 4500, '1234', 1, 'redeemed', now()
  FROM service_sessions;
  ANALYZE`;

const database = new Database();
const source = new DataSource(databaseOptions(database.url));

beforeAll(async () => {
  await database.create(inject('templateDatabase'));
  await database.query(HISTORY_SQL);
  await source.initialize();
});

afterAll(async () => {
  await source.destroy();
  await database.drop();
});

test('a page of a long history reads only the accounts that it is about', async () => {
  const count = await rowsRead(source, 'users', (manager) =>
    new VisitsService(manager.getRepository(Visit)).findPage(CUSTOMER_ID),
  );

  expect(count).toBeLessThan(10 * PAGE_SIZE);
});
