import { describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { northOf } from '../support/places.js';
import { stackForThisFile } from '../support/vitest.js';

const { approvedShop, offeringShop, pendingShop, signedInCustomer, signedInOperator } =
  stackForThisFile();

async function read(path, query) {
  const operator = await signedInOperator();
  return bodyOf(operator.get(`/operator/shops${path}`, query));
}

const inConsole = (shop) => read(`/${shop.id}`);

async function queuedIds() {
  const pages = await (await signedInOperator()).pagesOf('/operator/shops');
  return pages.flat().map(({ id }) => id);
}

test.each([
  ['moved', (shop) => northOf(shop, 50)],
  ['renamed', () => ({ name: 'Green Door' })],
  ['readdressed', () => ({ addressText: '3 Donggyo-ro' })],
])('a %s shop joins the queue, with what was approved beside it', async (waitingAs, editOf) => {
  const shop = await approvedShop();
  const { name, addressText, lat, lng } = shop;

  await shop.change(editOf(shop));

  const approvedDetails = { name, addressText, lat, lng };
  expect(await inConsole(shop)).toMatchObject({ waitingAs, approvedDetails });
  expect(await queuedIds()).toContain(shop.id);
});

test('a renamed shop goes on offering under its new name', async () => {
  const [shop, customer] = [await offeringShop(), await signedInCustomer()];

  await shop.change({ name: 'Green Door' });

  expect(await customer.pinsAround(shop)).toMatchObject([{ name: 'Green Door' }]);
});

test('a second renaming still shows the name that was approved', async () => {
  const shop = await approvedShop({ name: 'Green Gate' });

  await shop.change({ name: 'Green Door' });
  await shop.change({ name: 'Green Doors' });

  expect(await inConsole(shop)).toMatchObject({ approvedDetails: { name: 'Green Gate' } });
});

test('a shop that takes its old name back leaves the queue', async () => {
  const shop = await approvedShop({ name: 'Green Gate' });

  await shop.change({ name: 'Green Door' });
  await shop.change({ name: 'Green Gate' });

  expect(await queuedIds()).not.toContain(shop.id);
});

test('the queue is paged from the longest wait, and an edit keeps a place in it', async () => {
  const shops = [];
  while (shops.length < 21) shops.push(await pendingShop());
  await shops[0].change({ name: 'Early Bird' });

  const queue = await queuedIds();

  expect(queue.slice(-21)).toEqual(shops.map(({ id }) => id));
  expect(await read('/waiting')).toEqual({ count: queue.length });
});

test('a search finds a shop in any state, and takes % as a letter', async () => {
  const wanted = await approvedShop({ name: '100% Rye' });
  await approvedShop({ name: '100 Rye' });
  await wanted.owner.delete('/me').expect(204);

  const { items } = await read('', { q: '0% RYE' });

  expect(items).toMatchObject([{ id: wanted.id, status: 'closed' }]);
  expect(await inConsole(wanted)).toMatchObject({ owner: null });
});

test("a shop comes with its numbers, and its owner's address and other shops", async () => {
  const { owner } = await approvedShop();
  const numbers = { phone: '02-334-5678', businessNumber: '123-45-67891' };

  const shop = await pendingShop({ owner, ...numbers });

  expect(await inConsole(shop)).toMatchObject({
    ...numbers,
    owner: { email: owner.email, otherShopCount: 1 },
  });
});

describe('a likely duplicate', () => {
  test('is a shop close by whose name is spelled much the same', async () => {
    const first = await approvedShop({ name: 'Morning Moon' });

    const second = await pendingShop({ name: 'morningmoon Hongdae', ...northOf(first, 12) });

    expect((await inConsole(second)).duplicates).toMatchObject([
      { id: first.id, shares: 'name', distanceM: 12, hasSameOwner: false },
    ]);
  });

  test('is a shop anywhere with the same business number', async () => {
    const first = await pendingShop({ name: 'Rice Cloud', businessNumber: '111-22-33332' });

    const second = await pendingShop({ name: 'Tiny Oven', businessNumber: '111-22-33332' });

    const { duplicates } = await inConsole(second);
    expect(duplicates).toMatchObject([{ id: first.id, shares: 'businessNumber' }]);
  });

  test('is neither a neighbour nor a branch further off', async () => {
    const shop = await pendingShop({ name: 'Morning Moon' });

    await approvedShop({ name: 'Butter Lane', ...northOf(shop, 5) });
    await approvedShop({ name: 'Morning Moon', ...northOf(shop, 400) });

    expect((await inConsole(shop)).duplicates).toEqual([]);
  });
});

test('a search far longer than any name finds no shop', async () => {
  const { items } = await read('', { q: '닭'.repeat(254) });

  expect(items).toEqual([]);
});
