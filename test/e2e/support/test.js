import { test as base, expect } from '@playwright/test';
import { createStack } from '../../../server/test/support/stack.js';

export { expect };

export const test = base.extend({
  // The real server, with a database and an inbox of its own.
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern, and requires it.
    async ({}, provide) => {
      const stack = createStack();
      try {
        await stack.start();
        await provide(stack);
      } finally {
        await stack.stop();
      }
    },
    { scope: 'worker' },
  ],

  // A warning or an error on any page fails the test. The browser also logs each request that
  // fails, so a test that means one to fail says so: allowInConsole('status of 409').
  allowInConsole: [
    async ({ context }, provide) => {
      const allowed = [];
      const complaints = [];
      context.on('weberror', (failure) => complaints.push(String(failure.error())));
      context.on('console', (message) => {
        const isComplaint = ['warning', 'error'].includes(message.type());
        const isAllowed = allowed.some((text) => message.text().includes(text));
        if (isComplaint && !isAllowed) complaints.push(message.text());
      });

      await provide((text) => allowed.push(text));

      expect(complaints, 'warnings and errors in the browser').toEqual([]);
    },
    { auto: true },
  ],
});
