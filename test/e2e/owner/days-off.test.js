import { dateInSeoul } from '@hanip/rules';
import { hoursFromNow, inSeoul, letMidnightPass } from './support/seoul.js';
import { setQuietHours } from './support/shops.js';
import { expect, test } from './support/test.js';

test.beforeEach(letMidnightPass);

const today = () => dateInSeoul(new Date());

async function pickToday({ center, page, stack }) {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/quiet-hours');
  await center.button('Choose days off').click();
  await page.locator('[aria-current=date]').click();
  return shop;
}

function takeOff(shop, date) {
  return shop.owner.put(`${shop.path}/days-off`, { dates: [date] }).expect(200);
}

async function shopWithQuietHours(stack) {
  const shop = await stack.approvedShop();
  await setQuietHours(shop, { weekday: inSeoul(hoursFromNow(72)).weekday });
  return shop;
}

test("the calendar's today is Seoul's", async ({ center, page, stack }) => {
  const shop = await pickToday({ center, page, stack });

  await center.button('Save').click();

  await expect.poll(() => shop.read('/days-off')).toEqual({ dates: [today()] });
});

test('a save keeps a day that another device added meanwhile', async ({ center, page, stack }) => {
  const later = dateInSeoul(hoursFromNow(72));
  const shop = await pickToday({ center, page, stack });
  await takeOff(shop, later);

  await center.button('Save').click();

  await expect.poll(() => shop.read('/days-off')).toEqual({ dates: [today(), later] });
});

test('a kept draft adds its picks to the days added since', async ({ center, page, stack }) => {
  const later = dateInSeoul(hoursFromNow(72));
  const shop = await pickToday({ center, page, stack });
  await center.button('Close').click();
  await takeOff(shop, later);
  await page.reload();

  await center.button('Choose days off').click();
  await center.button('Save').click();

  await expect.poll(() => shop.read('/days-off')).toEqual({ dates: [today(), later] });
});

test('"Skip today" takes the day off', async ({ center, page, stack }) => {
  const shop = await shopWithQuietHours(stack);
  // Whatever the hour of the test, the page is told of a run that is still to start today.
  const { next, ...fields } = await shop.read();
  const json = { ...fields, next: { ...next, startsAt: new Date() } };
  await page.route(`**${shop.path}`, (route) => route.fulfill({ json }));
  await center.openShop(shop);

  await center.button('Skip today').click();

  await expect.poll(() => shop.read('/days-off')).toEqual({ dates: [today()] });
});

test('"Undo" gives a skipped day back', async ({ center, stack }) => {
  const shop = await shopWithQuietHours(stack);
  await takeOff(shop, today());
  await center.openShop(shop);

  await center.button('Undo').click();

  await expect.poll(() => shop.read('/days-off')).toEqual({ dates: [] });
});
