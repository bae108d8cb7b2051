import { bodyOf } from '../../../server/test/support/client.js';
import { expect, test } from './support/test.js';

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
  const { x, y, width, height } = await phone.part('bookmark-row').boundingBox();

  await phone.drag({ x: x + width - 20, y: y + height / 2 }, -200);

  await expect(phone.text('Bookmark shops to hear when they start service.')).toBeVisible();
  await expect.poll(() => bodyOf(customer.get('/bookmarks'))).toEqual([]);
});
