import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from '@safety/testing/chromium';

// Each new window would otherwise start processes for its address bar, and a spare one.
const COSTLY = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'];
// Chromium reads only the last --disable-features, so ours repeats what we need of Playwright's.
const DISRUPTIVE = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];
const args = [
  '--disable-gpu',
  // A page lives for seconds, too short to repay optimizing its code.
  '--js-flags=--max-lazy --no-opt --no-maglev',
  '--force-prefers-reduced-motion',
  '--use-fake-device-for-media-stream',
  `--disable-features=${[...COSTLY, ...DISRUPTIVE].join()}`,
];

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
  use: {
    launchOptions: { ...launchOptions, args },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
