import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { pendingShop } = stackForThisFile();

test('items are listed in the order they were added, also after a change', async () => {
  const shop = await pendingShop({ menuItem: { name: 'Scone' } });
  await shop.addMenuItem({ name: 'Americano' });
  await shop.addMenuItem({ name: 'Latte' });

  await shop.owner.patch(shop.menuItemPath, { priceKrw: 4000 }).expect(200);

  const { menu } = await shop.read();
  expect(menu.map((item) => item.name)).toEqual(['Scone', 'Americano', 'Latte']);
});

test('a price may be sent as it was typed', async () => {
  const shop = await pendingShop();

  expect(await shop.addMenuItem({ priceKrw: '₩5,200' })).toMatchObject({ priceKrw: 5200 });
});

test('a change of price keeps the name and the photo', async () => {
  const shop = await pendingShop({ menuItem: { name: 'Scone' } });
  const photoKey = await shop.owner.uploadedPhoto();
  await shop.owner.patch(shop.menuItemPath, { photoKey });

  const reply = await shop.owner.patch(shop.menuItemPath, { priceKrw: 3900 });

  const photoUrl = expect.stringContaining(`/media/${photoKey}`);
  expect(reply.body).toMatchObject({ name: 'Scone', priceKrw: 3900, photoUrl });
});

test('a removed item leaves the menu', async () => {
  const shop = await pendingShop();

  await shop.owner.delete(shop.menuItemPath).expect(204);

  expect(await shop.read()).toMatchObject({ menu: [] });
});
