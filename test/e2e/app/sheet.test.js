import { inParallel } from '../../../server/test/support/parallel.js';
import { eastOf } from '../../../server/test/support/places.js';
import { expect, test } from './support/test.js';

test('the sheet rests at the same height however many shops it lists', async ({ stack, phone }) => {
  const shop = await stack.offeringShop();
  await phone.openAs(await stack.signedInCustomer(), { at: shop });
  const rows = phone.part('shop-row');
  async function topOfList() {
    // Hovering waits until the row has stopped moving.
    await rows.first().hover();
    return (await rows.first().boundingBox()).y;
  }
  const topWithOneShop = await topOfList();

  await inParallel(3, (index) => stack.offeringShop(eastOf(shop, 100 * (index + 1))));

  await expect(rows).toHaveCount(4);
  const pixelsMoved = Math.abs((await topOfList()) - topWithOneShop);
  expect(pixelsMoved).toBeLessThan(5);
});
