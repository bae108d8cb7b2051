import { findBarriers } from '../support/barriers.js';
import { SCREENS } from './support/screens.js';
import { expect, test } from './support/test.js';

const BROWSERS = [
  { name: 'a desktop in Korean', viewport: { width: 1440, height: 900 }, locale: 'ko-KR' },
  {
    name: 'a small phone in English',
    viewport: { width: 320, height: 640 },
    locale: 'en-US',
  },
];

for (const { name, viewport, locale } of BROWSERS) {
  test.describe(`on ${name}`, () => {
    test.use({ viewport, locale });

    for (const [screen, open] of Object.entries(SCREENS)) {
      test(`the ${screen} screen has no barriers`, async ({ desk, page, stack }) => {
        await expect(await open({ desk, stack })).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);

        expect(await findBarriers(page)).toEqual([]);
      });
    }
  });
}
