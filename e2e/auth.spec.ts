import { listCertificates, login } from '@safety/contract';
import { DAY } from '@safety/domain';
import { saveCertificate } from '@safety/testing/certificates';
import { queueCertificate } from './support/queued-work';
import { checkScreen } from './support/screens';
import {
  answer,
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  heading,
  item,
  link,
  signIn,
  signOut,
  text,
} from './support/steps';
import { expect, test } from './support/test';

const holders = async ({ admin }) =>
  (await admin.call(listCertificates, { query: {} })).items.map(({ userId }) => userId);

test('an invitation link leads to Home, once', async ({ server, org, newDevice }) => {
  const page = await newDevice();
  const { link: address } = await server.mailbox.next(org.worker.email);
  await page.goto(address);
  await field(page, 'New password').fill('passwordpassword');
  await button(page, 'Save and sign in').click();
  await expect(field(page, 'New password')).toHaveAccessibleDescription(/too common/);
  await checkScreen(page, 'invitation');
  await field(page, 'New password').fill('gravel pit at dawn');
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle('Home · Training Safety Compliance');

  await page.goto(address);
  await field(page, 'New password').fill('another long password');
  await button(page, 'Save and sign in').click();
  await expect(text(page, 'This link has been used or has expired')).toBeVisible();
});

test('sign-in tells a wrong password, a locked account and no connection apart', async ({
  server,
  org,
  newDevice,
}) => {
  const page = await newDevice();
  const wrong = { email: org.worker.email, password: 'not the password' };
  await page.goto('/');
  await signIn(page, wrong);
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
  await checkScreen(page, 'sign-in');

  await Promise.allSettled(
    Array.from({ length: 9 }, () => server.stranger(login, { body: wrong })),
  );
  await signIn(page, wrong);
  await expect(page.getByRole('alert')).toContainText('This account is locked');

  await page.context().setOffline(true);
  await signIn(page, wrong);
  await expect(page.getByRole('alert')).toHaveText('Sign-in unavailable, try again');
});

test('a link that is opened while signed out is followed after signing in', async ({
  server,
  org,
  newDevice,
}) => {
  const { id } = await saveCertificate(org.worker, { name: 'First aid' });
  const page = await newDevice();
  await page.goto(`/certificates?id=${id}`);
  await signIn(page, { ...org.worker, password: await server.choosePassword(org.worker) });
  await expect(heading(page, 'First aid')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'My Certifications')).toBeVisible();
});

test("on a shared tablet, the next person neither sees nor sends the last one's work", async ({
  server,
  org,
  openAs,
}) => {
  const page = await openAs(org.worker, { device: 'tablet' });
  await goOffline(page);
  await queueCertificate(page);
  await signOut(page);
  await expect(text(page, '1 item on this device is still unsent')).toBeVisible();

  await goOnline(page);
  await signIn(page, { ...org.colleague, password: await server.choosePassword(org.colleague) });
  await expect(text(page, 'Nothing waiting to sync')).toBeVisible();
  await goTo(page, /Certific/);
  await expect(text(page, 'No certificates yet')).toBeVisible();
  await signOut(page);
  expect(await holders(org)).toEqual([]);

  await signIn(page, org.worker);
  await expect(text(page, 'Nothing waiting to sync')).toBeVisible();
  expect(await holders(org)).toEqual([org.worker.id]);
});

test('a refused token signs out every tab and keeps the queue', async ({ server, org, openAs }) => {
  const page = await openAs(org.worker);
  await goOffline(page);
  await queueCertificate(page);
  const other = await page.context().newPage();
  await other.goto('/certificates');
  await expect(item(other, 'Unsent ticket')).toContainText('Queued');
  await server.sql('delete from sessions where user_id = $1', org.worker.id);

  await goOnline(page);
  for (const tab of [page, other])
    await expect(text(tab, '1 item on this device is still unsent')).toBeVisible();
  await signIn(page, org.worker);
  for (const tab of [page, other]) await expect(text(tab, 'Nothing waiting to sync')).toBeVisible();
  expect(await holders(org)).toEqual([org.worker.id]);
});

test('a session works offline for 30 days from its last renewal, whatever is done to the clock', async ({
  server,
  org,
  openAs,
}) => {
  const page = await openAs(org.worker);
  async function reopenAt(time) {
    await page.clock.setFixedTime(time);
    await page.reload();
    await expect(heading(page, 'Home').or(heading(page, 'Sign in'))).toBeVisible();
  }

  server.clock.advance(20 * DAY);
  const renewal = page.waitForResponse('**/auth/renew');
  await reopenAt(Date.now() + 20 * DAY);
  await renewal;
  await goOffline(page);
  await reopenAt(Date.now() + 49 * DAY);
  await reopenAt(0);
  await goTo(page, 'Home');
  await reopenAt(2 * DAY);
  await expect(text(page, 'This device has been offline for 30 days')).toBeVisible();
});

test('a person signs out another device, and changes their password', async ({
  org: { worker },
  openAs,
}) => {
  const phone = await openAs(worker, {
    userAgent:
      'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
  });
  const desk = await openAs(worker, { device: 'desk' });
  await desk.goto('/profile/security');
  await expect(item(desk, 'This device')).toBeVisible();
  await checkScreen(desk, 'security');
  await button(desk, 'Sign out Chrome · Android').click();
  await answer(desk, 'Sign out');
  await expect(text(desk, 'Chrome · Android is signed out')).toBeVisible();
  await phone.reload();
  await expect(text(phone, 'You were signed out')).toBeVisible();

  await link(desk, 'Change password').click();
  await field(desk, 'Current password').fill('not the password');
  await field(desk, 'New password').fill('gravel pit at dawn');
  await button(desk, 'Change password').click();
  await expect(field(desk, 'Current password')).toHaveAccessibleDescription(/Wrong password/);
  await checkScreen(desk, 'change-password');
  await field(desk, 'Current password').fill(worker.password);
  await button(desk, 'Change password').click();
  await expect(
    desk.getByRole('list', { name: 'Signed-in devices' }).getByRole('listitem'),
  ).toHaveCount(1);
  await signIn(phone, { ...worker, password: 'gravel pit at dawn' });
  await expect(heading(phone, 'Home')).toBeVisible();
});
