import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import { DEVICES } from './screens';

// Node and the browser each carry zone data of their own, and some releases differ about Vancouver.
export const TIME_ZONE = 'America/Los_Angeles';

export interface DeviceOptions extends BrowserContextOptions {
  device?: keyof typeof DEVICES;
}

/** Keeping the app for offline use is a fifth of a short test's work, so it waits for `goOffline`. */
function putOffInstalling() {
  if (window !== top || !navigator.serviceWorker) return;
  const { serviceWorker } = navigator;
  const register = serviceWorker.register.bind(serviceWorker);
  const asked = new Promise((resolve) => (window.installApp = resolve));
  serviceWorker.register = (...args) => asked.then(() => register(...args));
}

/** Opens devices, and collects their console errors and requests to outside hosts as `problems`. */
export function watchedDevices(browser: Browser, baseURL: string, courseMayLogErrors = false) {
  const contexts: BrowserContext[] = [];
  const problems: string[] = [];

  function watch(context: BrowserContext) {
    context.on('weberror', (error) => problems.push(error.error().stack ?? error.error().message));
    context.on('console', (message) => {
      const { url } = message.location();
      // The browser itself logs each API call that is refused or made offline.
      const apiCall = message.text().startsWith('Failed to load resource') && url.includes('/api/');
      const excused = courseMayLogErrors && !url.startsWith(`${baseURL}/`);
      if (message.type() === 'error' && !apiCall && !excused)
        problems.push(`${message.text()} (${url})`);
    });
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost')
        problems.push(`Request to ${request.url()}`);
    });
  }

  return {
    problems,
    async open({ device = 'phone', ...options }: DeviceOptions = {}) {
      const context = await browser.newContext({
        baseURL,
        locale: 'en-GB',
        timezoneId: TIME_ZONE,
        ...DEVICES[device],
        ...options,
      });
      contexts.push(context);
      watch(context);
      await context.addInitScript(putOffInstalling);
      return context.newPage();
    },
    pages: () => contexts.flatMap((context) => context.pages()),
    close: () => Promise.all(contexts.map((context) => context.close())),
  };
}
