// Two tabs of one browser share their stored drafts.
import { randomUUID } from 'node:crypto';
import { OwnerCenter } from './support/owner-center.js';
import { expect, test } from './support/test.js';

async function openSecondTab({ page, origin }) {
  const tab = new OwnerCenter(await page.context().newPage(), origin);
  await tab.page.goto(page.url());
  return tab;
}

async function describeCookie({ center, stack }) {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/menu');
  await center.button('Add item').click();
  await center.fill({ 'Item name': 'Cookie', Price: '3000' });
  return shop;
}

async function describeSconeInSecondTab(center) {
  const tab = await openSecondTab(center);
  await tab.button('Add item').click();
  await expect(tab.field('Item name')).toHaveValue('Cookie');
  await tab.fill({ 'Item name': 'Scone' });
  return tab;
}

async function press(tab, button) {
  await tab.button(button).click();
  await expect(tab.button(button)).toBeHidden();
}

async function saveUnanswered(tab) {
  await tab.button('Save').click();
  await expect(tab.announced("We couldn't reach Hanip.")).toBeVisible();
}

// Gives the kinds of question that the browser asked first.
async function reload({ page }) {
  const questions = [];
  page.on('dialog', (dialog) => {
    questions.push(dialog.type());
    return dialog.accept();
  });
  await page.reload();
  return questions;
}

async function menuOf(shop) {
  const { menu } = await shop.read();
  return menu.map(({ name }) => name);
}

test('each tab adds its own item', async ({ center, stack }) => {
  const shop = await describeCookie({ center, stack });
  const second = await describeSconeInSecondTab(center);

  await press(center, 'Save');
  await press(second, 'Save');

  expect(await menuOf(shop)).toEqual(['Americano', 'Cookie', 'Scone']);
});

test('each tab adds its own item from a draft whose save had failed', async ({
  allowInConsole,
  center,
  page,
  stack,
}) => {
  allowInConsole('ERR_CONNECTION_RESET');
  const shop = await describeCookie({ center, stack });
  await page.route(`**${shop.path}/menu`, (route) => route.abort('connectionreset'), { times: 1 });
  await saveUnanswered(center);
  const second = await describeSconeInSecondTab(center);

  await press(second, 'Save');
  await press(center, 'Save');

  expect(await menuOf(shop)).toEqual(['Americano', 'Scone', 'Cookie']);
});

test('each tab adds its own item from a draft of version 1.0', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  const draft = { requestId: randomUUID(), changes: { name: 'Cookie', priceKrw: '3000' } };
  await center.openAs(shop.owner, `/shops/${shop.id}/menu`, { [`menu/${shop.id}/new`]: draft });
  await center.button('Add item').click();
  await expect(center.field('Item name')).toHaveValue('Cookie');
  const second = await describeSconeInSecondTab(center);

  await press(center, 'Save');
  await press(second, 'Save');

  expect(await menuOf(shop)).toEqual(['Americano', 'Cookie', 'Scone']);
});

test("a retry after the other tab's save adds nothing twice", async ({
  allowInConsole,
  center,
  stack,
}) => {
  allowInConsole('ERR_CONNECTION_RESET');
  const shop = await describeCookie({ center, stack });
  const second = await describeSconeInSecondTab(center);
  await center.loseNextReply(`${shop.path}/menu`);
  await saveUnanswered(center);

  await press(second, 'Save');
  await press(center, 'Save');

  expect(await menuOf(shop)).toEqual(['Americano', 'Cookie', 'Scone']);
});

test('each tab registers its own shop', async ({ center, stack }) => {
  const owner = await stack.signedInOwner();
  await center.openAs(owner);
  await center.fill({
    'Shop name': 'Moon',
    Address: '27 Wausan-ro',
    Position: '37.5563, 126.9236',
  });
  await center.choose('Bakery');
  const second = await openSecondTab(center);
  await second.fill({ 'Shop name': 'Sun' });

  await press(center, 'Register shop');
  await press(second, 'Register shop');

  expect((await owner.get('/owner/shops')).body).toMatchObject([{ name: 'Moon' }, { name: 'Sun' }]);
});

test('a save in one tab leaves what is typed in the other', async ({ center, stack }) => {
  await center.openShop(await stack.approvedShop(), '/details');
  const second = await openSecondTab(center);
  await second.fill({ Address: '8 Donggyo-ro' });

  await center.fill({ 'Shop name': 'Evening Sun' });
  await center.field('Shop name').press('Enter');

  await expect(second.field('Shop name')).toHaveValue('Evening Sun');
  await expect(second.field('Address')).toHaveValue('8 Donggyo-ro');
});

test("a tab asks before a reload once the other tab's save has taken its draft", async ({
  center,
  stack,
}) => {
  await describeCookie({ center, stack });
  const second = await describeSconeInSecondTab(center);
  await press(center, 'Save');

  expect(await reload(second)).toEqual(['beforeunload']);
});

test('a tab whose draft is the stored one reloads without asking', async ({ center, stack }) => {
  await describeCookie({ center, stack });
  const second = await describeSconeInSecondTab(center);

  expect(await reload(second)).toEqual([]);
});
