import { randomUUID } from 'node:crypto';
import { findBarriers } from '../support/barriers.js';
import { expect, test } from '../support/test.js';

const BROWSERS = [
  { name: 'a small phone in English', viewport: { width: 320, height: 640 }, locale: 'en-US' },
  { name: 'a desktop in Korean', viewport: { width: 1280, height: 800 }, locale: 'ko-KR' },
];
const PATHS = ['/', '/support', '/terms', '/location-terms', '/privacy', '/owner-terms'];

const LONG_NAME = 'The Little Moonlight Coffee Roasters of Yeonnam!';
const LONG_ITEM = '제주 유기농 말차 크림을 올린 콜드브루 라테';

test.use({ baseURL: ({ stack }, provide) => provide(stack.server.url) });

for (const { name, viewport, locale } of BROWSERS) {
  test.describe(`on ${name}`, () => {
    test.use({ viewport, locale });

    for (const path of PATHS) {
      test(`${path} has no barriers`, async ({ page }) => {
        await page.goto(path);

        expect(await findBarriers(page)).toEqual([]);
      });
    }

    test("an offering shop's page has no barriers", async ({ page, stack }) => {
      const menuItem = { name: LONG_ITEM, priceKrw: 1_250_000 };
      const shop = await stack.offeringShop({ name: LONG_NAME, menuItem, offer: { quantity: 5 } });
      await shop.change({ photoKeys: [await shop.owner.uploadedPhoto()] });
      await (await stack.signedInCustomer()).visitAndReview(shop);

      await page.goto(`/s/${shop.id}`);

      expect(await findBarriers(page)).toEqual([]);
    });

    test('the page of a shop with no offer has no barriers', async ({ page, stack }) => {
      const shop = await stack.approvedShop();

      await page.goto(`/s/${shop.id}`);

      expect(await findBarriers(page)).toEqual([]);
    });

    test("an unknown shop's page has no barriers", async ({ page, allowInConsole }) => {
      allowInConsole('status of 404');

      await page.goto(`/s/${randomUUID()}`);

      expect(await findBarriers(page)).toEqual([]);
    });
  });
}

test('the pages download only their own styles, pictures and fonts', async ({ page, stack }) => {
  const shop = await stack.offeringShop();
  const paths = [...PATHS, `/s/${shop.id}`];
  const requested = new Set();
  page.on('request', (request) => requested.add(new URL(request.url()).pathname));

  for (const path of paths) await page.goto(path);

  const files = [...requested].filter((path) => !paths.includes(path));
  expect(files).toContain('/assets/site.css');
  expect(files.filter((file) => !/^\/assets\/.+\.(css|png|svg|woff2)$/.test(file))).toEqual([]);
});
