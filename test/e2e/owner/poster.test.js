import jsQR from 'jsqr';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from './support/test.js';

const MILLIMETRES_PER_POINT = 25.4 / 72;
const A4_IN_PIXELS = { width: 794, height: 1123 };

const NAMES = {
  'a short name': 'Morning Moon',
  '60 of the widest letters': 'W'.repeat(60),
  '60 Hangul letters': '한입가득'.repeat(15),
};

async function scanPoster(page) {
  const screenshot = await page.getByRole('figure').screenshot();
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

async function printedPageSizes(page) {
  const pdf = await PDFDocument.load(await page.pdf({ preferCSSPageSize: true }));
  const toMillimetres = (points) => Math.round(points * MILLIMETRES_PER_POINT);
  return pdf.getPages().map((sheet) => [sheet.getWidth(), sheet.getHeight()].map(toMillimetres));
}

async function replaceCode(center) {
  await center.button('Replace code').click();
  await center.confirm('Replace code');
  await expect(center.announced('Code replaced.')).toBeVisible();
}

test.use({ deviceScaleFactor: 2 });

test('the code in a picture of the poster verifies a visit', async ({ center, page, stack }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await center.openShop(shop, '/poster');

  const reply = await customer.verifyAt(shop, { qrPayload: await scanPoster(page) });

  expect(reply.body).toMatchObject({ status: 'verified', serviceItemName: 'Americano' });
});

for (const [kind, name] of Object.entries(NAMES)) {
  test(`a poster with ${kind} prints on exactly one A4 page`, async ({ center, page, stack }) => {
    await center.openShop(await stack.approvedShop({ name }), '/poster');
    await expect(page.getByRole('figure')).toContainText(name);

    expect(await printedPageSizes(page)).toEqual([[210, 297]]);
  });

  test(`nothing on a poster with ${kind} falls off the page`, async ({ center, page, stack }) => {
    await page.setViewportSize(A4_IN_PIXELS);
    await page.emulateMedia({ media: 'print' });

    await center.openShop(await stack.approvedShop({ name }), '/poster');

    for (const text of [/^hanip$/, name, 'Open Hanip']) {
      await expect(page.getByRole('figure').getByText(text)).toBeInViewport({ ratio: 1 });
    }
  });
}

test('only the poster is printed', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop(), '/poster');

  await page.emulateMedia({ media: 'print' });

  await expect(page.locator('body')).toHaveText(
    'hanip Scan for a bite on the house Corner Cafe Open Hanip, choose this shop and press Verify Visit.',
    { useInnerText: true },
  );
});

test('an owner who reads English can print the poster in Korean', async ({
  center,
  page,
  stack,
}) => {
  await center.openShop(await stack.approvedShop(), '/poster');

  await center.choose('한국어');

  await expect(page.getByRole('figure')).toContainText('방문 인증을 눌러 주세요.');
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

test('the old poster is refused once the code is replaced', async ({ center, page, stack }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await center.openShop(shop, '/poster');
  const qrPayload = await scanPoster(page);

  await replaceCode(center);

  expect((await customer.verifyAt(shop, { qrPayload })).body.code).toBe('WRONG_SHOP');
});

test('the poster shows the new code once it is replaced', async ({ center, page, stack }) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/poster');

  await replaceCode(center);

  expect(await scanPoster(page)).toBe((await shop.read('/qr')).payload);
});
