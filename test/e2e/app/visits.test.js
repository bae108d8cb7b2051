import { HOUR_MS } from '@hanip/rules';
import { bodyOf } from '../../../server/test/support/client.js';
import { expect, test } from './support/test.js';

async function visitsOf(customer) {
  const { items } = await bodyOf(customer.get('/visits'));
  return items;
}

test('check 4: a scan at the shop shows the reward, and History lists the visit', async ({
  stack,
  phone,
}) => {
  const shop = await stack.offeringShop({ name: 'Butter Lane', menuItem: { name: 'Salt bread' } });
  await phone.openAs(await stack.signedInCustomer(), { at: shop });
  await phone.pinOf(shop).click();

  await phone.press('Verify Visit');

  await expect(phone.text('Visit verified')).toBeVisible();
  await expect(phone.heading('Salt bread')).toBeVisible();
  await phone.press('Close');
  await phone.press('Back');
  await phone.openTab('History');
  await expect(phone.part('visit-card')).toContainText([/Butter Lane.*Salt bread.*Verified/]);
});

test('check 5: a second visit after 2 hours is refused, with about 4:00 to wait', async ({
  stack,
  phone,
  page,
  allowInConsole,
}) => {
  allowInConsole('status of 409');
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await stack.age.visit(await customer.redeemedVisit(shop), 2 * HOUR_MS);
  await phone.openAs(customer, { at: shop });
  await phone.pinOf(shop).click();

  await phone.press('Verify Visit');

  await expect(phone.text('You were here recently')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(04:00|03:5[7-9])$/);
  expect(await visitsOf(customer)).toHaveLength(1);
});

test('check 6: a scan from 500 m away is too far, and makes no visit', async ({
  stack,
  phone,
  allowInConsole,
}) => {
  allowInConsole('status of 422');
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await phone.openAs(customer, { at: shop });
  await phone.pinOf(shop).click();
  await phone.set('Distance', '500 m away');

  await phone.press('Verify Visit');

  await expect(phone.text('Too far away')).toBeVisible();
  expect(await visitsOf(customer)).toEqual([]);
});

test("check 7: another shop's code is refused as the wrong one", async ({
  stack,
  phone,
  allowInConsole,
}) => {
  allowInConsole('status of 422');
  const shop = await stack.offeringShop();
  const otherShop = await stack.offeringShop();
  await phone.openAs(await stack.signedInCustomer(), { at: shop });
  await phone.set('QR code in view', otherShop.id);
  await phone.pinOf(shop).click();

  await phone.press('Verify Visit');

  await expect(phone.text('Wrong shop code')).toBeVisible();
});

test('check 11: in airplane mode Verify Visit says so, and no visit is recorded', async ({
  stack,
  phone,
  context,
  allowInConsole,
}) => {
  allowInConsole('ERR_INTERNET_DISCONNECTED');
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await phone.openAs(customer, { at: shop });
  await phone.pinOf(shop).click();
  await expect(phone.button('Verify Visit')).toBeVisible();
  await context.setOffline(true);

  await phone.press('Verify Visit');

  await expect(phone.text("You're offline.")).toBeVisible();
  await phone.press('Close');
  await context.setOffline(false);
  await phone.press('Back');
  await phone.openTab('History');
  await expect(phone.text('Your verified visits will appear here.')).toBeVisible();
  expect(await visitsOf(customer)).toEqual([]);
});

test('Mark received puts a receipt in place of the staff code', async ({ stack, phone }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await customer.visit(shop);
  await phone.openAs(customer, { at: shop });
  await phone.openTab('History');
  await phone.press('Show reward');

  await phone.press('Mark received');

  await expect(phone.text('Redeemed')).toBeVisible();
  await expect(phone.part('staff-code')).toBeHidden();
  expect(await visitsOf(customer)).toMatchObject([{ status: 'redeemed' }]);
});

test('Reward turns to redeemed when the staff hand the item over', async ({ stack, phone }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  const visit = await customer.visit(shop);
  await phone.openAs(customer, { at: shop });
  await phone.openTab('History');
  await phone.press('Show reward');
  await expect(phone.part('staff-code')).toBeVisible();

  const handOver = () => bodyOf(shop.owner.patch(`${shop.path}/visits/${visit.id}/redeem`));

  await phone.expectWithinASecond(handOver, phone.text('Redeemed'));
});
