import { defineConfig } from 'vitest/config';

/** These replace a module, which must not reach another file. */
const MOCKING = ['apps/*/src/**/{from-a,on}-device.test.ts'];

const common = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000, interval: 20 } },
  restoreMocks: true,
  // Far from UTC and from the test organizations' zone, so that a date read as a time shifts.
  env: { TZ: 'Pacific/Auckland' },
};

export default defineConfig({
  test: {
    globalSetup: 'testing/template-database.ts',
    // Each runs a server or two, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...common,
          name: 'shared',
          include: ['{packages/*/src,apps/*/src,integrations/src,dev}/**/*.test.ts'],
          exclude: MOCKING,
          // Loading the server takes longer than most files' tests.
          isolate: false,
        },
      },
      { test: { ...common, name: 'isolated', include: MOCKING } },
    ],
  },
});
