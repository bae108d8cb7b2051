import { MINUTE_MS } from '@hanip/rules';
import { expect, test } from './support/test.js';

async function pressUnanswered(center, button) {
  await center.button(button).click();
  await expect(center.announced("We couldn't reach Hanip.")).toBeVisible();
}

async function describeShop(center, name) {
  await center.fill({ 'Shop name': name, Address: '27 Wausan-ro', Position: '37.5563, 126.9236' });
  await center.choose('Bakery');
}

async function registerUnanswered({ center, stack }) {
  const owner = await stack.signedInOwner();
  await center.loseNextReply('/owner/shops');
  await center.openAs(owner);
  await describeShop(center, 'Morning Moon');
  await pressUnanswered(center, 'Register shop');
  return owner;
}

async function shopsAfterRegistering(center, owner) {
  await center.button('Register shop').click();
  await expect(center.announced('Waiting for approval')).toBeVisible();
  const { body: shops } = await owner.get('/owner/shops');
  return shops.map(({ name }) => name);
}

async function addCookieUnanswered({ center, stack }) {
  const shop = await stack.approvedShop();
  await center.loseNextReply(`${shop.path}/menu`);
  await center.openShop(shop, '/menu');
  await center.button('Add item').click();
  await center.fill({ 'Item name': 'Cookie', Price: '3000' });
  await pressUnanswered(center, 'Save');
  return shop;
}

async function menuAfterSaving(center, shop) {
  await center.button('Save').click();
  await expect(center.button('Save')).toBeHidden();
  const { menu } = await shop.read();
  return menu.map(({ name }) => name);
}

test.beforeEach(({ allowInConsole }) => allowInConsole('ERR_CONNECTION_RESET'));

test.describe('after a lost reply', () => {
  test('registering again makes one shop', async ({ center, stack }) => {
    const owner = await registerUnanswered({ center, stack });

    expect(await shopsAfterRegistering(center, owner)).toEqual(['Morning Moon']);
  });

  test('registering again after a reload makes one shop', async ({ center, page, stack }) => {
    const owner = await registerUnanswered({ center, stack });

    await page.reload();

    expect(await shopsAfterRegistering(center, owner)).toEqual(['Morning Moon']);
  });

  test('a shop typed in after "Discard" is a second shop', async ({ center, page, stack }) => {
    const owner = await registerUnanswered({ center, stack });
    await page.reload();

    await center.button('Discard').click();
    await describeShop(center, 'Noodle Alley');

    expect(await shopsAfterRegistering(center, owner)).toEqual(['Morning Moon', 'Noodle Alley']);
  });

  test('"Register another shop" leaves the first alone', async ({ center, page, stack }) => {
    const owner = await registerUnanswered({ center, stack });

    await center.button('Morning Moon, switch shop').click();
    await page.getByRole('menuitem', { name: 'Register another shop' }).click();
    await expect(center.field('Shop name')).toHaveValue('');
    await describeShop(center, 'Noodle Alley');

    expect(await shopsAfterRegistering(center, owner)).toEqual(['Morning Moon', 'Noodle Alley']);
  });

  test('an item corrected before the second try is added once', async ({ center, stack }) => {
    const shop = await addCookieUnanswered({ center, stack });

    await center.fill({ 'Item name': 'Oat cookie' });

    expect(await menuAfterSaving(center, shop)).toEqual(['Americano', 'Oat cookie']);
  });

  test('adding another item leaves the first alone', async ({ center, stack }) => {
    const shop = await addCookieUnanswered({ center, stack });
    await center.button('Close').click();
    await expect(center.card('Cookie')).toBeVisible();

    await center.button('Add item').click();
    await center.fill({ 'Item name': 'Scone', Price: '3500' });

    expect(await menuAfterSaving(center, shop)).toEqual(['Americano', 'Cookie', 'Scone']);
  });

  test('adding a device again lists it once', async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    await center.loseNextReply(`${shop.path}/counters`);
    await center.openShop(shop, '/counters');
    await center.button('Add device').click();
    await center.fill({ 'Device name': 'Tablet' });
    await pressUnanswered(center, 'Show QR code');

    await center.button('Show QR code').click();

    await expect(center.field('Link')).toBeVisible();
    expect(await shop.read('/counters')).toMatchObject([{ name: 'Tablet' }]);
  });

  test('saving quiet hours again adds them once', async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    await center.loseNextReply(`${shop.path}/schedule`);
    await center.openShop(shop, '/quiet-hours');
    await center.button('Add hours').click();
    await center.choose('Mon');
    await pressUnanswered(center, 'Save');

    await center.button('Save').click();

    await expect(center.announced('Quiet hours saved.')).toBeVisible();
    expect((await shop.read('/schedule')).slots).toMatchObject([{ weekday: 1 }]);
  });

  test('pressing "+30 min" again adds it once', async ({ center, page, stack }) => {
    const shop = await stack.offeringShop();
    await center.loseNextReply(`${shop.path}/session`);
    await center.openShop(shop);
    const oldEnd = await page.getByText(/^Until /).textContent();
    await pressUnanswered(center, '+30 min');
    await expect(page.getByText(oldEnd)).toBeHidden();

    await center.button('+30 min').click();

    await expect(center.announced('Offer extended.')).toBeVisible();
    const { session } = await shop.read();
    expect(new Date(session.endsAt) - new Date(shop.offer.endsAt)).toBe(30 * MINUTE_MS);
  });

  test('a started offer shows as on', async ({ center, stack }) => {
    await Promise.all([center.cutSocket(), center.stopPolling()]);
    const shop = await stack.approvedShop();
    await center.loseNextReply(`${shop.path}/session`);
    await center.openShop(shop);

    await center.button('Start free service').click();

    await expect(center.card('On the map now')).toBeVisible();
  });
});
