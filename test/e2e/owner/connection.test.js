import { expect, test } from './support/test.js';

const PAGES = [
  { name: 'Today', call: '/visits', loaded: 'No visitors yet' },
  { name: 'Quiet hours', call: '/schedule', loaded: 'No quiet hours yet' },
  { name: 'QR poster', call: '/qr', loaded: 'Poster language' },
  { name: 'Reviews', call: '/reviews', loaded: 'No reviews yet' },
  { name: 'Results', call: '/results?*', loaded: 'No visits in this period' },
];

const unavailable = (route) => route.fulfill({ status: 503, json: { code: 'UNAVAILABLE' } });

async function openMenu({ center, stack }) {
  const shop = await stack.offeringShop();
  await center.openShop(shop, '/menu');
  await expect(center.card('Americano')).toBeVisible();
  await expect(center.button(/switch shop$/)).toBeVisible();
  return shop;
}

test('a page shows a skeleton while it loads', async ({ center, page, stack }) => {
  const shop = await openMenu({ center, stack });
  await page.route(`**${shop.path}/reviews`, () => {});

  await center.goTo('Reviews');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test.describe('when the server fails', () => {
  test.beforeEach(({ allowInConsole }) => allowInConsole('status of 503'));

  // No socket and no timer, so that nothing but the owner's own retry can mend the page.
  test.beforeEach(({ center }) => Promise.all([center.cutSocket(), center.stopPolling()]));

  for (const { name, call, loaded } of PAGES) {
    test(`${name} loads on a retry`, async ({ center, page, stack }) => {
      const shop = await openMenu({ center, stack });
      await page.route(`**${shop.path}${call}`, unavailable, { times: 1 });
      await center.goTo(name);
      await expect(center.announced('Hanip is unavailable for a moment.')).toBeVisible();

      await center.button('Try again').click();

      await expect(page.getByText(loaded)).toBeVisible();
    });
  }

  test('a shop that would not open opens on a retry', async ({ center, page, stack }) => {
    const shop = await stack.approvedShop();
    await page.route(`**${shop.path}`, unavailable, { times: 1 });
    await center.openShop(shop, '/menu');

    await center.button('Try again').click();

    await expect(center.card('Americano')).toBeVisible();
  });

  test('a page that could not be refreshed stays, marked as out of date', async ({
    center,
    page,
    stack,
  }) => {
    const shop = await stack.approvedShop();
    await center.openShop(shop, '/poster');
    await expect(page.getByRole('figure')).toBeVisible();
    await center.goTo('Menu');
    await page.route(`**${shop.path}/qr`, unavailable);

    await center.goTo('QR poster');

    await expect(center.announced("We couldn't refresh.")).toBeVisible();
    await expect(page.getByRole('figure')).toBeVisible();
  });

  async function failToSaveCookie({ center, page, stack }) {
    const shop = await openMenu({ center, stack });
    await page.route(`**${shop.path}/menu`, unavailable);
    await center.button('Add item').click();
    await center.fill({ 'Item name': 'Cookie', Price: '3000' });
    await center.button('Save').click();
    return page.getByRole('dialog').getByRole('alert').textContent();
  }

  test('a save says so in its form', async ({ center, page, stack }) => {
    const message = await failToSaveCookie({ center, page, stack });

    expect(message).toContain('Hanip is unavailable for a moment.');
  });

  test('a save keeps what was typed', async ({ center, page, stack }) => {
    await failToSaveCookie({ center, page, stack });

    await expect(center.field('Item name')).toHaveValue('Cookie');
  });

  test('a press says so, though the owner has left its page', async ({ center, page, stack }) => {
    const shop = await stack.offeringShop();
    await page.route(`**${shop.path}/session`, async (route) => {
      await center.heading('Menu').waitFor();
      await unavailable(route);
    });
    await center.openShop(shop);

    await center.button('End now').click();
    await center.goTo('Menu');

    await expect(center.announced('Hanip is unavailable for a moment.')).toBeVisible();
  });
});

test.describe('offline', () => {
  test.beforeEach(({ allowInConsole }) => allowInConsole('ERR_INTERNET_DISCONNECTED'));

  test('a page loads by itself on reconnecting', async ({ center, context, page, stack }) => {
    await openMenu({ center, stack });
    await context.setOffline(true);
    await center.goTo('Quiet hours');
    await expect(center.announced("This will load once you're connected.")).toBeVisible();

    await context.setOffline(false);

    await expect(page.getByText('No quiet hours yet')).toBeVisible();
  });

  test('a loaded page stays, marked as out of date', async ({ center, context, stack }) => {
    await openMenu({ center, stack });

    await context.setOffline(true);

    await expect(center.announced("You're offline. This may be out of date.")).toBeVisible();
    await expect(center.card('Americano')).toBeVisible();
  });

  for (const [place, openShop, button] of [
    ['in a form', (stack) => stack.approvedShop(), 'Start free service'],
    ['in a toast', (stack) => stack.offeringShop(), 'End now'],
  ]) {
    test(`the message ${place} goes on reconnecting`, async ({ center, context, stack }) => {
      const message = center.announced("You're offline, so nothing was sent.");
      await center.openShop(await openShop(stack));
      await expect(center.button(button)).toBeVisible();
      await context.setOffline(true);
      await expect(center.announced("You're offline.")).toBeVisible();
      await center.button(button).click();
      await expect(message).toBeVisible();

      await context.setOffline(false);

      // Sooner than the 8 s after which a toast goes anyway.
      await expect(message).toBeHidden({ timeout: 5000 });
    });
  }

  test('a refused offer is not sent on reconnecting', async ({ center, context, page, stack }) => {
    const shop = await stack.approvedShop();
    await center.openShop(shop);
    await expect(center.button('Start free service')).toBeVisible();
    await context.setOffline(true);
    await expect(center.announced("You're offline.")).toBeVisible();
    const methods = new Set();
    page.on('request', (request) => methods.add(request.method()));

    await center.button('Start free service').click();
    await expect(center.announced("You're offline, so nothing was sent.")).toBeVisible();
    const caughtUp = page.waitForResponse(`**${shop.path}`);
    await context.setOffline(false);
    await caughtUp;

    expect([...methods]).toEqual(['GET']);
  });
});
