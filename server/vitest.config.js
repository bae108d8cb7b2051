import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/check-postgres.js',
    // Each file runs a server or two, and each server holds up to 11 of PostgreSQL's 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
