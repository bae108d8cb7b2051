import { expect, test } from './support/test.js';

test('the warning names open rewards', async ({ center, stack }) => {
  const shop = await stack.offeringShop();
  await (await stack.signedInCustomer()).visit(shop);
  await center.openShop(shop, '/details');

  await center.button('Close this shop…').click();

  await expect(center.announced('1 reward is still open')).toContainText('Americano × 1');
});

test('"Close for good" waits for a tick', async ({ center, stack }) => {
  await center.openShop(await stack.approvedShop(), '/details');

  await center.button('Close this shop…').click();

  await expect(center.button('Close for good')).toBeDisabled();
});

test("closing a shop leads to the owner's other one", async ({ allowInConsole, center, stack }) => {
  allowInConsole('status of 404');
  const shop = await stack.approvedShop();
  const other = await stack.approvedShop({ owner: shop.owner });
  await center.openShop(shop, '/details');

  await center.button('Close this shop…').click();
  await center.field("I understand that this can't be undone").check();
  await center.confirm('Close for good');

  await expect(center.page).toHaveURL(new RegExp(other.id));
});

test('deleting the account leaves nothing in the browser', async ({ center, page, stack }) => {
  const { owner } = await stack.approvedShop();
  await center.openAs(owner);

  await center.goTo('Account');
  await center.button('Delete my account…').click();
  await center.field("I understand that this can't be undone").check();
  await center.confirm('Delete for good');

  await expect(center.announced('Your account is deleted')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('hanip.owner'))).not.toContain(owner.email);
});
