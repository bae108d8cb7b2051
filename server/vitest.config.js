import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const SLOW = [
  // These wait out real time-outs, or fuzz.
  'test/{faults,properties}/**/*.test.js',
  'test/running/finished-jobs.test.js',
  // These spend their time starting processes and migrating databases.
  'test/upgrade/*.test.js',
  'test/running/{deployment,migrations,restart,settings}.test.js',
  'test/operator/usage.test.js',
];

const SHARED = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  // TypeORM imports the built entities through Node, so Vite must not make second copies of them.
  server: { deps: { external: [/\/server\/dist\//] } },
};

export default defineConfig({
  test: {
    globalSetup: 'test/support/template-database.js',
    // A file that runs two servers takes nearly a quarter of PostgreSQL's 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      // Not isolated, so that a worker can hand its server on from file to file.
      {
        test: {
          ...SHARED,
          name: 'quick',
          include: ['test/**/*.test.js'],
          exclude: SLOW,
          isolate: false,
        },
      },
      { test: { ...SHARED, name: 'slow', include: SLOW } },
    ],
  },
});
