import { answer, button, field, goTo, heading, link, signIn, text } from './support/steps';
import { expect, test } from './support/test';

test('the web app can be installed', async ({ org, openAs }) => {
  const page = await openAs(org.worker);
  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // A test's browser profile is a private one, which is the only thing in the way.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
});

test("the browser's Back retraces every step, and asks before it loses typing", async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.worker, { device: 'desk' });
  const trail = [
    'My Certifications',
    'Profile',
    'Home',
    'Profile',
    'My Certifications',
    'Home',
    'Profile',
    'My Certifications',
  ];
  for (const name of trail) {
    await goTo(page, name);
    await expect(page).toHaveTitle(`${name} · Training Safety Compliance`);
  }
  await link(page, 'Add certificate').click();
  await field(page, 'Name').fill('Half typed');
  await page.evaluate(() => history.back());
  await answer(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Half typed');
  await expect(page).toHaveURL('/certificates/new');
  await page.evaluate(() => history.back());
  await answer(page, 'Discard');

  for (const name of trail.toReversed()) {
    await expect(heading(page, name)).toBeVisible();
    await page.goBack();
  }
  await expect(heading(page, 'Home')).toBeVisible();
});

test('the sidebar asks before it loses typing, and a slow save leaves other screens alone', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.admin, { device: 'desk' });
  let held;
  await page.route('**/api/users', (route) =>
    route.request().method() === 'POST' ? (held = route) : route.fallback(),
  );
  async function startAdding(name) {
    await goTo(page, 'People');
    await link(page, 'Add person').click();
    await field(page, 'Name').fill(name);
  }
  async function save() {
    held = undefined;
    await button(page, 'Save').click();
    await expect.poll(() => Boolean(held)).toBe(true);
  }

  await startAdding('Ines Okafor');
  await goTo(page, 'Reports');
  await answer(page, 'Keep editing');
  await save();
  await goTo(page, 'Folders');
  await Promise.all([page.waitForResponse(/changes/), held.continue()]);
  await goTo(page, 'Reports');
  await page.goBack();
  await expect(heading(page, 'Folders')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Ines Okafor')).toBeVisible();

  await startAdding('Given Up');
  await goTo(page, 'Reports');
  await answer(page, 'Discard');
  await expect(heading(page, 'Reports')).toBeVisible();

  await startAdding('Never Saved');
  await save();
  await button(page, 'Back').click();
  await expect(heading(page, 'People')).toBeVisible();
  await held.abort();
  await expect(text(page, /^Saving your last change failed/).first()).toBeVisible();
});

test('an unknown address leads back to Home', async ({ org, openAs }) => {
  const page = await openAs(org.worker);
  await page.goto('/no/such/page');
  await link(page, 'Go to Home').click();
  await expect(heading(page, 'Home')).toBeVisible();
});

test('Sign in takes at most 600 KB of gzipped JavaScript', async ({ newDevice }) => {
  const page = await newDevice({ extraHTTPHeaders: { 'accept-encoding': 'gzip' } });
  const scripts = [];
  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request));
  await page.goto('/');
  await expect(heading(page, 'Sign in')).toBeVisible();
  let bytes = 0;
  for (const script of scripts) {
    expect((await script.response()).headers()['content-encoding']).toBe('gzip');
    bytes += (await script.sizes()).responseBodySize;
  }
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(600_000);
});

test('a download cut short is tried again, and then no screen needs the network', async ({
  server,
  org,
  browser,
}) => {
  // Not `newDevice`, which would fail on the browser's report of the lost request.
  const page = await browser.newPage({ baseURL: server.url, serviceWorkers: 'block' });
  await page.goto('/sign-in');
  await page.route('**/*.js', (route) => route.abort(), { times: 1 });
  await signIn(page, { ...org.worker, password: await server.choosePassword(org.worker) });
  await expect(heading(page, 'The app could not be downloaded')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(heading(page, 'Home')).toBeVisible();
  await page.context().setOffline(true);
  await goTo(page, 'Lone Worker');
  await expect(heading(page, 'Lone Worker')).toBeVisible();
  await page.close();
});
