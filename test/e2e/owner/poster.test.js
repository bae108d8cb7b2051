import { readFile } from 'node:fs/promises';
import jsQR from 'jsqr';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from './support/test.js';

const MILLIMETRES_PER_POINT = 25.4 / 72;
const MILLIMETRES_PER_PIXEL = 25.4 / 96;

const NAMES = {
  '60 of the widest letters': 'W'.repeat(60),
  '60 Hangul letters': '한입가득'.repeat(15),
};

const posterOn = (page) => page.getByRole('figure').getByRole('img');

async function scan(picture) {
  const { data, info } = await sharp(picture)
    .resize({ width: 800 })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

async function scanPoster(page) {
  return scan(await posterOn(page).screenshot());
}

async function savedImage(center) {
  const download = center.page.waitForEvent('download');
  await center.button('Save image').click();
  return readFile(await (await download).path());
}

async function printedImage(center) {
  const [, base64] = (await center.print()).split(',');
  return Buffer.from(base64, 'base64');
}

async function printedPageSizes(page) {
  const pdf = await PDFDocument.load(await page.pdf({ preferCSSPageSize: true }));
  const toMillimetres = (points) => Math.round(points * MILLIMETRES_PER_POINT);
  return pdf.getPages().map((sheet) => [sheet.getWidth(), sheet.getHeight()].map(toMillimetres));
}

test.use({ deviceScaleFactor: 2 });

test('the code in a picture of the poster verifies a visit', async ({ center, page, stack }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await center.openShop(shop, '/poster');

  const reply = await customer.verifyAt(shop, { qrPayload: await scanPoster(page) });

  expect(reply.body).toMatchObject({ status: 'verified', serviceItemName: 'Americano' });
});

test("the window poster's code is the shop's public link", async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/poster');

  await center.choose('For the window');

  expect(await scan(await savedImage(center))).toBe(`${stack.server.url}/s/${shop.id}`);
});

test('the poster prints on exactly one A4 page', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop(), '/poster');
  await expect(posterOn(page)).toBeVisible();

  expect(await printedPageSizes(page)).toEqual([[210, 297]]);
});

test('the poster prints at 170 by 240 mm, whatever the window', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop(), '/poster');

  await page.emulateMedia({ media: 'print' });

  const { width, height } = await posterOn(page).boundingBox();
  expect([width, height].map((side) => Math.round(side * MILLIMETRES_PER_PIXEL))).toEqual([
    170, 240,
  ]);
});

for (const [kind, name] of Object.entries(NAMES)) {
  test(`a name of ${kind} stays inside the poster's card`, async ({ center, stack }) => {
    await center.openShop(await stack.approvedShop({ name }), '/poster');

    const leftOfCard = { left: 0, top: 1100, width: 395, height: 1850 };
    const strip = await sharp(await savedImage(center))
      .extract(leftOfCard)
      .toBuffer();

    expect((await sharp(strip).stats()).entropy).toBeCloseTo(0, 6);
  });
}

test('only the poster is printed', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop(), '/poster');

  await page.emulateMedia({ media: 'print' });

  await expect(posterOn(page)).toBeVisible();
  await expect(page.locator('body')).toHaveText('', { useInnerText: true });
});

test('the saved image is A4 at 300 dots an inch', async ({ center, stack }) => {
  await center.openShop(await stack.approvedShop(), '/poster');

  const image = sharp(await savedImage(center));

  expect(await image.metadata()).toMatchObject({ format: 'png', width: 2480, height: 3508 });
});

for (const [kind, take] of Object.entries({ saved: savedImage, printed: printedImage })) {
  test(`the ${kind} poster has the code that another device just made`, async ({
    center,
    page,
    stack,
  }) => {
    const shop = await stack.approvedShop();
    await Promise.all([center.cutSocket(), center.stopPolling()]);
    await center.openShop(shop, '/poster');
    await expect(posterOn(page)).toBeVisible();

    const { body: qr } = await shop.owner.post(`${shop.path}/qr/rotate`);

    expect(await scan(await take(center))).toBe(qr.payload);
  });
}

test('an owner who reads English can print the poster in Korean', async ({
  center,
  page,
  stack,
}) => {
  await center.openShop(await stack.approvedShop(), '/poster');

  await center.choose('한국어');

  await expect(posterOn(page)).toHaveAccessibleName(/서비스 한입 받으세요/);
});

test('replacing the code first warns that the old poster stops working', async ({
  center,
  page,
  stack,
}) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/poster');

  await center.button('Replace code').click();

  await expect(page.getByRole('dialog')).toContainText('The old poster stops working at once.');
  expect((await shop.read('/qr')).payload).toBe(shop.qrPayload);
});

test('the poster shows the new code once it is replaced', async ({ center, page, stack }) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/poster');

  await center.button('Replace code').click();
  await center.confirm('Replace code');

  await expect(center.announced('Code replaced.')).toBeVisible();
  const { payload } = await shop.read('/qr');
  expect(payload).not.toBe(shop.qrPayload);
  await expect.poll(() => scanPoster(page)).toBe(payload);
});
