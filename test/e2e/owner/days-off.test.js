import { dateInSeoul } from '@hanip/rules';
import { hoursFromNow, inSeoul, letMidnightPass } from './support/seoul.js';
import { setQuietHours } from './support/shops.js';
import { expect, test } from './support/test.js';

test.beforeEach(letMidnightPass);

test("the calendar adds Seoul's today, and keeps a day that another device added meanwhile", async ({
  center,
  page,
  stack,
}) => {
  const shop = await stack.approvedShop();
  const [today, later] = [new Date(), hoursFromNow(72)].map(dateInSeoul);
  await center.openShop(shop, '/quiet-hours');
  await center.button('Choose days off').click();
  await shop.owner.put(`${shop.path}/days-off`, { dates: [later] }).expect(200);

  await page.locator('[aria-current=date]').click();
  await center.button('Save').click();

  await expect.poll(() => shop.read('/days-off')).toEqual({ dates: [today, later] });
});

test('picks outlive closing the calendar, and undo no day that was added since', async ({
  center,
  page,
  stack,
}) => {
  const shop = await stack.approvedShop();
  const [today, later] = [new Date(), hoursFromNow(72)].map(dateInSeoul);
  await center.openShop(shop, '/quiet-hours');
  await center.button('Choose days off').click();
  await page.locator('[aria-current=date]').click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await shop.owner.put(`${shop.path}/days-off`, { dates: [later] }).expect(200);
  await page.reload();

  await center.button('Choose days off').click();
  await expect(page.getByText('We kept your draft.')).toBeVisible();
  await center.button('Save').click();

  await expect.poll(() => shop.read('/days-off')).toEqual({ dates: [today, later] });
});

test('"Skip today" takes the day off, and "Undo" gives it back', async ({
  center,
  page,
  stack,
}) => {
  const shop = await stack.approvedShop();
  await setQuietHours(shop, { weekday: inSeoul(hoursFromNow(72)).weekday });
  // Whatever the hour of the test, the page is told of a run that is still to start today.
  const { next, ...fields } = await shop.read();
  const json = { ...fields, next: { ...next, startsAt: new Date() } };
  await page.route(`**${shop.path}`, (route) => route.fulfill({ json }));
  await center.openShop(shop);

  await center.button('Skip today').click();
  await expect.poll(() => shop.read('/days-off')).toEqual({ dates: [dateInSeoul(new Date())] });
  await center.button('Undo').click();

  await expect.poll(() => shop.read('/days-off')).toEqual({ dates: [] });
});
