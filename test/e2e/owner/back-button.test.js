import { expect, test } from './support/test.js';

test.use({ reducedMotion: 'no-preference' });

async function goFromTodayToMenu({ center, stack }) {
  await center.openShop(await stack.approvedShop());
  await center.goTo('Menu');
  await expect(center.page.getByRole('dialog')).toBeHidden();
}

for (const [cover, opener] of [
  ['the navigation', 'More'],
  ['a form', 'Add item'],
  ['a question', 'Remove Americano'],
]) {
  test(`the back button closes ${cover} and stays on the page`, async ({ center, page, stack }) => {
    await goFromTodayToMenu({ center, stack });
    await center.button(opener).click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.goBack();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(center.heading('Menu')).toBeVisible();
  });
}

test('the back button leaves a page whose dialog has closed', async ({ center, page, stack }) => {
  await goFromTodayToMenu({ center, stack });
  await center.button('Add item').click();
  await center.button('Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goBack();

  await expect(center.heading('Quiet right now?')).toBeVisible();
});
