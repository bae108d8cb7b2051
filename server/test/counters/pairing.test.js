import { randomUUID } from 'node:crypto';
import { MAX_COUNTERS, MINUTE_MS } from '@hanip/rules';
import { describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { inParallel } from '../support/parallel.js';
import { stackForThisFile } from '../support/vitest.js';

const { age, approvedShop, database, guest, resetPassword } = stackForThisFile();

function pair({ pairingCode }) {
  return guest.post('/auth/counter', { pairingCode });
}

describe('a pairing code', () => {
  test('pairs only one of the devices that send it at once', async () => {
    const shop = await approvedShop();
    const invitation = await shop.addCounter();

    const replies = await inParallel(4, () => pair(invitation));

    expect(replies.map(({ status }) => status).toSorted()).toEqual([200, 401, 401, 401]);
  });

  test.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes gets %i', async (minutes, status) => {
    const shop = await approvedShop();
    const invitation = await shop.addCounter();

    await age.signInsOf(shop.owner, minutes * MINUTE_MS);

    expect((await pair(invitation)).status).toBe(status);
  });

  test('is not stored as it is', async () => {
    const shop = await approvedShop();

    const { pairingCode } = await shop.addCounter();

    expect(await database.tablesHolding(pairingCode)).toEqual([]);
  });

  test('ends when the owner resets their password', async () => {
    const shop = await approvedShop();
    const invitation = await shop.addCounter();

    await resetPassword(shop.owner);

    expect(await pair(invitation)).toBeRefused(401, 'UNAUTHORIZED');
  });
});

test('the owner sees which counters have paired', async () => {
  const shop = await approvedShop();
  await shop.pairedCounter('Tablet');
  await shop.addCounter('Weekend phone');

  expect(await shop.read('/counters')).toMatchObject([
    { name: 'Tablet', paired: true },
    { name: 'Weekend phone', paired: false },
  ]);
});

test("a counter whose code ran out leaves the owner's list", async () => {
  const shop = await approvedShop();
  await shop.pairedCounter('Tablet');
  await shop.addCounter('Forgotten');

  await age.signInsOf(shop.owner, 10 * MINUTE_MS);

  expect(await shop.read('/counters')).toMatchObject([{ name: 'Tablet' }]);
});

test('a shop has 10 counters at most, even if more are added at once', async () => {
  const shop = await approvedShop();
  const add = () => shop.owner.post(`${shop.path}/counters`, { name: 'Tablet' });

  const replies = await inParallel(MAX_COUNTERS + 1, add);

  expect(replies.find((reply) => !reply.ok)).toBeRefused(409, 'LIMIT_REACHED', { limit: 10 });
  expect(await shop.read('/counters')).toHaveLength(10);
});

describe('adding a counter again with the same requestId', () => {
  const form = { name: 'Tablet', requestId: randomUUID() };
  const add = (shop) => bodyOf(shop.owner.post(`${shop.path}/counters`, form));

  test('replaces the first', async () => {
    const shop = await approvedShop();
    await add(shop);

    const { id } = await add(shop);

    expect(await shop.read('/counters')).toMatchObject([{ id }]);
  });

  test('leaves one counter when the tries overlap', async () => {
    const shop = await approvedShop();
    const { id } = await add(shop);
    const holdFirst = `SELECT FROM sign_ins WHERE id = '${id}' FOR UPDATE`;

    await database.forceRaceAt(holdFirst, () => inParallel(2, () => add(shop)), 2);

    expect(await shop.read('/counters')).toHaveLength(1);
  });

  test('works though the first took the last place', async () => {
    const shop = await approvedShop();
    await inParallel(MAX_COUNTERS - 1, () => shop.addCounter());
    await add(shop);

    const invitation = await add(shop);

    expect((await pair(invitation)).status).toBe(200);
  });

  test('leaves the first alone once it has paired', async () => {
    const shop = await approvedShop();
    await pair(await add(shop)).expect(200);

    await add(shop);

    expect(await shop.read('/counters')).toMatchObject([{ paired: true }, { paired: false }]);
  });
});

describe.each([
  ['the owner removes it', (shop, { id }) => shop.owner.delete(`${shop.path}/counters/${id}`)],
  ['the owner resets their password', (shop) => resetPassword(shop.owner)],
  ['it signs out', (_, counter) => counter.post('/auth/logout')],
])('when %s', (_, end) => {
  test("a counter's token ends", async () => {
    const shop = await approvedShop();
    const counter = await shop.pairedCounter();

    await end(shop, counter);

    expect(await counter.get(shop.path)).toBeRefused(401, 'UNAUTHORIZED');
  });

  test("a counter's socket is closed", async () => {
    const shop = await approvedShop();
    const counter = await shop.pairedCounter();
    const connection = await counter.connect();

    await end(shop, counter);

    expect(await connection.closed()).toBe('io server disconnect');
  });
});

test('a counter carries on when the owner signs out', async () => {
  const shop = await approvedShop();
  const counter = await shop.pairedCounter();

  await shop.owner.post('/auth/logout').expect(204);

  expect((await counter.get(shop.path)).status).toBe(200);
});
