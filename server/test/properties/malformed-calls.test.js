import { HOUR_MS, MINUTE_MS } from '@hanip/rules';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { routesOf } from '../access/routes.js';
import { consoleCalls } from '../console/calls/index.js';
import { stackForThisFile } from '../support/vitest.js';
import { accountCalls } from './support/account-calls.js';
import { checkAll } from './support/check.js';
import { customerCalls } from './support/customer-calls.js';
import { ownerCalls } from './support/owner-calls.js';
import { pageCalls } from './support/page-calls.js';
import { send } from './support/send.js';
import { SPOILERS } from './support/spoilers.js';

// One test makes hundreds of calls, and each call with a region file starts a process.
vi.setConfig({ testTimeout: 5 * MINUTE_MS });

// Behind a proxy, so that X-Forwarded-For is read too.
const stack = stackForThisFile({ TRUST_PROXY: '1' });
const validCalls = {
  ...accountCalls(stack),
  ...customerCalls(stack),
  ...ownerCalls(stack),
  ...pageCalls(stack),
  ...consoleCalls(stack),
};
const unspentCalls = {};

// Setting a call up is the slow part, so it is kept until a write that goes through may have spent
// its token, code or visit.
async function callRoute(route, change = (call) => call) {
  const reply = await send(route, change(await validCallTo(route)));
  if (reply.status < 300 && !route.startsWith('GET')) delete unspentCalls[route];
  return reply;
}

async function validCallTo(route) {
  if (!unspentCalls[route]) {
    await stack.age.rateLimits(HOUR_MS);
    unspentCalls[route] = await validCalls[route]();
  }
  return unspentCalls[route];
}

test("each route on the server's own list has a call here to spoil", () => {
  expect(Object.keys(validCalls).sort()).toEqual(routesOf(stack.server).sort());
});

describe.each(Object.keys(validCalls))('%s', (route) => {
  test('takes the unspoiled call', async () => {
    const reply = await callRoute(route);

    expect(reply.status, reply.text).toBeLessThan(300);
  });

  test('answers no malformed call with 5xx', async () => {
    for (const spoiler of SPOILERS) {
      const places = spoiler.placesIn(await validCallTo(route), route);
      if (places.length === 0) continue;
      const examples = places.flatMap((place) =>
        spoiler.awkward.map((value) => ({ place, value })),
      );
      const anyCase = fc.record({ place: fc.constantFrom(...places), value: spoiler.anyValue });

      await checkAll(anyCase, { examples, runs: spoiler.runs }, async ({ place, value }) => {
        const reply = await callRoute(route, (call) => spoiler.spoil(call, place, value));

        expect(reply.status, `a malformed ${spoiler.part}`).toBeLessThan(500);
      });
    }
  });
});
