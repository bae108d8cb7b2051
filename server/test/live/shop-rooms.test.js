import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { approvedShop, offeringShop, signedInOwner } = stackForThisFile();

test('an owner hears of their second shop too', async () => {
  const { owner } = await approvedShop();
  const secondShop = await approvedShop({ owner });
  const connection = await owner.connect();

  await secondShop.startOffer();

  expect(await connection.firstEvent()).toEqual({ name: 'shop:changed', shopId: secondShop.id });
});

test('an owner hears of a shop that they registered after connecting', async () => {
  const owner = await signedInOwner();
  const connection = await owner.connect();

  const shop = await offeringShop({ owner });

  expect(await connection.firstEvent()).toEqual({ name: 'shop:changed', shopId: shop.id });
});
