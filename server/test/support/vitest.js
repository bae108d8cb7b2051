// The only file of support/ that imports Vitest, so that other runners can use the rest.
import { afterAll, afterEach, expect, inject, onTestFinished, test } from 'vitest';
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

// A server takes seconds to start, so each worker's last stack is kept for its next file.
let spare = null;

// eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
const worker = test.extend('template', { scope: 'worker' }, ({}, { onCleanup }) => {
  onCleanup(() => spare?.stop());
  return inject('templateDatabase');
});

// An empty stack that the test file has to itself.
// The next file takes it over, unless this one gave it settings, stopped its server or failed.
export function stackForThisFile(extraSettings) {
  const stack = spare && !extraSettings ? spare : createStack(extraSettings);
  let isReusable = false;
  let firstProgram;

  worker.beforeAll(async ({ template }) => {
    const previous = spare;
    spare = null;
    if (stack === previous) {
      await stack.empty();
    } else {
      // Kept running, it would hold too many of PostgreSQL's connections.
      await previous?.stop();
      await stack.start(template);
    }
    firstProgram = stack.server.program;
    isReusable = !extraSettings;
  });

  afterEach(({ task }) => {
    if (task.result.state === 'fail') isReusable = false;
  });

  afterAll(async () => {
    if (isReusable && !firstProgram.hasEnded) spare = stack;
    else await stack.stop();
  });

  return withServersPerTest(stack);
}

// The same stack, but a server that a test adds ends with that test.
export function withServersPerTest(stack) {
  async function startAnotherServer(changes) {
    const server = await stack.startAnotherServer(changes);
    onTestFinished(() => server.stop());
    return server;
  }
  return { ...stack, startAnotherServer };
}
