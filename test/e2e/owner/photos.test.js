import { MAX_PHOTO_BYTES } from '@hanip/rules';
import sharp from 'sharp';
import { jpeg, plainImage } from '../../../server/test/support/photos.js';
import { expect, test } from './support/test.js';

function asFile(buffer) {
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

// Held upright: the sensor's 4032×3024, with a note to turn it. Noise keeps the file large.
function portraitFromCamera() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 4032, height: 3024, channels: 3, noise } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 98 })
    .toBuffer();
}

async function savedPhotos(center, shop) {
  await center.button('Save').click();
  await expect(center.announced('Shop details saved.')).toBeVisible();

  const { photoUrls } = await shop.read();
  const replies = await Promise.all(photoUrls.map((url) => shop.owner.get(url)));
  return Promise.all(replies.map((reply) => sharp(reply.body).metadata()));
}

test("a camera's photo over the server's limit is shrunk first, and stays upright", async ({
  center,
  stack,
}) => {
  const photo = await portraitFromCamera();
  expect(photo.length).toBeGreaterThan(MAX_PHOTO_BYTES);
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/details');

  await center.addPhotos(asFile(photo));

  expect(await savedPhotos(center, shop)).toMatchObject([{ width: 1200, height: 1600 }]);
});

test('a photo in a format that the server refuses is converted first', async ({
  center,
  stack,
}) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/details');

  await center.addPhotos(asFile(await plainImage({ width: 80 }).webp().toBuffer()));

  expect(await savedPhotos(center, shop)).toMatchObject([{ format: 'jpeg', width: 80 }]);
});

test('photos chosen together keep their order', async ({ center, stack }) => {
  const sizes = [{ width: 300 }, { width: 100 }, { width: 200 }];
  const photos = await Promise.all(sizes.map(jpeg));
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/details');

  await center.addPhotos(...photos.map(asFile));

  expect(await savedPhotos(center, shop)).toMatchObject(sizes);
});

test("a shop's only photo can be removed", async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await shop.change({ photoKeys: [await shop.owner.uploadedPhoto()] });
  await center.openShop(shop, '/details');

  await center.button('Remove photo 1').click();

  expect(await savedPhotos(center, shop)).toEqual([]);
});

test('eleven photos are refused with the limit', async ({ center, stack }) => {
  await center.openShop(await stack.approvedShop(), '/details');

  await center.addPhotos(...Array(11).fill(asFile(await jpeg())));

  await expect(center.announced('There is room for 10 photos in all.')).toBeVisible();
});

test('a file that is no photo is refused by name', async ({ center, stack }) => {
  await center.openShop(await stack.approvedShop(), '/details');

  await center.addPhotos(asFile(Buffer.from('Opening hours: 9 to 6')));

  await expect(
    center.announced("IMG_0001.jpg: We couldn't read that file as a photo."),
  ).toBeVisible();
});

test('a menu item shows the photo it was given', async ({ center, stack }) => {
  await center.openShop(await stack.approvedShop(), '/menu');
  await center.button('Edit Americano').click();

  await center.addPhotos(asFile(await jpeg({ width: 120 })));
  await center.button('Save').click();

  await expect(center.card('Americano').locator('img')).toHaveJSProperty('naturalWidth', 120);
});

test('a bad file in a batch drops no other', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  const bad = asFile(Buffer.from('Opening hours'));
  await center.openShop(shop, '/details');

  await center.addPhotos(
    asFile(await jpeg({ width: 100 })),
    bad,
    asFile(await jpeg({ width: 200 })),
  );

  expect(await savedPhotos(center, shop)).toMatchObject([{ width: 100 }, { width: 200 }]);
});

test('closing a form mid-upload names the photo left out', async ({ center, page, stack }) => {
  await page.route('**/media', () => {});
  await center.openShop(await stack.approvedShop(), '/menu');
  await center.button('Edit Americano').click();
  await center.addPhotos(asFile(await jpeg()));
  await expect(center.button('Uploading')).toBeVisible();

  await center.button('Close').click();

  await expect(center.announced('Please add again: IMG_0001.jpg')).toBeVisible();
});

test('a photo moved to the front becomes the cover', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  const [first, second] = [await shop.owner.uploadedPhoto(), await shop.owner.uploadedPhoto()];
  await shop.change({ photoKeys: [first, second] });
  await center.openShop(shop, '/details');

  await center.button('Move Photo 2 earlier').click();
  await savedPhotos(center, shop);

  expect((await shop.read()).photoKeys).toEqual([second, first]);
});
