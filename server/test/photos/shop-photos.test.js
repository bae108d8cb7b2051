import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { pendingShop, photosOnDisk, signedInOwner } = stackForThisFile();

const attachToShop = (shop, key) => shop.owner.patch(shop.path, { photoKeys: [key] });
const attachToItem = (shop, photoKey) => shop.owner.patch(shop.menuItemPath, { photoKey });

const HOLDERS = [
  ['a shop', attachToShop],
  ['a menu item', attachToItem],
];

test('a shop may register with its photos', async () => {
  const owner = await signedInOwner();
  const photoKeys = [await owner.uploadedPhoto(), await owner.uploadedPhoto()];

  const shop = await pendingShop({ owner, photoKeys });

  expect(await shop.read()).toMatchObject({ photoKeys });
});

test.each(HOLDERS)("another owner's photo can't be attached to %s", async (_, attach) => {
  const otherOwner = await signedInOwner();

  const reply = await attach(await pendingShop(), await otherOwner.uploadedPhoto());

  expect(reply).toBeRefused(400, 'INVALID');
});

test("a shop's photo can't also be a menu item's", async () => {
  const shop = await pendingShop();
  const key = await shop.owner.uploadedPhoto();

  await attachToShop(shop, key);

  expect(await attachToItem(shop, key)).toBeRefused(400, 'INVALID');
});

test.each(HOLDERS)('the replaced photo of %s leaves the disk', async (_, attach) => {
  const shop = await pendingShop();
  const [replaced, added] = [await shop.owner.uploadedPhoto(), await shop.owner.uploadedPhoto()];
  await attach(shop, replaced);

  await attach(shop, added);

  expect(await photosOnDisk([replaced, added])).toEqual([added]);
});

test.each([
  ['is taken off it', (shop) => attachToItem(shop, null)],
  ['goes with the item', (shop) => shop.owner.delete(shop.menuItemPath)],
])("a menu item's photo leaves the disk when it %s", async (_, remove) => {
  const shop = await pendingShop();
  const key = await shop.owner.uploadedPhoto();
  await attachToItem(shop, key);

  await remove(shop);

  expect(await photosOnDisk([key])).toEqual([]);
});
