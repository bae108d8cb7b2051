import { unusedEmail } from '../../../server/test/support/account-fixtures.js';
import { setQuietHours } from './support/shops.js';
import { expect, test } from './support/test.js';

test.describe('a Korean browser', () => {
  test.use({ locale: 'ko-KR' });

  test('gets Korean pages', async ({ center, page }) => {
    await center.open();

    await expect(page).toHaveTitle('로그인 · 한입 사장님 센터');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
  });

  test('gets its code in a Korean mail', async ({ center, stack }) => {
    const email = unusedEmail();
    await center.open('/sign-up');

    await center.fill({ '이메일 주소': email });
    await center.button('인증번호 받기').click();

    expect((await stack.inbox.nextMailTo(email)).subject).toMatch(/\p{Script=Hangul}/u);
  });
});

test.describe('a browser in any other language', () => {
  test.use({ locale: 'fr-FR' });

  test('gets English pages', async ({ center, page }) => {
    await center.open();

    await expect(page).toHaveTitle('Sign in · Hanip Owner Center');
  });
});

test('choosing Korean changes the open page, times included', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await setQuietHours(shop, { weekday: 5, start: '15:00', end: '17:00' });
  await center.openShop(shop, '/quiet-hours');

  await center.button('More').click();
  await center.button('한국어').click();
  await center.button('닫기').click();

  await expect(center.card('금 오후 3:00 ~ 오후 5:00')).toBeVisible();
});

test('a language chosen before signing in outlives a reload', async ({ center, page }) => {
  await center.open();

  await center.button('한국어').click();
  await page.reload();

  await expect(page).toHaveTitle('로그인 · 한입 사장님 센터');
});
