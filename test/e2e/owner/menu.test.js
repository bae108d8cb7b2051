import { setQuietHours } from './support/shops.js';
import { expect, test } from './support/test.js';

async function addCookie({ center, stack }, price) {
  await center.openShop(await stack.approvedShop(), '/menu');
  await center.button('Add item').click();
  await center.fill({ 'Item name': 'Cookie', Price: price });
  await center.button('Save').click();
}

// The tests in rules/ have the other ways of writing a price.
test('an item priced " 4,500 원 " costs ₩4,500', async ({ center, stack }) => {
  await addCookie({ center, stack }, ' 4,500 원 ');

  await expect(center.card('Cookie').getByText('₩4,500', { exact: true })).toBeVisible();
});

test('the price "4.500" is refused with an example', async ({ center, stack }) => {
  await addCookie({ center, stack }, '4.500');

  await expect(center.announced('Enter a price in whole won, like 4,500.')).toBeVisible();
});

test('an edited item shows its new price', async ({ center, stack }) => {
  await center.openShop(await stack.approvedShop(), '/menu');

  await center.button('Edit Americano').click();
  await center.fill({ Price: '5000' });
  await center.button('Save').click();

  await expect(center.card('Americano')).toContainText('₩5,000');
});

test('removing the last item leaves an empty menu', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop(), '/menu');

  await center.button('Remove Americano').click();
  await center.confirm('Remove');

  await expect(page.getByText('Your menu is empty')).toBeVisible();
});

test('an item that quiet hours give away stays, with the reason', async ({
  center,
  stack,
  allowInConsole,
}) => {
  allowInConsole('status of 409');
  const shop = await stack.pendingShop();
  await setQuietHours(shop, { weekday: 1 });
  await center.openShop(shop, '/menu');

  await center.button('Remove Americano').click();
  await center.confirm('Remove');

  await expect(center.announced('Your quiet hours give this item away.')).toBeVisible();
  await expect(center.card('Americano')).toBeVisible();
});

test('a name that looks like markup or a placeholder stays text', async ({
  center,
  page,
  stack,
}) => {
  const name = '<b>Tea</b> & {{maxPrice}} $t(common.save)';
  await center.openShop(await stack.approvedShop({ menuItem: { name } }), '/menu');

  await center.button(`Remove ${name}`).click();

  await expect(page.getByRole('dialog')).toContainText(`${name} will leave your menu.`);
});

test('the keyboard moves an item several places in a row', async ({ center, page, stack }) => {
  const shop = await stack.approvedShop();
  for (const name of ['Cookie', 'Scone']) await shop.addMenuItem({ name });
  await center.openShop(shop, '/menu');
  await center.button('Reorder').click();
  await expect(center.button('Close')).toBeFocused();

  await center.button('Move Americano later').press('Enter');
  await page.keyboard.press('Enter');
  await center.button('Save').click();

  await expect(page.getByRole('article')).toContainText(['Cookie', 'Scone', 'Americano']);
});

test.describe('in large text', () => {
  const TEXT_SIZE = 22;

  test.beforeEach(async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    await shop.addMenuItem({ name: 'Wedding cake', priceKrw: 1_250_000 });
    await center.openShop(shop, '/menu');
    await center.setTextSize(TEXT_SIZE);
  });

  test('a price keeps to one line', async ({ page }) => {
    const { height } = await page.getByText('₩1,250,000').boundingBox();

    expect(height).toBeLessThan(2 * TEXT_SIZE);
  });

  test('the reordering buttons leave a name its line', async ({ center, page }) => {
    await center.button('Reorder').click();

    const { height } = await page.getByRole('dialog').getByText('Wedding cake').boundingBox();
    // One line and its padding.
    expect(height).toBeLessThan(2.5 * TEXT_SIZE);
  });
});
