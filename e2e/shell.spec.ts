import { answer, field, goTo, heading, link } from './support/steps';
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

test('an unknown address leads back to Home', async ({ org, openAs }) => {
  const page = await openAs(org.worker);
  await page.goto('/no/such/page');
  await link(page, 'Go to Home').click();
  await expect(heading(page, 'Home')).toBeVisible();
});
