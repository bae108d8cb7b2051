import { randomUUID } from 'node:crypto';
import { DEFAULT_CENTRE } from '@hanip/rules';
import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { pendingShop, signedInOwner } = stackForThisFile();

function register(owner, fields) {
  const form = { category: 'cafe', addressText: '12 Wausan-ro', ...DEFAULT_CENTRE, ...fields };
  return owner.post('/owner/shops', form).expect(201);
}

test('a registration sent again leaves one shop, as it was last sent', async () => {
  const owner = await signedInOwner();
  const requestId = randomUUID();
  await register(owner, { requestId, name: 'Mornig Moon' });

  await register(owner, { requestId, name: 'Morning Moon' });

  const { body: shops } = await owner.get('/owner/shops');
  expect(shops).toMatchObject([{ name: 'Morning Moon' }]);
});

test("another owner's requestId leaves their shop alone", async () => {
  const owner = await signedInOwner();
  const requestId = randomUUID();
  await register(owner, { requestId, name: 'Morning Moon' });

  await register(await signedInOwner(), { requestId, name: 'Butter Lane' });

  const { body: shops } = await owner.get('/owner/shops');
  expect(shops).toMatchObject([{ name: 'Morning Moon' }]);
});

test('a menu item sent again leaves one item, as it was last sent', async () => {
  const shop = await pendingShop({ menuItem: { name: 'Scone' } });
  const requestId = randomUUID();
  await shop.addMenuItem({ requestId, name: 'Late' });

  await shop.addMenuItem({ requestId, name: 'Latte' });

  const { menu } = await shop.read();
  expect(menu.map((item) => item.name)).toEqual(['Scone', 'Latte']);
});

test('an owner can see which request made a shop', async () => {
  const owner = await signedInOwner();
  const requestId = randomUUID();

  await register(owner, { requestId, name: 'Morning Moon' });

  const { body: shops } = await owner.get('/owner/shops');
  expect(shops).toMatchObject([{ requestId }]);
});

test('an owner can see which request made a menu item', async () => {
  const requestId = randomUUID();

  const shop = await pendingShop({ menuItem: { requestId } });

  expect(await shop.read()).toMatchObject({ menu: [{ requestId }] });
});
