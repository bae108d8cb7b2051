import { DAY_MS } from '@hanip/rules';
import { expect, test } from './support/test.js';

async function typeNewName({ center, stack }) {
  const shop = await stack.approvedShop({ name: 'Morning Moon' });
  await center.openShop(shop, '/details');
  await center.fill({ 'Shop name': 'Evening Sun' });
  return shop;
}

test('a half-filled registration survives a reload', async ({ center, page, stack }) => {
  await center.openAs(await stack.signedInOwner());
  await center.fill({ 'Shop name': 'Morning Moon' });
  await center.choose('Bakery');

  await page.reload();

  await expect(center.field('Shop name')).toHaveValue('Morning Moon');
  await expect(center.field('Bakery')).toBeChecked();
});

test('a half-typed item survives its dialog being closed', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop(), '/menu');
  await center.button('Add item').click();
  await center.fill({ 'Item name': 'Strawberry ca' });

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await center.button('Add item').click();

  await expect(center.field('Item name')).toHaveValue('Strawberry ca');
});

test('a saved item leaves no draft behind', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop(), '/menu');
  await center.button('Add item').click();
  await center.fill({ 'Item name': 'Cookie', Price: '3000' });

  await center.button('Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await center.button('Add item').click();

  await expect(center.field('Item name')).toHaveValue('');
});

test('a half-typed reply survives a trip to the counter', async ({ center, stack }) => {
  const shop = await stack.offeringShop();
  await (await stack.signedInCustomer()).visitAndReview(shop);
  await center.openShop(shop, '/reviews');
  await center.button('Reply').click();
  await center.fill({ 'Your reply': 'Thank you for' });

  await center.goTo('Today');
  await center.goTo('Reviews');
  await center.button('Continue your reply').click();

  await expect(center.field('Your reply')).toHaveValue('Thank you for');
});

test('"Discard" brings the saved values back for good', async ({ center, page, stack }) => {
  await typeNewName({ center, stack });
  await page.reload();

  await center.button('Discard').click();

  await expect(center.field('Shop name')).toHaveValue('Morning Moon');
  await page.reload();
  await expect(center.field('Shop name')).toHaveValue('Morning Moon');
});

test('a draft does not undo what was changed elsewhere since', async ({ center, page, stack }) => {
  const shop = await typeNewName({ center, stack });

  await shop.change({ addressText: '8 Donggyo-ro' });
  await page.reload();

  await expect(center.field('Shop name')).toHaveValue('Evening Sun');
  await expect(center.field('Address')).toHaveValue('8 Donggyo-ro');
});

test('a draft outlives an expired sign-in', async ({ center, stack, allowInConsole }) => {
  allowInConsole('status of 401');
  const shop = await typeNewName({ center, stack });

  await stack.age.signInsOf(shop.owner, 91 * DAY_MS);
  await center.signIn(shop.owner);

  await expect(center.field('Shop name')).toHaveValue('Evening Sun');
});

test("another owner never sees an expired sign-in's draft", async ({
  center,
  page,
  stack,
  allowInConsole,
}) => {
  allowInConsole('status of 401');
  const owner = await stack.signedInOwner();
  await center.openAs(owner);
  await center.fill({ 'Shop name': 'Secret plan' });
  await stack.age.signInsOf(owner, 91 * DAY_MS);
  await page.reload();

  await center.signIn(await stack.signedInOwner());

  await expect(center.field('Shop name')).toHaveValue('');
});

test('signing out asks before it deletes a draft', async ({ center, page, stack }) => {
  await typeNewName({ center, stack });

  await center.signOut();
  await center.confirm('Sign out');

  await expect(center.heading('Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Evening Sun');
});
