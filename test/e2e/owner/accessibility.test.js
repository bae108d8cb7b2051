import en from '../../../web/owner-center/locales/en.json' with { type: 'json' };
import ko from '../../../web/owner-center/locales/ko.json' with { type: 'json' };
import sharedEn from '../../../web/shared/locales/en.json' with { type: 'json' };
import sharedKo from '../../../web/shared/locales/ko.json' with { type: 'json' };
import { findBarriersToTouch } from '../support/barriers.js';
import { SCREENS } from './support/screens.js';
import { expect, test } from './support/test.js';

const SMALL_PHONE = { width: 320, height: 640 };
const DESKTOP = { width: 1280, height: 800 };

function mergeTexts(shared, own) {
  const texts = { ...shared };
  for (const group of Object.keys(own)) texts[group] = { ...shared[group], ...own[group] };
  return texts;
}

const ENGLISH = mergeTexts(sharedEn, en);
const KOREAN = mergeTexts(sharedKo, ko);

const BROWSERS = [
  { name: 'a small phone in English', viewport: SMALL_PHONE, locale: 'en-US', text: ENGLISH },
  { name: 'a desktop in Korean', viewport: DESKTOP, locale: 'ko-KR', text: KOREAN },
];

for (const { name, viewport, locale, text } of BROWSERS) {
  test.describe(`on ${name}`, () => {
    test.use({ viewport, locale });

    for (const [screen, open] of Object.entries(SCREENS)) {
      test(`the ${screen} screen has no barriers`, async ({
        center,
        page,
        stack,
        allowInConsole,
      }) => {
        allowInConsole('ERR_INTERNET_DISCONNECTED');

        await expect(await open({ center, stack, text })).toBeVisible();

        expect(await findBarriersToTouch(page)).toEqual([]);
      });
    }
  });
}

test("the phone's navigation drawer has no barriers", async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop());

  await center.button('More').click();
  await expect(center.link('Shop details')).toBeVisible();

  expect(await findBarriersToTouch(page)).toEqual([]);
});

test('a new page takes the focus to its title', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop());

  await center.goTo('Reviews');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(center.heading('Reviews')).toBeFocused();
});

test('nothing moves for an owner who asks for reduced motion', async ({ center, page, stack }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const shop = await stack.offeringShop();
  // Keeps a skeleton on the screen, beside the offer's pulsing dot.
  await page.route(`**${shop.path}/visits`, () => {});
  await center.openShop(shop);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(center.card('On the map now')).toBeVisible();

  const animations = await page.evaluate(() =>
    document.getAnimations().map((animation) => animation.animationName),
  );

  expect(animations).toEqual([]);
});
