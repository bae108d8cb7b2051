import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { dir: 'contract', testTimeout: 60_000, hookTimeout: 120_000, maxWorkers: 2 },
});
