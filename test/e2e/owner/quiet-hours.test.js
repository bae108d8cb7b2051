import { hoursFromNow, inSeoul } from './support/seoul.js';
import { setQuietHours, withoutMenu } from './support/shops.js';
import { expect, test } from './support/test.js';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

async function addHours(center, days, fields) {
  await center.button('Add hours').click();
  await center.choose(...days);
  await center.fill(fields);
  await center.button('Save').click();
}

async function savedSlots(center, shop) {
  await expect(center.announced('Quiet hours saved.')).toBeVisible();
  return (await shop.read('/schedule')).slots;
}

test('hours are added for several days at once', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/quiet-hours');

  await addHours(center, ['Mon', 'Sun'], {
    From: '14:30',
    Until: '16:00',
    'At most (optional)': '5',
  });

  const hours = { start: '14:30', end: '16:00', menuItemId: shop.menuItem.id, quantity: 5 };
  expect(await savedSlots(center, shop)).toEqual([
    { weekday: 0, ...hours },
    { weekday: 1, ...hours },
  ]);
});

test('hours that cross midnight say that they end the next day', async ({ center, stack }) => {
  await center.openShop(await stack.approvedShop(), '/quiet-hours');

  await addHours(center, ['Fri'], { From: '23:00', Until: '01:00' });

  await expect(center.card('Fri 11:00 PM – 1:00 AM next day')).toBeVisible();
});

test('hours that overlap others are refused', async ({ center, stack, allowInConsole }) => {
  allowInConsole('status of 400');
  const shop = await stack.approvedShop();
  await setQuietHours(shop, { weekday: 1, start: '15:00', end: '17:00' });
  await center.openShop(shop, '/quiet-hours');

  await addHours(center, ['Mon'], { From: '16:00', Until: '18:00' });

  await expect(center.announced('These times overlap other quiet hours of yours.')).toBeVisible();
});

test('editing some hours leaves the others alone', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await setQuietHours(shop, { weekday: 1 }, { weekday: 2 }, { weekday: 6, start: '10:00' });
  await center.openShop(shop, '/quiet-hours');

  await center.button(/^Edit Mon, Tue/).click();
  await center.choose('Tue');
  await center.fill({ Until: '18:00' });
  await center.button('Save').click();

  expect(await savedSlots(center, shop)).toMatchObject([
    { weekday: 1, start: '15:00', end: '18:00' },
    { weekday: 6, start: '10:00', end: '17:00' },
  ]);
});

test('removing some hours leaves the others alone', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await setQuietHours(shop, { weekday: 1 }, { weekday: 2 }, { weekday: 6, start: '10:00' });
  await center.openShop(shop, '/quiet-hours');

  await center.button(/^Remove Mon, Tue/).click();
  await center.confirm('Remove');

  expect(await savedSlots(center, shop)).toMatchObject([{ weekday: 6 }]);
});

test('a save keeps the hours that another device added meanwhile', async ({
  center,
  page,
  stack,
}) => {
  // Connecting would refresh the page, and this one must be out of date.
  await center.cutSocket();
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/quiet-hours');
  await expect(page.getByText('No quiet hours yet')).toBeVisible();
  await setQuietHours(shop, { weekday: 6 });

  await addHours(center, ['Mon'], {});

  expect(await savedSlots(center, shop)).toMatchObject([{ weekday: 1 }, { weekday: 6 }]);
});

test('a draft whose item has left the menu saves the item it shows', async ({
  center,
  page,
  stack,
}) => {
  const shop = await stack.approvedShop();
  const cookie = await shop.addMenuItem({ name: 'Cookie' });
  await center.openShop(shop, '/quiet-hours');
  await center.button('Add hours').click();
  await center.field('Free item').selectOption(cookie.id);
  await shop.owner.delete(`${shop.path}/menu/${cookie.id}`);
  await page.reload();

  await addHours(center, ['Mon'], {});

  expect(await savedSlots(center, shop)).toMatchObject([{ menuItemId: shop.menuItem.id }]);
});

test('hours that take in this moment start an offer by themselves', async ({ center, stack }) => {
  const start = inSeoul(hoursFromNow(-1));
  const end = inSeoul(hoursFromNow(2));
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/quiet-hours');

  await addHours(center, [WEEKDAYS[start.weekday].slice(0, 3)], {
    From: start.clock,
    Until: end.clock,
  });
  await center.goTo('Today');

  await expect(center.card('On the map now')).toContainText(`Until ${end.spoken}`);
});

test('an edit of hours that are under way points to the live offer on Today', async ({
  center,
  stack,
}) => {
  const start = inSeoul(hoursFromNow(-1));
  const shop = await stack.approvedShop();
  await setQuietHours(shop, {
    weekday: start.weekday,
    start: start.clock,
    end: inSeoul(hoursFromNow(2)).clock,
  });
  await stack.jobs.run('start-quiet-hours');
  await center.openShop(shop, '/quiet-hours');

  await center.button(/^Edit /).click();
  await center.fill({ 'At most (optional)': '5' });
  await center.button('Save').click();

  await center.announced('Your change applies from next time').getByRole('link').click();
  await expect(center.button('Change')).toBeVisible();
});

test('removing hours that another device has changed says so', async ({ center, stack }) => {
  await center.cutSocket();
  const shop = await stack.approvedShop();
  await setQuietHours(shop, { weekday: 1 });
  await center.openShop(shop, '/quiet-hours');
  await center.button(/^Remove Mon/).click();
  await setQuietHours(shop, { weekday: 1, end: '18:00' });

  await center.confirm('Remove');

  await expect(center.announced('changed on another device')).toBeVisible();
  await expect(center.card('Mon 3:00 PM – 6:00 PM')).toBeVisible();
});

test('"Add hours" asks for an item when the last one is removed elsewhere', async ({
  center,
  page,
  stack,
}) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/quiet-hours');
  await center.button('Add hours').click();

  await withoutMenu(shop);

  await expect(page.getByRole('dialog').getByRole('link', { name: 'Go to menu' })).toBeVisible();
});

test('Today names the next quiet hours with their date, in Seoul time', async ({
  center,
  stack,
}) => {
  const { weekday: soon, dayOfMonth } = inSeoul(hoursFromNow(48));
  const later = inSeoul(hoursFromNow(96)).weekday;
  const shop = await stack.approvedShop();
  await setQuietHours(shop, { weekday: later }, { weekday: soon });

  await center.openShop(shop);

  await expect(center.link('Weekly quiet hours')).toContainText(
    new RegExp(`Next: ${WEEKDAYS[soon]},.+\\s${dayOfMonth}, 3:00.PM – 5:00.PM`),
  );
});

test('a shop with no menu is sent to add an item first', async ({ center, stack }) => {
  await center.openShop(await withoutMenu(await stack.approvedShop()), '/quiet-hours');

  await center.link('Go to menu').click();

  await expect(center.button('Add item')).toBeVisible();
});
