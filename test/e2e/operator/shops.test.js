import { randomUUID } from 'node:crypto';
import { expect, test } from './support/test.js';

test('an edit made while the operator looks is shown, and not approved', async ({
  allowInConsole,
  desk,
  page,
  stack,
}) => {
  allowInConsole('status of 409');
  const shop = await stack.pendingShop({ name: 'Green Gate' });
  await desk.openAs(await stack.signedInOperator(), `/shops/${shop.id}`);
  await expect(desk.heading('Green Gate')).toBeVisible();
  await shop.change({ name: 'Green Door' });
  const backFromTheMap = page.waitForResponse('**/operator/activity?*');
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await backFromTheMap;

  await desk.button('Approve').click();

  await expect(desk.announced('changed while you were looking')).toBeVisible();
  await expect(desk.heading('Green Door')).toBeVisible();
  expect(await shop.read()).toMatchObject({ status: 'pending' });
});

test('a shop is found from the top bar, and its name stays text', async ({ desk, stack }) => {
  const name = '<img src=x onerror=alert(1)> $t(shops.title) {{name}}';
  await stack.approvedShop({ name });
  await desk.openAs(await stack.signedInOperator(), '/overview');

  await desk.search('onerror');
  await desk.link(name).click();
  await desk.button('Suspend…').click();

  await expect(desk.heading(`Suspend ${name}?`)).toBeVisible();
});

test('a link to an unknown shop says so, and offers no retry', async ({
  allowInConsole,
  desk,
  stack,
}) => {
  allowInConsole('status of 404');

  await desk.openAs(await stack.signedInOperator(), `/shops/${randomUUID()}`);

  await expect(desk.announced('This is no longer available.')).toBeVisible();
  await expect(desk.button('Try again')).toBeHidden();
});
