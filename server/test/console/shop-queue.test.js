import { describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { inTurn } from '../support/parallel.js';
import { northOf } from '../support/places.js';
import { stackForThisFile } from '../support/vitest.js';

const { approvedShop, pendingShop, signedInOperator } = stackForThisFile();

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

test('the queue is paged from the longest wait', async () => {
  const shops = await inTurn(21, () => pendingShop());

  expect((await queuedIds()).slice(-21)).toEqual(shops.map(({ id }) => id));
});

test('an edited shop keeps its place in the queue', async () => {
  const [first, second] = [await pendingShop(), await pendingShop()];

  await first.change({ name: 'Early Bird' });

  expect((await queuedIds()).slice(-2)).toEqual([first.id, second.id]);
});

test("the number waiting is the queue's length, edited shops included", async () => {
  const [renamed] = [await approvedShop(), await approvedShop(), await pendingShop()];
  await renamed.change({ name: 'Green Door' });

  expect(await read('/waiting')).toEqual({ count: (await queuedIds()).length });
});

describe('a search', () => {
  const shopsFound = async (q) => (await read('', { q })).items;

  test('finds a closed shop too', async () => {
    const shop = await approvedShop({ name: 'Last Orders' });
    await shop.owner.delete('/me').expect(204);

    expect(await shopsFound('LAST ORD')).toMatchObject([{ id: shop.id, status: 'closed' }]);
  });

  test('takes % as a letter', async () => {
    const { id } = await approvedShop({ name: '100% Rye' });
    await approvedShop({ name: '100 Rye' });

    expect(await shopsFound('0% Rye')).toMatchObject([{ id }]);
  });

  test('far longer than any name finds no shop', async () => {
    expect(await shopsFound('닭'.repeat(254))).toEqual([]);
  });
});

test('a shop whose owner deleted their account opens without one', async () => {
  const shop = await approvedShop();

  await shop.owner.delete('/me').expect(204);

  expect(await inConsole(shop)).toMatchObject({ owner: null });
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
