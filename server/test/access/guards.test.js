import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';
import { callRoute, createScene, isForOperators, isForOwners, routesOf } from './routes.js';

const stack = stackForThisFile();
const { approvedShop, guest, server, signedInCustomer, signedInOperator, signedInOwner } = stack;

// A route that no list names must want a token, one role, and the caller's own ids.
const PUBLIC = [
  'GET /',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /health',
  'GET /location-terms',
  'GET /media/:key',
  'GET /media/:key/thumb',
  'GET /owner-terms',
  'GET /privacy',
  'GET /s/:id',
  'GET /support',
  'GET /terms',
  'POST /auth/counter',
  'POST /auth/login',
  'POST /auth/phone/start',
  'POST /auth/phone/verify',
  'POST /auth/reset/start',
  'POST /auth/reset/verify',
  'POST /auth/signup/start',
  'POST /auth/signup/verify',
  'POST /operator/auth/login/start',
  'POST /operator/auth/login/verify',
  'POST /operator/auth/password/start',
  'POST /operator/auth/password/verify',
];
const FOR_EITHER_ROLE = ['DELETE /me', 'GET /me', 'PATCH /me', 'POST /auth/logout', 'POST /media'];
const FOR_COUNTERS = [
  'DELETE /owner/shops/:id/session',
  'GET /owner/shops/:id',
  'GET /owner/shops/:id/visits',
  'PATCH /owner/shops/:id/session',
  'PATCH /owner/shops/:id/visits/:visitId/redeem',
  'POST /auth/logout',
  'POST /owner/shops/:id/session',
  'PUT /owner/shops/:id/visits/:visitId/spent',
];
const FOR_ANYONES_ID = [
  'DELETE /hidden-authors/:id',
  'GET /shops/:id',
  'GET /shops/:id/reviews',
  'POST /reviews/:id/report',
];

// Those of customers and owners.
function privateRoutes() {
  return routesOf(server).filter((route) => !PUBLIC.includes(route) && !isForOperators(route));
}

function consoleRoutes() {
  return routesOf(server).filter((route) => !PUBLIC.includes(route) && isForOperators(route));
}

async function routesNotAnswering(status, routes, call) {
  const exceptions = [];
  for (const route of routes) {
    const reply = await call(route);
    if (reply.status !== status) exceptions.push(route);
  }
  return exceptions.toSorted();
}

test('every route but the public ones refuses a missing token', async () => {
  const scene = await createScene(stack);

  const open = await routesNotAnswering(401, routesOf(server), (route) =>
    callRoute(guest, route, scene),
  );

  expect(open).toEqual(PUBLIC);
});

test('every private route but those for either role refuses the wrong one', async () => {
  const scene = await createScene(stack);

  const open = await routesNotAnswering(403, privateRoutes(), async (route) => {
    const wrongRole = isForOwners(route) ? await signedInCustomer() : await signedInOwner();
    return callRoute(wrongRole, route, scene);
  });

  expect(open).toEqual(FOR_EITHER_ROLE);
});

test.each([
  ['a customer', ({ customer }) => customer],
  ['an owner', ({ shop }) => shop.owner],
  ['a counter', ({ counter }) => counter],
])("every one of the console's routes refuses %s", async (_, callerOf) => {
  const scene = await createScene(stack);

  const open = await routesNotAnswering(403, consoleRoutes(), (route) =>
    callRoute(callerOf(scene), route, scene),
  );

  expect(consoleRoutes()).toContain('GET /operator/activity');
  expect(open).toEqual([]);
});

test("every private route outside the console refuses an operator's token", async () => {
  const [scene, operator] = [await createScene(stack), await signedInOperator()];

  const open = await routesNotAnswering(403, privateRoutes(), (route) =>
    callRoute(operator, route, scene),
  );

  expect(open).toEqual([]);
});

test("every private route but Today's refuses a counter", async () => {
  const scene = await createScene(stack);

  const open = await routesNotAnswering(403, privateRoutes(), async (route) => {
    const isSigningOut = route === 'POST /auth/logout';
    return callRoute(isSigningOut ? await scene.shop.pairedCounter() : scene.counter, route, scene);
  });

  expect(open).toEqual(FOR_COUNTERS);
});

test("a counter can't reach another shop of its owner's", async () => {
  const scene = await createScene(stack);
  const otherShop = await approvedShop({ owner: scene.shop.owner });
  const counter = await otherShop.pairedCounter();

  const open = await routesNotAnswering(404, FOR_COUNTERS.filter(isForOwners), (route) =>
    callRoute(counter, route, scene),
  );

  expect(open).toEqual([]);
});

test("a socket refuses an operator's token", async () => {
  const operator = await signedInOperator();

  await expect(operator.connect()).rejects.toThrow('UNAUTHORIZED');
});

test("every route that takes an id refuses another owner's or customer's", async () => {
  const scene = await createScene(stack);
  const routes = privateRoutes().filter((route) => route.includes(':'));

  const open = await routesNotAnswering(404, routes, async (route) => {
    const stranger = isForOwners(route) ? await signedInOwner() : await signedInCustomer();
    return callRoute(stranger, route, scene);
  });

  expect(open).toEqual(FOR_ANYONES_ID);
});

test("every route that takes an id finds the caller's own", async () => {
  const routes = privateRoutes().filter((route) => route.includes(':'));
  const sceneForReads = await createScene(stack);

  const found = await routesNotAnswering(404, routes, async (route) => {
    const scene = route.startsWith('GET') ? sceneForReads : await createScene(stack);
    return callRoute(isForOwners(route) ? scene.shop.owner : scene.customer, route, scene);
  });

  expect(found).toEqual(routes.toSorted());
});

test("an owner can't reach another shop's counter, item, visit or review through their own", async () => {
  const { shop: otherShop, counter, visit, review } = await createScene(stack);
  const shop = await approvedShop();
  const mixedIds = { shop, counter, menuItem: otherShop.menuItem, visit, review };
  const routes = [
    ...privateRoutes().filter((route) => /:.*:/.test(route)),
    'POST /owner/shops/:id/session',
    'PUT /owner/shops/:id/schedule',
  ];

  const open = await routesNotAnswering(404, routes, (route) =>
    callRoute(shop.owner, route, mixedIds),
  );

  expect(open).toEqual([]);
});

test.each(['signup/start', 'signup/verify', 'login', 'reset/start', 'reset/verify'])(
  "/auth/%s can't ask for any role but customer or owner",
  async (call) => {
    const form = {
      email: 'a@example.com',
      password: 'long enough',
      code: '123456',
      displayName: 'A',
    };

    const reply = await guest.post(`/auth/${call}`, { ...form, role: 'operator' });

    expect(reply).toBeRefused(400, 'INVALID', { fields: { role: expect.any(String) } });
  },
);
