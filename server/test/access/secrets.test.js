import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';
import { callRoute, createScene, routesOf } from './routes.js';

const stack = stackForThisFile();

async function readsThatShow(text, readers, scene) {
  const reads = routesOf(stack.server).filter((route) => route.startsWith('GET '));
  const showing = [];
  for (const route of reads) {
    const replies = await Promise.all(readers.map((reader) => callRoute(reader, route, scene)));
    if (replies.some((reply) => reply.text?.includes(text))) showing.push(route);
  }
  return showing;
}

test.each([
  ["the shop's QR secret", ['GET /owner/shops/:id/qr'], ({ shop }) => shop.qrPayload.split(':')[2]],
  ["a visit's latitude", [], ({ position }) => position.lat],
  ["a visit's longitude", [], ({ position }) => position.lng],
  ["the customer's email", ['GET /me'], ({ customer }) => customer.email],
  ["the owner's email", ['GET /me'], ({ shop }) => shop.owner.email],
  ["a password's hash", [], () => '$argon2'],
])('of all reads, %s shows only in %j', async (_, routes, secretOf) => {
  const scene = await createScene(stack);
  const readers = [scene.customer, scene.shop.owner, scene.counter];

  expect(await readsThatShow(secretOf(scene), readers, scene)).toEqual(routes);
});
