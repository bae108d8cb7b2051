import { SECOND_MS } from '@hanip/rules';
import { bodyOf } from '../../../server/test/support/client.js';
import { expect, test } from './support/test.js';

function bookmarksOf(customer) {
  return bodyOf(customer.get('/bookmarks'));
}

async function swipeBookmarkAway(phone) {
  const { x, y, width, height } = await phone.part('bookmark-row').boundingBox();
  await phone.drag({ x: x + width - 20, y: y + height / 2 }, -200);
}

test('check 10: an offer started in the owner center alerts a follower, and a tap opens the shop', async ({
  stack,
  phone,
  context,
}) => {
  const shop = await stack.approvedShop({ name: 'Noodle Alley', menuItem: { name: 'Guksu' } });
  const customer = await stack.signedInCustomer();
  await customer.bookmark(shop);
  await phone.openAs(customer, { at: shop });
  const pushTokens = () =>
    stack.database.query('SELECT FROM push_tokens WHERE user_id = $1', [customer.id]);
  await expect.poll(pushTokens).toHaveLength(1);

  const ownerCenter = await context.newPage();
  await ownerCenter.goto(`${stack.server.url}/owner-center/`);
  await ownerCenter.getByLabel('Email address').fill(shop.owner.email);
  await ownerCenter.getByLabel('Password', { exact: true }).fill(shop.owner.password);
  await ownerCenter.getByRole('button', { name: 'Sign in' }).click();
  await ownerCenter.getByRole('button', { name: 'Start free service' }).click();
  await phone.tapAlert('Noodle Alley is offering Guksu now');

  await expect(phone.heading('Noodle Alley')).toBeVisible();
  await expect(phone.button('Verify Visit')).toBeEnabled();
});

test('a swipe removes a bookmark', async ({ stack, phone }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await customer.bookmark(shop);
  await phone.openAs(customer, { at: shop });
  await phone.openTab('Bookmarks');

  await swipeBookmarkAway(phone);

  await expect(phone.text('Bookmark shops to hear when they start service.')).toBeVisible();
  await expect.poll(() => bookmarksOf(customer)).toEqual([]);
});

test('Undo brings back a bookmark that was swiped away', async ({ stack, phone, page }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await customer.bookmark(shop);
  await phone.openAs(customer, { at: shop });
  await phone.openTab('Bookmarks');
  await expect(phone.part('bookmark-row')).toBeVisible();
  // On a paused clock the toast slides in and then stays, however slow the computer is.
  await phone.pauseClock();
  await swipeBookmarkAway(phone);
  await page.clock.runFor(2 * SECOND_MS);
  await expect.poll(() => bookmarksOf(customer)).toEqual([]);

  await phone.press('Undo');
  await page.clock.resume();

  await expect(phone.part('bookmark-row')).toContainText(shop.name);
  await expect.poll(() => bookmarksOf(customer)).toMatchObject([{ id: shop.id }]);
});
