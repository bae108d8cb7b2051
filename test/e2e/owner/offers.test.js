import { HOUR_MS, MINUTE_MS, timeAfter } from '@hanip/rules';
import { hoursFromNow, inSeoul } from './support/seoul.js';
import { withoutMenu } from './support/shops.js';
import { expect, test } from './support/test.js';

async function startedOffer(center, shop) {
  await expect(center.card('On the map now')).toBeVisible();
  const { session } = await shop.read();
  const minutes = Math.round((new Date(session.endsAt) - new Date(session.startedAt)) / MINUTE_MS);
  return { ...session, minutes };
}

test("starting an offer puts the shop on a customer's map", async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  const customer = await stack.signedInCustomer();
  await center.openShop(shop);

  await center.button('Start free service').click();

  await expect(center.announced('Offer started.')).toBeVisible();
  expect(await customer.pinsAround(shop)).toMatchObject([
    { id: shop.id, serviceItemName: 'Americano' },
  ]);
});

test('an offer has the chosen item, length and quantity', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await shop.addMenuItem({ name: 'Cookie', priceKrw: 3000 });
  await center.openShop(shop);

  await center.field('Free item').selectOption('Cookie · ₩3,000');
  await center.choose('2 h');
  await center.fill({ 'At most (optional)': '10' });
  await center.button('Start free service').click();

  expect(await startedOffer(center, shop)).toMatchObject({
    serviceItemName: 'Cookie',
    minutes: 120,
    quantity: 10,
  });
});

test('an end time is typed and shown in Seoul time', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  const end = inSeoul(hoursFromNow(3));
  await center.openShop(shop);

  await center.choose('Until…');
  await center.fill({ 'End time': end.clock });
  await center.button('Start free service').click();

  const { endsAt } = await startedOffer(center, shop);
  expect(inSeoul(endsAt)).toEqual(end);
  await expect(center.card('On the map now')).toContainText(`Until ${end.spoken}`);
});

test('one tap repeats the last offer, at its planned length', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  const cookie = await shop.addMenuItem({ name: 'Cookie' });
  await shop.startOffer({ menuItemId: cookie.id, endsAt: hoursFromNow(1.5), quantity: 7 });
  await shop.endOffer();
  await center.openShop(shop);

  await center.button('Repeat').click();

  expect(await startedOffer(center, shop)).toMatchObject({
    serviceItemName: 'Cookie',
    minutes: 90,
    quantity: 7,
  });
});

test('an offer whose item has left the menu is not there to repeat', async ({ center, stack }) => {
  const shop = await stack.offeringShop();
  await shop.endOffer();
  await withoutMenu(shop);
  await shop.addMenuItem({ name: 'Cookie' });

  await center.openShop(shop);

  await expect(center.button('Start free service')).toBeVisible();
  await expect(center.button('Repeat')).toBeHidden();
});

test('"+30 min" moves the end by half an hour', async ({ center, stack }) => {
  const shop = await stack.offeringShop();
  const later = timeAfter(shop.offer.endsAt, 30 * MINUTE_MS);
  await center.openShop(shop);

  await center.button('+30 min').click();

  await expect(center.card('On the map now')).toContainText(`Until ${inSeoul(later).spoken}`);
});

test('extending past 12 hours is refused with the limit', async ({
  center,
  stack,
  allowInConsole,
}) => {
  allowInConsole('status of 400');
  await center.openShop(await stack.offeringShop({ offer: { endsAt: hoursFromNow(11.9) } }));

  await center.button('+30 min').click();

  await expect(center.announced('An offer can last 12 hours at most.')).toBeVisible();
});

test('"Change" sets a new end and quantity', async ({ center, stack }) => {
  const end = inSeoul(hoursFromNow(0.5));
  await center.openShop(await stack.offeringShop());

  await center.button('Change').click();
  await center.fill({ 'End time': end.clock, 'At most (optional)': '5' });
  await center.button('Save').click();

  await expect(center.card('On the map now')).toContainText(`Until ${end.spoken} · 5 of 5 left`);
});

test('changing the quantity keeps an end that another device set meanwhile', async ({
  center,
  stack,
}) => {
  const shop = await stack.offeringShop();
  const endsAt = hoursFromNow(3);
  await center.openShop(shop);
  await center.button('Change').click();
  await shop.owner.patch(`${shop.path}/session`, { endsAt }).expect(200);

  await center.fill({ 'At most (optional)': '5' });
  await center.button('Save').click();

  await expect(center.card('On the map now')).toContainText(`${inSeoul(endsAt).spoken} · 5 of 5`);
});

test('Today says when the offer has sold out', async ({ center, stack }) => {
  const shop = await stack.offeringShop({ offer: { quantity: 2 } });
  await center.openShop(shop);

  for (const customer of await stack.signedInCustomers(2)) await customer.visit(shop);

  await expect(center.announced('Sold out')).toContainText('All 2 were taken');
});

test('"End now" takes the shop off the map', async ({ center, stack }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await center.openShop(shop);

  await center.button('End now').click();

  await expect(center.heading('Quiet right now?')).toBeVisible();
  expect(await customer.pinsAround(shop)).toEqual([]);
});

test('an offer leaves the screen by itself at its end', async ({ center, page, stack }) => {
  await center.openShop(await stack.offeringShop());
  await expect(center.card('On the map now')).toBeVisible();
  // A reply would set the page's clock back to the server's.
  await page.route('**/owner/**', () => {});

  await page.clock.setSystemTime(Date.now() + HOUR_MS);

  await expect(center.heading('Quiet right now?')).toBeVisible();
});

test('the form says how many people bookmarked the shop', async ({ center, page, stack }) => {
  const shop = await stack.approvedShop();
  for (const customer of await stack.signedInCustomers(2)) await customer.bookmark(shop);

  await center.openShop(shop);

  await expect(page.getByText('2 people bookmarked your shop.')).toBeVisible();
});
