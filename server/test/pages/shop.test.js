import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { inSeoul, MONDAY } from '../offers/week.js';
import { clockAt } from '../support/server.js';
import { stackForThisFile } from '../support/vitest.js';
import { enterCompany, readPage } from './page.js';

const stack = stackForThisFile({ ...clockAt(inSeoul(MONDAY, '14:00')), TRUST_PROXY: '1' });
const { approvedShop, database, guest, offeringShop, pendingShop, signedInCustomer } = stack;
const endsAt = inSeoul(MONDAY, '17:00');

function pageOf(shop, headers = {}) {
  return readPage(guest.get(`/s/${shop.id}`).set({ Host: 'hanip.example.com', ...headers }));
}

async function shopWithPhoto() {
  const shop = await approvedShop();
  const photoKey = await shop.owner.uploadedPhoto();
  await shop.change({ photoKeys: [photoKey] });
  return { shop, photoKey };
}

beforeEach(() => enterCompany(database));

describe('the offer', () => {
  test('that is on shows its item, price, end and what is left', async () => {
    const shop = await offeringShop({ offer: { endsAt, quantity: 3 } });

    expect((await pageOf(shop)).words).toContain(
      'Free now 3 left Americano ₩4,500 Free · no purchase needed Until 5:00 PM',
    );
  });

  test.each([
    [1, '15:00', '17:00', 'en', /Next offer Americano .* Today, 3:00 PM to 5:00 PM/],
    [2, '08:00', '10:00', 'en', /Tomorrow, 8:00 AM to 10:00 AM/],
    [6, '23:00', '01:00', 'en', /Sat, \w+ \d+, 11:00 PM to 1:00 AM the next day/],
    [2, '11:00', '12:30', 'ko', /다음 서비스 Americano 4,500원 .* 내일 오전 11:00 ~ 오후 12:30/],
  ])('on weekday %i from %s to %s is next, in %s', async (weekday, start, end, language, words) => {
    const shop = await stack.shopWithQuietHours([{ weekday, start, end }]);

    expect((await pageOf(shop, { 'Accept-Language': language })).words).toMatch(words);
  });

  test('is gone once it has ended', async () => {
    const shop = await offeringShop({ offer: { endsAt } });

    await shop.endOffer();

    expect((await pageOf(shop)).words).toContain('No offer is planned yet');
  });
});

describe('the preview', () => {
  test("names the shop and not its offer, with the site's https addresses", async () => {
    const shop = await offeringShop({ offer: { endsAt } });

    expect((await pageOf(shop)).preview).toEqual({
      type: 'website',
      site_name: 'Hanip',
      title: 'Corner Cafe',
      description: 'Café · 12 Wausan-ro, Mapo-gu',
      url: `https://hanip.example.com/s/${shop.id}`,
      image: 'https://hanip.example.com/assets/preview.png',
    });
  });

  test("has the shop's first photo", async () => {
    const { shop, photoKey } = await shopWithPhoto();

    expect((await pageOf(shop)).preview.image).toBe(`https://hanip.example.com/media/${photoKey}`);
  });

  test('is in Korean for KakaoTalk', async () => {
    const page = await pageOf(await approvedShop(), { 'User-Agent': 'kakaotalk-scrap/1.0' });

    expect(page.preview.description).toBe('카페 · 12 Wausan-ro, Mapo-gu');
  });
});

describe('"Open in Hanip"', () => {
  async function linkOn(phone, shop) {
    const page = await pageOf(shop, { 'User-Agent': `Mozilla/5.0 (${phone}) KAKAOTALK` });
    return page.links['Open in Hanip'];
  }

  test("is on the app's scheme on an iPhone", async () => {
    const shop = await approvedShop();

    expect(await linkOn('iPhone', shop)).toBe(`hanip://s/${shop.id}`);
  });

  test('is an intent on Android', async () => {
    const shop = await approvedShop();

    expect(await linkOn('Android 15', shop)).toBe(`intent://s/${shop.id}#Intent;scheme=hanip;end`);
  });

  test('falls back to Google Play once the app is there', async () => {
    await enterCompany(database, {
      android_package: 'app.hanip',
      play_store_url: 'https://play.example.com/',
    });

    expect(await linkOn('Android 15', await approvedShop())).toContain(
      ';package=app.hanip;S.browser_fallback_url=https%3A%2F%2Fplay.example.com%2F;end',
    );
  });
});

test.each([
  ['a shop that was never approved', () => pendingShop()],
  ['an unknown id', () => ({ id: randomUUID() })],
  ['a link that was cut short', () => ({ id: '3d111e79' })],
])('%s gives a 404 page', async (_, findShop) => {
  expect(await pageOf(await findShop())).toMatchObject({
    status: 404,
    headers: { 'content-type': 'text/html; charset=utf-8' },
    words: expect.stringContaining("We can't find that shop"),
  });
});

describe.each(['suspended', 'pending'])('a shop that is %s now', (status) => {
  test("says that it isn't on Hanip", async () => {
    const shop = await approvedShop();

    await stack.setStatus(shop, status);

    expect((await pageOf(shop)).words).toContain("This shop isn't on Hanip now");
  });

  test('shows no photo', async () => {
    const { shop, photoKey } = await shopWithPhoto();

    await stack.setStatus(shop, status);

    expect((await pageOf(shop)).html).not.toContain(photoKey);
  });
});

describe('a reviewed shop', () => {
  async function reviewedShop() {
    const owner = await stack.signedInOwner({ displayName: 'Private owner' });
    const shop = await offeringShop({ owner, offer: { endsAt } });
    const author = await signedInCustomer({ displayName: 'Private author' });
    return { shop, author, review: await author.visitAndReview(shop, { stars: 4 }) };
  }

  test('shows its rating', async () => {
    const { shop } = await reviewedShop();

    expect((await pageOf(shop)).words).toContain('4.0 (1 review)');
  });

  test('shows nothing personal of the author or the owner', async () => {
    const { shop, author, review } = await reviewedShop();
    const personal = [author, shop.owner].flatMap(({ id, email, displayName }) => [
      id,
      email,
      displayName,
    ]);

    const { html } = await pageOf(shop);

    expect([...personal, review.text].filter((text) => html.includes(text))).toEqual([]);
  });
});

test("the shop's text stays text", async () => {
  const name = '"><script>{{origin}}</script>';
  const shop = await offeringShop({
    name,
    addressText: name,
    menuItem: { name },
    offer: { endsAt },
  });

  const { html } = await pageOf(shop);

  expect(html).toContain('<h1>&quot;&gt;&lt;script&gt;{{origin}}&lt;/script&gt;</h1>');
  expect(html).not.toContain('<script');
});

test('the page may run no script, and load only from its own server', async () => {
  const { headers } = await pageOf(await approvedShop());

  expect(headers['content-security-policy'].split(';')).toEqual([
    "default-src 'none'",
    "style-src 'self'",
    "img-src 'self'",
    "font-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
});
