import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from '@safety/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './testing/template-database.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism() > 3 ? 3 : 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  // The month is the longest run that cannot be split, so it starts first.
  projects: [
    { name: 'month', testDir: 'e2e/month' },
    { name: 'features', testIgnore: 'e2e/month/*' },
  ],
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
