import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callRoute, createScene, isForOwners, routesOf } from '../access/routes.js';
import { stackForThisFile } from '../support/vitest.js';

const stack = stackForThisFile();

test('a suspended shop is refused just the calls that change what customers see', async () => {
  const scene = await createScene(stack);
  await stack.setStatus(scene.shop, 'suspended');

  const refused = [];
  for (const route of routesOf(stack.server).filter(isForOwners)) {
    const { status, body } = await callRoute(scene.shop.owner, route, scene);
    if (status === 403 && body.code === 'SHOP_SUSPENDED') refused.push(route);
  }

  expect(refused.toSorted()).toEqual([
    'DELETE /owner/shops/:id/menu/:itemId',
    'DELETE /owner/shops/:id/reviews/:reviewId/reply',
    'PATCH /owner/shops/:id',
    'PATCH /owner/shops/:id/menu/:itemId',
    'POST /owner/shops/:id/menu',
    'PUT /owner/shops/:id/menu/order',
    'PUT /owner/shops/:id/reviews/:reviewId/reply',
  ]);
});

test("a suspended shop can't be renamed by repeating its registration", async () => {
  const shop = await stack.approvedShop({ name: 'Morning Moon', requestId: randomUUID() });
  const form = { ...(await shop.read()), name: 'Evening Sun' };
  await stack.setStatus(shop, 'suspended');

  expect(await shop.owner.post('/owner/shops', form)).toBeRefused(403, 'SHOP_SUSPENDED');
  expect(await shop.read()).toMatchObject({ name: 'Morning Moon' });
});
