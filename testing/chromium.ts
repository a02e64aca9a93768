import { readEnvironment } from '@safety/server';
import which from 'which';

const executablePath =
  readEnvironment().CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

/** CHROMIUM_PATH, else a Chromium on PATH, else an installed Chrome. */
export const launchOptions = executablePath ? { executablePath } : { channel: 'chrome' };
