import { expect, test } from './support/test.js';

test.use({ reducedMotion: 'no-preference' });

// The second press lands on the same spot, once the first has drawn `outcome`.
async function pressTwice(page, control, outcome) {
  await control.click();
  await outcome.waitFor();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test('a double press leaves open the dialog that it opened', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop(), '/menu');

  await pressTwice(page, center.button('Add item'), page.getByRole('dialog'));

  await center.fill({ 'Item name': 'Cookie', Price: '3000' });
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double press removes one photo, and not the one that takes its place', async ({
  center,
  page,
  stack,
}) => {
  const shop = await stack.approvedShop();
  const photoKeys = [await shop.owner.uploadedPhoto(), await shop.owner.uploadedPhoto()];
  await shop.change({ photoKeys });
  await center.openShop(shop, '/details');

  await center.button('Remove photo 1').dblclick();
  await center.button('Save').click();

  await expect(center.announced('Shop details saved.')).toBeVisible();
  expect((await shop.read()).photoKeys).toEqual([photoKeys[1]]);
});
