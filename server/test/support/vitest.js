// The only file of support/ that imports Vitest, so that other runners can use the rest.
import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest';
import { createStack } from './stack.js';

expect.extend({
  toBeRefused(reply, status, code, details) {
    const actual = { status: reply.status, body: reply.body };
    const body = expect.objectContaining({ code, message: expect.any(String), ...details });
    const expected = { status, body };
    return {
      pass: this.equals(actual, expected),
      message: () => `expected ${status} ${code}, and got ${reply.status} ${reply.text}`,
      actual,
      expected,
    };
  },
});

// A stack that runs for the length of the test file. A server that a test adds ends with that test.
export function stackForThisFile(extraSettings) {
  const stack = createStack(extraSettings);
  beforeAll(() => stack.start(inject('templateDatabase')));
  afterAll(stack.stop);

  async function startAnotherServer(changes) {
    const server = await stack.startAnotherServer(changes);
    onTestFinished(() => server.stop());
    return server;
  }
  return { ...stack, startAnotherServer };
}
