import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// The tests that wait out real time-outs, and the fuzzing.
const SLOW = 'test/{faults,properties}/**/*.test.js';

const SHARED = {
  // Each file has a server process and a database of its own, so a worker need not start afresh.
  isolate: false,
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    globalSetup: 'test/support/template-database.js',
    // A file that runs two servers takes nearly a quarter of PostgreSQL's 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      { test: { ...SHARED, name: 'quick', include: ['test/**/*.test.js'], exclude: [SLOW] } },
      { test: { ...SHARED, name: 'slow', include: [SLOW] } },
    ],
  },
});
