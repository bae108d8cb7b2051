import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium.js';

export default defineConfig({
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 60_000,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Without --disable-gpu, a machine that has none spends its time emulating one.
      args: ['--disable-background-networking', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'export', testDir: 'e2e/app/support', testMatch: 'export.setup.js', timeout: 900_000 },
    {
      name: 'app',
      testDir: 'e2e/app',
      dependencies: ['export'],
      use: { viewport: { width: 390, height: 844 } },
    },
    { name: 'owner', testDir: 'e2e/owner' },
    { name: 'operator', testDir: 'e2e/operator' },
    { name: 'public', testDir: 'e2e/public' },
    { name: 'demo', testDir: 'e2e/demo', timeout: 600_000 },
  ],
});
