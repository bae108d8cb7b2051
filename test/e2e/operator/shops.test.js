import { randomUUID } from 'node:crypto';
import { expect, test } from './support/test.js';

test('an edit made while the operator looks is not approved unseen', async ({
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

test('a shop is found by part of its name', async ({ desk, stack }) => {
  await stack.approvedShop({ name: 'Tiny Oven' });
  await desk.openAs(await stack.signedInOperator(), '/company');

  await desk.search('oven');
  await desk.link('Tiny Oven').click();

  await expect(desk.card('Tiny Oven')).toBeVisible();
});

test('Overview leads to the shops that wait', async ({ desk, stack }) => {
  await stack.pendingShop();
  await desk.openAs(await stack.signedInOperator(), '/overview');

  await desk.link(/\d+ waiting in Shops/).click();

  await expect(desk.field('To check')).toBeChecked();
});

test('a shop shows what its owner changed', async ({ desk, stack }) => {
  const shop = await stack.pendingShop();
  await shop.change({ addressText: '27 Wausan-ro' });

  await desk.openAs(await stack.signedInOperator(), `/shops/${shop.id}`);

  await expect(desk.row('The owner changed the address')).toBeVisible();
});

test('one press approves a shop', async ({ desk, stack }) => {
  const shop = await stack.pendingShop();
  await desk.openAs(await stack.signedInOperator(), `/shops/${shop.id}`);

  await desk.button('Approve').click();

  await expect(desk.row('Approved the shop')).toBeVisible();
  expect(await shop.read()).toMatchObject({ status: 'approved' });
});

test('a shop is sent back with the reason', async ({ desk, stack }) => {
  const shop = await stack.pendingShop();
  await desk.openAs(await stack.signedInOperator(), `/shops/${shop.id}`);

  await desk.button('Send back…').click();
  await desk.fill({ Reason: 'Wrong address' });
  await desk.confirm('Send back');

  await expect
    .poll(() => shop.read())
    .toMatchObject({ status: 'sentBack', statusReason: 'Wrong address' });
});

test('an unknown shop reads as gone, not as a failure to retry', async ({
  allowInConsole,
  desk,
  stack,
}) => {
  allowInConsole('status of 404');

  await desk.openAs(await stack.signedInOperator(), `/shops/${randomUUID()}`);

  await expect(desk.announced('This is no longer available.')).toBeVisible();
  await expect(desk.button('Try again')).toBeHidden();
});
