import { timeAfter } from '@hanip/rules';
import { afterAll, beforeAll } from 'vitest';
import { released, startOnReleasedData } from '../support/released.js';
import { createStack } from '../support/stack.js';
import '../support/vitest.js';

const ISO_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

// A stack for the test file, started on what 1.0 stored.
export function upgradedStack() {
  const stack = createStack();
  let elapsedMs;
  beforeAll(async () => {
    elapsedMs = await startOnReleasedData(stack);
  });
  afterAll(stack.stop);

  // Calls with the token that 1.0 gave to that account.
  function as(accountName) {
    return stack.withToken(released.accounts[accountName].token);
  }

  // A reply of 1.0's, with its times moved on as far as the database's were.
  function withTimesMovedOn(body) {
    return JSON.parse(JSON.stringify(body), (_key, value) =>
      ISO_TIME.test(value) ? timeAfter(new Date(value), elapsedMs).toISOString() : value,
    );
  }

  return { ...stack, as, withTimesMovedOn };
}
