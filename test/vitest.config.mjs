import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    dir: 'contract',
    globalSetup: '../server/test/support/template-database.js',
    // A worker hands its server on from file to file, so more workers would only start more servers.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
