import { DAY_MS, DEFAULT_CENTRE } from '@hanip/rules';
import { expect, test } from '@playwright/test';
import { TEST_CUSTOMER, TEST_OPERATOR, TEST_OWNER } from '../../../dev/demo/data/people.mjs';
import { CROWDED_BLOCK } from '../../../dev/demo/data/shops.mjs';
import { prepareDemo } from '../../../dev/demo/prepare-demo.mjs';
import { bodyOf } from '../../../server/test/support/client.js';
import { createStack } from '../../../server/test/support/stack.js';

// Seeding takes a while, so these tests share one demo. Each changes only a shop of its own.
test.describe.configure({ mode: 'default' });
const stack = createStack();

function startDemo(options = {}) {
  const settings = { urls: { api: stack.server.url }, server: stack.settingsWith() };
  return prepareDemo({ settings, database: stack.database }, options);
}

async function signIn(login) {
  const { token } = await bodyOf(stack.logIn(login));
  return stack.withToken(token);
}

async function testOwnersShop(name) {
  const owner = await signIn(TEST_OWNER);
  const shops = await bodyOf(owner.get('/owner/shops'));
  const shop = shops.find((candidate) => candidate.name === name);
  const { payload } = await bodyOf(owner.get(`/owner/shops/${shop.id}/qr`));
  return { ...shop, qrPayload: payload };
}

test.beforeAll(async () => {
  await stack.start();
  await startDemo();
});

test.afterAll(() => stack.stop());

test('the test customer can collect a free item at Morning Moon', async () => {
  const customer = await signIn(TEST_CUSTOMER);

  const visit = await customer.redeemedVisit(await testOwnersShop('Morning Moon'));

  expect(visit).toMatchObject({ serviceItemName: 'Americano', status: 'redeemed' });
});

test('most shops have an offer coming up', async () => {
  const customer = await signIn(TEST_CUSTOMER);

  const upcoming = await bodyOf(customer.get('/shops/upcoming', DEFAULT_CENTRE));

  expect(upcoming).toHaveLength(50);
});

test('a bookmarked shop that starts without an offer has one coming up', async () => {
  const customer = await signIn(TEST_CUSTOMER);

  const bookmarks = await bodyOf(customer.get('/bookmarks'));

  const { next } = bookmarks.find(({ name }) => name === 'Crumb & Co');
  expect(next).toMatchObject({ startsAt: expect.any(String) });
});

for (const [outcome, before, after] of [
  ['gains a detail that its shop lacks', { phone: null }, { phone: '02-000-1002' }],
  ['keeps a detail that its user gave', { hoursText: 'All night' }, { hoursText: 'All night' }],
]) {
  test(`an older demo ${outcome}`, async () => {
    const owner = await signIn(TEST_OWNER);
    const { id } = await testOwnersShop('Noodle Alley');
    await bodyOf(owner.patch(`/owner/shops/${id}`, before));
    await stack.database.query("DELETE FROM demo_seed WHERE part = 'quiet hours and details'");

    await startDemo();

    expect(await testOwnersShop('Noodle Alley')).toMatchObject(after);
  });
}

test('a demo that has no test operator gains one at its next start', async () => {
  await stack.database.query("DELETE FROM users WHERE role = 'operator'");

  await startDemo();

  expect((await stack.guest.post('/operator/auth/login/start', TEST_OPERATOR)).status).toBe(204);
});

test('a second start keeps a visit made since the first', async () => {
  const customer = await signIn(TEST_CUSTOMER);
  const visit = await customer.visit(await testOwnersShop('Butter Lane'));

  await startDemo();

  expect(await bodyOf(customer.get(`/visits/${visit.id}`))).toEqual(visit);
});

test('a second start renews an offer that has run out', async () => {
  const customer = await signIn(TEST_CUSTOMER);
  const pins = await customer.pinsAround(DEFAULT_CENTRE);
  const shop = pins.find(({ name }) => name === 'Mandu House');
  await stack.age.offersOf(shop, DAY_MS);

  await startDemo();

  expect((await customer.detailOf(shop)).session).toMatchObject({ status: 'active' });
});

test('the crowded block has its 25 offers once, though its seed was cut short', async () => {
  await stack.database.query("DELETE FROM demo_seed WHERE part = 'crowded block'");

  await startDemo();

  const customer = await signIn(TEST_CUSTOMER);
  const pins = await bodyOf(customer.get('/shops?bbox=126.9225,37.5622,126.9258,37.5642'));
  const namesOf = (shops) => shops.map(({ name }) => name).sort();
  expect(namesOf(pins)).toEqual(namesOf(CROWDED_BLOCK));
});

for (const [outcome, name, lngBefore, lngAfter] of [
  ['moves a shop from where version 1.0 put it', 'Patty Club', 126.9311, 126.932],
  ['leaves a shop where its owner has put it', 'Little Tide', 126.917, 126.917],
]) {
  test(`a start on an older demo ${outcome}`, async () => {
    await stack.database.query("DELETE FROM demo_seed WHERE part = 'shop positions'");
    await stack.database.query(
      `WITH moved AS (UPDATE shops SET lng = $2 WHERE name = $1 RETURNING id)
       UPDATE service_sessions SET lng = $2 WHERE shop_id IN (SELECT id FROM moved)`,
      [name, lngBefore],
    );

    await startDemo();

    const customer = await signIn(TEST_CUSTOMER);
    const pins = await bodyOf(customer.get('/shops?bbox=126.91,37.55,126.94,37.56'));
    const pin = pins.find((other) => other.name === name);
    expect([pin.lng, (await customer.detailOf(pin)).lng]).toEqual([lngAfter, lngAfter]);
  });
}

test('a shop placed on the other side of the world can be visited', async () => {
  const buenosAires = { lat: -34.6037, lng: -58.3816 };
  await startDemo({ shopAt: buenosAires });
  const customer = await signIn(TEST_CUSTOMER);

  const reply = await customer.verifyAt(await testOwnersShop('Next Door'), buenosAires);

  expect(reply.status).toBe(201);
});

test.describe("the test owner's first shop", () => {
  async function read(part) {
    const owner = await signIn(TEST_OWNER);
    const { id } = await testOwnersShop('Morning Moon');
    return bodyOf(owner.get(`/owner/shops/${id}/${part}`));
  }

  test('has a counter', async () => {
    expect(await read('counters')).toMatchObject([{ paired: true }]);
  });

  test('has days off', async () => {
    expect((await read('days-off')).dates).not.toEqual([]);
  });

  test('has sales of two items', async () => {
    const { byItem } = await read('results?days=30');

    expect(byItem.filter((item) => item.spentKrw > 0)).toHaveLength(2);
  });
});
