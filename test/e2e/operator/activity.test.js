import { expect, test } from './support/test.js';

test("a shop's name leads to that shop's activity alone", async ({ desk, stack }) => {
  const shop = await stack.pendingShop({ name: 'Rice Cloud' });
  await shop.change({ addressText: '27 Wausan-ro' });
  await stack.pendingShop();
  await desk.openAs(await stack.signedInOperator(), '/activity');

  await desk.link('Rice Cloud').first().click();

  await expect(desk.row('The owner')).toHaveText([/changed the address/, /registered the shop/]);
});
