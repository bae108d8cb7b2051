import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { approvedShop, offeringShop, server, signedInOwner, startAnotherServer } =
  stackForThisFile();

test('an owner hears of their second shop too', async () => {
  const { owner } = await approvedShop();
  const secondShop = await approvedShop({ owner });
  const connection = await owner.connect();

  await secondShop.startOffer();

  expect(await connection.firstEvent()).toEqual({ name: 'shop:changed', shopId: secondShop.id });
});

test.each([
  ['the same server', () => server],
  ['another server', startAnotherServer],
])('an owner connected to %s hears of a shop registered since', async (_, chooseServer) => {
  const owner = await signedInOwner();
  const connection = await owner.via(await chooseServer()).connect();

  const shop = await offeringShop({ owner });

  expect(await connection.firstEvent()).toEqual({ name: 'shop:changed', shopId: shop.id });
});
