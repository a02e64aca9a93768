import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*/src,apps/*/src,integrations/src,dev}/**/*.test.ts'],
    globalSetup: 'testing/template-database.ts',
    // Each runs a server or two, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    // Far from UTC and from the test organizations' zone, so that a date read as a time shifts.
    env: { TZ: 'Pacific/Auckland' },
  },
});
