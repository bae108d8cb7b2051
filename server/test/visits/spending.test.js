import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { offeringShop, signedInCustomer } = stackForThisFile();

async function afterHandOver() {
  const [shop, customer] = [await offeringShop(), await signedInCustomer()];
  return { shop, customer, visit: await customer.redeemedVisit(shop) };
}

test.each([
  ['12,000원', 12_000],
  [0, 0],
  [null, null],
])('a figure corrected to %j is listed as %j', async (sent, spentKrw) => {
  const { shop, visit } = await afterHandOver();
  await shop.noteSpent(visit, 3000).expect(200);

  await shop.noteSpent(visit, sent).expect(200);

  expect((await shop.read('/visits')).items).toMatchObject([{ spentKrw }]);
});

test.each([-1, 1.5, 10_000_001, 'a lot', undefined])('%j is refused', async (spentKrw) => {
  const { shop, visit } = await afterHandOver();

  expect(await shop.noteSpent(visit, spentKrw)).toBeRefused(400, 'INVALID');
});

test('nothing is noted before the hand-over', async () => {
  const [shop, customer] = [await offeringShop(), await signedInCustomer()];

  const reply = await shop.noteSpent(await customer.visit(shop), 3000);

  expect(reply).toBeRefused(409, 'NOT_REDEEMED');
});

test("the figure isn't in the customer's copy of the visit", async () => {
  const { shop, customer, visit } = await afterHandOver();

  await shop.noteSpent(visit, 3000).expect(200);

  expect((await customer.get(`/visits/${visit.id}`)).body).toEqual(visit);
});
