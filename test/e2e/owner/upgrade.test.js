// Today's owner center opens on what version 1.0 left in a browser, and on 1.0's database.
import { readFile } from 'node:fs/promises';
import { released, startOnReleasedData } from '../../../server/test/support/released.js';
import { createStack } from '../../../server/test/support/stack.js';
import { OwnerCenter } from './support/owner-center.js';
import { expect, test } from './support/test.js';

const STORED = new URL('../../fixtures/1.0/owner-center.json', import.meta.url);
const { bakery, cafe, pending } = released.shops;

// The tests share one server, and save nothing to it.
test.describe.configure({ mode: 'default' });
const stack = createStack();
test.beforeAll(() => startOnReleasedData(stack));
test.afterAll(() => stack.stop());

test.use({
  center: async ({ context, page }, provide) => {
    const origin = stack.server.url;
    const stored = JSON.parse(await readFile(STORED, 'utf8'));
    const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
    await context.setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
    await provide(new OwnerCenter(page, origin));
  },
});

test('the owner is still signed in, at the shop last opened', async ({ center, page }) => {
  await center.open();

  await expect(page).toHaveURL(new RegExp(bakery.id));
  await expect(page.getByRole('banner')).toContainText('Butter Lane');
});

test('a poster that was printed still counts', async ({ center, page }) => {
  await center.open(`/shops/${pending.id}`);

  await expect(page.getByText('Print your QR poster (done)')).toBeVisible();
});

test('the draft of a registration is in its form', async ({ center }) => {
  await center.open('/register');

  await expect(center.field('Shop name')).toHaveValue('Evening Sun');
  await expect(center.field('Bakery')).toBeChecked();
});

test("the draft of a shop's details is in its form", async ({ center }) => {
  await center.open(`/shops/${cafe.id}/details`);

  await expect(center.field('Address')).toHaveValue('8 Donggyo-ro');
});

test('the draft of a menu item is in its form, with its photo', async ({ center, page }) => {
  await center.open(`/shops/${cafe.id}/menu`);

  await center.button('Add item').click();

  await expect(center.field('Item name')).toHaveValue('Strawberry cake');
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test('the draft of quiet hours is in its form', async ({ center }) => {
  await center.open(`/shops/${cafe.id}/quiet-hours`);

  await center.button('Add hours').click();

  await expect(center.field('From')).toHaveValue('14:30');
  await expect(center.field('Until')).toHaveValue('16:00');
});

test('the draft of a reply is in its form', async ({ center }) => {
  await center.open(`/shops/${cafe.id}/reviews`);

  await center.button('Continue your reply').click();

  await expect(center.field('Your reply')).toHaveValue('Sorry about the');
});
