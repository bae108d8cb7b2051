import { OwnerCenter } from './support/owner-center.js';
import { expect, test } from './support/test.js';

async function showLink(center, shop) {
  await center.openShop(shop, '/counters');
  await center.button('Add device').click();
  await center.fill({ 'Device name': 'Tablet' });
  await center.button('Show QR code').click();
  return new URL(await center.field('Link').inputValue());
}

test("the owner's link gives another device Today", async ({ browser, center, stack }) => {
  const link = await showLink(center, await stack.offeringShop());
  const tablet = new OwnerCenter(await browser.newPage(), center.origin);

  await tablet.page.goto(link.href);
  await tablet.button('Connect this device').click();

  await expect(tablet.card('On the map now')).toBeVisible();
  await tablet.page.close();
});

test('the owner is told when the link has been used', async ({ center, stack }) => {
  const link = await showLink(center, await stack.approvedShop());

  await stack.guest.post('/auth/counter', { pairingCode: link.hash.slice(1) }).expect(200);

  await expect(center.announced('A device has used the link')).toBeVisible();
});

test.describe('when the reply to connecting is lost', () => {
  async function connectUnanswered(device, link) {
    await device.loseNextReply('/auth/counter');
    await device.page.goto(link.href);
    await device.button('Connect this device').click();
    await expect(device.announced("We couldn't reach Hanip.")).toBeVisible();
  }

  test('the owner is told how to start over', async ({ browser, center, stack }) => {
    const link = await showLink(center, await stack.approvedShop());
    const tablet = new OwnerCenter(await browser.newPage(), center.origin);

    await connectUnanswered(tablet, link);

    await expect(center.announced('remove the device here and add it again')).toBeVisible();
    await tablet.page.close();
  });

  test('a second press says to ask for a new link', async ({ browser, center, stack }) => {
    const link = await showLink(center, await stack.approvedShop());
    const tablet = new OwnerCenter(await browser.newPage(), center.origin);
    await connectUnanswered(tablet, link);

    await tablet.button('Connect this device').click();

    await expect(tablet.announced('Ask the owner for a new one.')).toBeVisible();
    await tablet.page.close();
  });
});

test('a counter has no link to another page', async ({ center, page, stack }) => {
  await center.openAsCounter(await stack.offeringShop());

  await expect(center.card('On the map now')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('a link that was removed on another device is no longer shown', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await showLink(center, shop);
  const [{ id }] = await shop.read('/counters');

  await shop.owner.delete(`${shop.path}/counters/${id}`).expect(204);

  await expect(center.announced('This link no longer works')).toBeVisible();
});

test('a link whose dialog was closed is not announced as ready', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await Promise.all([center.cutSocket(), center.stopPolling()]);
  await center.openShop(shop, '/counters');
  await center.button('Add device').click();
  await center.fill({ 'Device name': 'Tablet' });
  const request = await center.pressAndClose('Show QR code', `${shop.path}/counters`);

  await request.continue();

  await expect(center.card('Tablet')).toBeVisible();
  expect(await center.announced(/\S/).allTextContents()).toEqual([]);
});

test('a counter hands an item over', async ({ center, stack }) => {
  const [shop, customer] = [await stack.offeringShop(), await stack.signedInCustomer()];
  await center.openAsCounter(shop);
  await customer.visit(shop);

  await center.button('Handed over').click();

  await expect(center.card('At the counter')).toContainText('Marked by the shop');
});

test("a removed counter's page stops at once", async ({ center, stack, allowInConsole }) => {
  allowInConsole('401');
  const shop = await stack.offeringShop();
  await center.stopPolling();
  const { id } = await center.openAsCounter(shop);
  const { code } = await (await stack.signedInCustomer()).visit(shop);
  await expect(center.card('At the counter')).toContainText(code);

  await shop.owner.delete(`${shop.path}/counters/${id}`).expect(204);

  await expect(center.heading('This device is disconnected')).toBeVisible();
});

test.describe('in a browser where the owner is signed in', () => {
  const DRAFTS = { 'menu/any/new': { changes: { name: 'Scone' } } };

  test('a link only says what connecting would cost', async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    const { pairingCode } = await shop.addCounter();

    await center.openAs(shop.owner, `/pair#${pairingCode}`, DRAFTS);

    await expect(center.announced(shop.owner.email)).toContainText('You have unsaved changes.');
    expect(await shop.read('/counters')).toMatchObject([{ paired: false }]);
  });

  test("connecting ends the owner's sign-in", async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    const { pairingCode } = await shop.addCounter();
    await center.openAs(shop.owner, `/pair#${pairingCode}`);

    await center.button('Sign out and connect').click();

    await expect.poll(async () => (await shop.owner.get('/me')).status).toBe(401);
    await expect(center.button('Start free service')).toBeVisible();
  });

  test('a link that has run out leaves them signed in', async ({
    center,
    stack,
    allowInConsole,
  }) => {
    allowInConsole('401');
    const shop = await stack.offeringShop();
    await center.openAs(shop.owner, '/pair#expired');
    await center.button('Sign out and connect').click();
    await expect(center.announced('This link has been used or has run out.')).toBeVisible();

    await center.link('Cancel').click();

    await expect(center.link('Results')).toBeVisible();
  });
});
