import { afterAll, beforeAll } from 'vitest';
import { released, startOnReleasedData } from '../support/released.js';
import { createStack } from '../support/stack.js';
import '../support/vitest.js';

// A stack for the test file, started on what 1.0 stored. as('owner') calls with a token of 1.0's.
export function upgradedStack() {
  const stack = createStack();
  beforeAll(() => startOnReleasedData(stack));
  afterAll(stack.stop);

  return { ...stack, as: (name) => stack.withToken(released.accounts[name].token) };
}
