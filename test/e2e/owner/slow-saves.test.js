import { expect, test } from './support/test.js';

async function describeCookie({ center, stack }) {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/menu');
  await center.button('Add item').click();
  await center.fill({ 'Item name': 'Cookie', Price: '3000' });
  return shop;
}

async function closeFormWhileSaving({ center, stack }) {
  const shop = await describeCookie({ center, stack });
  return center.pressAndClose('Save', `${shop.path}/menu`);
}

test('a form takes no changes while it is being saved', async ({ center, page, stack }) => {
  const shop = await describeCookie({ center, stack });
  await page.route(`**${shop.path}/menu`, () => {});

  await center.button('Save').click();

  await expect(center.field('Price')).toBeDisabled();
});

test("a button's spinner is centred with reduced motion", async ({ center, page, stack }) => {
  const shop = await describeCookie({ center, stack });
  await page.route(`**${shop.path}/menu`, () => {});

  await center.button('Save').click();

  const spinner = await page.locator('.mantine-Button-loader').boundingBox();
  const button = await center.button('Save').boundingBox();
  expect(spinner.y + spinner.height / 2).toBeCloseTo(button.y + button.height / 2, 0);
});

for (const [place, find] of [
  ['field', (center) => center.field('Price')],
  ['button', (center) => center.button('Save')],
]) {
  test(`a failed save gives the focus back to the ${place} that sent it`, async ({
    allowInConsole,
    center,
    page,
    stack,
  }) => {
    allowInConsole('ERR_CONNECTION_RESET');
    const shop = await describeCookie({ center, stack });
    const request = new Promise((resolve) => page.route(`**${shop.path}/menu`, resolve));
    await find(center).press('Enter');
    await expect(find(center)).not.toBeFocused();

    await (await request).abort('connectionreset');

    await expect(find(center)).toBeFocused();
  });
}

test('a refused field takes the focus', async ({ allowInConsole, center, stack }) => {
  allowInConsole('status of 422');
  await center.openAs(await stack.signedInOwner());
  await center.fill({
    'Shop name': 'Moon',
    Address: '1 Jungang-ro',
    Position: '33.4996, 126.5312',
  });
  await center.choose('Bakery');

  await center.button('Register shop').click();

  await expect(center.field('Position')).toBeFocused();
});

test('a save that fails after its form was closed says so', async ({
  allowInConsole,
  center,
  stack,
}) => {
  allowInConsole('ERR_CONNECTION_RESET');
  const request = await closeFormWhileSaving({ center, stack });

  await request.abort('connectionreset');

  await expect(center.announced("We couldn't reach Hanip.")).toBeVisible();
});

test('a save that succeeds after its form was closed leaves the next form open', async ({
  center,
  stack,
}) => {
  const request = await closeFormWhileSaving({ center, stack });
  await center.button('Edit Americano').click();

  await request.continue();

  await expect(center.announced('Item saved.')).toBeVisible();
  await expect(center.field('Item name')).toHaveValue('Americano');
});

test.describe('a form that is opened again during its save', () => {
  async function reopenWhileSaving({ center, stack }) {
    const request = await closeFormWhileSaving({ center, stack });
    await center.button('Add item').click();
    await center.field('Item name').waitFor();
    return request;
  }

  test('takes no changes', async ({ center, stack }) => {
    await reopenWhileSaving({ center, stack });

    await expect(center.field('Item name')).toBeDisabled();
  });

  test('closes when the save succeeds, so that the next item is a new one', async ({
    center,
    page,
    stack,
  }) => {
    const request = await reopenWhileSaving({ center, stack });

    await request.continue();
    await center.button('Add item').click();
    await center.fill({ 'Item name': 'Scone', Price: '4000' });
    await center.button('Save').click();

    await expect(page.getByRole('article')).toContainText(['Americano', 'Cookie', 'Scone']);
  });

  test('can be sent again when the save fails', async ({ allowInConsole, center, stack }) => {
    allowInConsole('ERR_CONNECTION_RESET');
    const request = await reopenWhileSaving({ center, stack });

    await request.abort('connectionreset');
    await center.button('Save').click();

    await expect(center.card('Cookie')).toBeVisible();
  });
});
