import { expect, test } from './support/test.js';

// Saves a new item and closes its form. Gives the request, which has not reached the server yet.
async function closeFormWhileSaving({ center, page, stack }) {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/menu');
  const request = new Promise((resolve) => page.route(`**${shop.path}/menu`, resolve));
  await center.button('Add item').click();
  await center.fill({ 'Item name': 'Cookie', Price: '3000' });
  await center.button('Save').click();
  await center.button('Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return request;
}

test('a save that fails after its form was closed says so', async ({
  allowInConsole,
  center,
  page,
  stack,
}) => {
  allowInConsole('ERR_CONNECTION_RESET');
  const request = await closeFormWhileSaving({ center, page, stack });

  await request.abort('connectionreset');

  await expect(center.announced("We couldn't reach Hanip.")).toBeVisible();
});

test('a save that succeeds after its form was closed leaves the next form open', async ({
  center,
  page,
  stack,
}) => {
  const request = await closeFormWhileSaving({ center, page, stack });
  await center.button('Edit Americano').click();

  await request.continue();

  await expect(center.announced('Item saved.')).toBeVisible();
  await expect(center.field('Item name')).toHaveValue('Americano');
});
