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

test("each of the console's routes but those listed leaves an entry in Activity", async () => {
  const unrecorded = [];
  for (const route of routesOf(stack.server).filter(isForOperators)) {
    expect(Object.keys(validCalls)).toContain(route);
    const call = await validCalls[route]();
    const entriesBefore = await countEntries();

    const reply = await send(route, call);

    expect(reply.status, `${route}: ${reply.text}`).toBeLessThan(300);
    if ((await countEntries()) === entriesBefore) unrecorded.push(route);
  }

  expect(unrecorded.toSorted()).toEqual(UNRECORDED.toSorted());
});
