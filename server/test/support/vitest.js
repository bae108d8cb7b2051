import { afterAll, beforeAll } from 'vitest';
import { createStack } from './stack.js';

// A stack that runs for the length of the test file. Only this file of support/ knows Vitest.
export function stackForThisFile(extraSettings) {
  const stack = createStack(extraSettings);
  beforeAll(stack.start);
  afterAll(stack.stop);
  return stack;
}
