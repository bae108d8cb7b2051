import { expect, test } from 'vitest';
import { isForOperators, routesOf } from '../access/routes.js';
import { send } from '../properties/support/send.js';
import { stackForThisFile } from '../support/vitest.js';
import { consoleCalls } from './calls/index.js';

const stack = stackForThisFile();
const validCalls = consoleCalls(stack);

// These change none of Hanip's data, and show nothing about a customer or an owner.
const UNRECORDED = [
  'DELETE /operator/sign-in',
  'GET /operator/activity',
  'GET /operator/company',
  'GET /operator/overview',
  'GET /operator/problems/waiting',
  'GET /operator/regions',
  'GET /operator/regions/:id',
  'GET /operator/reviews/waiting',
  'GET /operator/shops/waiting',
  'POST /operator/auth/login/start',
  'POST /operator/auth/password/start',
  'POST /operator/regions/preview',
  'POST /operator/regions/properties',
  'POST /operator/sign-in/renew',
];

async function countEntries() {
  const [{ count }] = await stack.database.query('SELECT count(*)::int FROM activity');
  return count;
}

test("each of the console's routes has a call in calls/", () => {
  const routes = routesOf(stack.server).filter(isForOperators);

  expect(Object.keys(validCalls).sort()).toEqual(routes.sort());
});

test.each(Object.keys(validCalls))(
  '%s leaves an entry in Activity, unless listed',
  async (route) => {
    const call = await validCalls[route]();
    const entriesBefore = await countEntries();

    const reply = await send(route, call);

    expect(reply.status, reply.text).toBeLessThan(300);
    expect((await countEntries()) === entriesBefore).toBe(UNRECORDED.includes(route));
  },
);
