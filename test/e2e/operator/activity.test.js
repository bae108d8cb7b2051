import { expect, test } from './support/test.js';

test("a shop's name stays text, and leads to that shop's activity", async ({ desk, stack }) => {
  const name = '<img src=x onerror=alert(1)> $t(frame.name)';
  const shop = await stack.pendingShop({ name });
  await shop.owner.patch(`/owner/shops/${shop.id}`, { addressText: '27 Wausan-ro' }).expect(200);
  await stack.pendingShop();
  await desk.openAs(await stack.signedInOperator(), '/activity');

  await desk.link(name).first().click();

  await expect(desk.announced(`Only about ${name}`)).toBeVisible();
  await expect(desk.row('The owner')).toHaveText([/changed the address/, /registered the shop/]);
});
