import { endLoneSession, putPlan, updateProfile } from '@safety/contract';
import { later, MINUTE, SECOND } from '@safety/domain';
import { close, inboxOf, loneSession, sweepAt } from '@safety/testing/lone-worker';
import { TIME_ZONE } from './support/devices';
import { alarmBanner, loneBar } from './support/lone-worker';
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
  list,
  radio,
  setDiskFull,
  signIn,
  signOut,
  text,
  wake,
} from './support/steps';
import { expect, test } from './support/test';

/** Answers a function that says how many sounds and which notifications the page has made. */
async function listenTo(page) {
  await page.evaluate(() => {
    window.heard = { sounds: 0, notes: [] };
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (...args) {
      window.heard.sounds++;
      start.apply(this, args);
    };
    window.Notification = Object.assign(
      function (title) {
        window.heard.notes.push(title);
        this.close = () => undefined;
      },
      { permission: 'granted', requestPermission: async () => 'granted' },
    );
  });
  return () => page.evaluate(() => window.heard);
}

const clockText = (instant) =>
  new Date(instant).toLocaleTimeString('en-GB', {
    timeZone: TIME_ZONE,
    hour: 'numeric',
    minute: '2-digit',
  });

test.beforeEach(async ({ org }) => {
  await org.supervisor.call(updateProfile, { body: { phone: '+1 604 555 0100' } });
  await org.worker.call(updateProfile, { body: { phone: '(604) 555-0199' } });
});

test('acceptance 8: 20 minutes after a missed check-in the supervisor is alerted', async ({
  server,
  org,
  openAs,
}) => {
  const [worker, supervisor] = await Promise.all([
    openAs(org.worker, {
      permissions: ['geolocation'],
      geolocation: { latitude: 49.2827, longitude: -123.1207, accuracy: 12 },
    }),
    openAs(org.supervisor, { device: 'desk' }),
  ]);
  const heard = await listenTo(supervisor);
  const start = server.clock.now();
  const alertAt = later(start, 35 * MINUTE);
  server.clock.set(start);

  await worker.goto('/lone-worker');
  await radio(worker, 'Other').click();
  await field(worker, 'Minutes between check-ins').fill('10');
  await button(worker, 'Start session').click();
  await expect(text(worker, 'Enter a whole number of minutes from 15 to 240.')).toBeVisible();
  await radio(worker, '15 min').click();
  await field(worker, 'Task and place').fill('Valve pit 7, north fence');
  await button(worker, 'Start session').click();
  await expect(heading(worker, 'Monitored')).toBeVisible();
  await expect(
    text(worker, `Sam Supervisor will be alerted at ${clockText(alertAt)}`),
  ).toBeVisible();

  await goTo(supervisor, 'Profile');
  await sweepAt(server, later(alertAt, -SECOND));
  expect(await inboxOf(org.supervisor)).toEqual([]);
  await worker.goto('/');
  await expect(loneBar(worker)).toContainText('Check-in overdue');
  await expect(
    item(worker, `Check-in due at ${clockText(later(start, 15 * MINUTE))}`),
  ).toBeVisible();
  await expect(alarmBanner(supervisor)).toBeHidden();
  await checkScreen(worker, 'lone-bar');

  // From here the server's own timer and the app's own poll do the work.
  server.clock.advance(SECOND);
  await expect(alarmBanner(supervisor)).toContainText('Wren Worker: Missed check-in');
  await expect.poll(async () => (await heard()).sounds).toBeGreaterThan(0);
  await server.mailbox.next(org.supervisor.email, /Wren Worker: Missed check-in/);

  await link(alarmBanner(supervisor), 'Open').click();
  await wake(supervisor);
  await expect(text(supervisor, 'Valve pit 7, north fence')).toBeVisible();
  await expect(link(supervisor, 'Call Wren Worker')).toHaveAttribute('href', 'tel:6045550199');
  await expect(text(supervisor, /^\d+ min old, within 12 m$/)).toBeVisible();
  await expect(link(supervisor, 'Open map')).toHaveAttribute('href', /49\.28270%2C-123\.12070/);
  await expect(item(supervisor, 'E-mail sent')).toContainText('SMS not set up');

  await button(supervisor, 'Close alert').click();
  await radio(supervisor, 'Keep monitoring').click();
  await radio(supervisor, 'Reached them, and they are safe').click();
  await answer(supervisor, 'Close alert');
  await expect(item(supervisor, 'closed the alert and restarted the interval')).toBeVisible();
  await wake(worker);
  await expect(loneBar(worker)).toContainText('Monitored');
  expect(await inboxOf(org.supervisor)).toMatchObject([{ raisedAt: alertAt, outcome: 'safe' }]);

  const [{ sessionId }] = await inboxOf(org.supervisor);
  const end = { id: crypto.randomUUID(), sessionId, at: server.clock.now() };
  await org.worker.call(endLoneSession, { body: end });
  await wake(worker);
  await expect(loneBar(worker)).toContainText('No longer monitored');
  await worker.reload();
  await expect(loneBar(worker)).toContainText('No longer monitored');
});

test('the worker is told only what the server has confirmed, with no signal, space or sign-in', async ({
  server,
  org,
  openAs,
}) => {
  const page = await openAs(org.worker);
  await link(page, 'Working alone?').click();
  await expect(text(page, /Sam Supervisor will be alerted/)).toBeVisible();
  await goOffline(page);
  await button(page, 'Start session').click();
  await expect(heading(page, 'Not monitored yet')).toBeVisible();
  await goOnline(page);
  await expect(heading(page, 'Monitored')).toBeVisible();
  await expect(text(page, 'Location is not allowed. The session runs without it.')).toBeVisible();

  await goOffline(page);
  await button(page, 'Check in').click();
  await expect(heading(page, 'Check-in not delivered')).toBeVisible();
  await goTo(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('monitoring goes on after you sign out');
  await button(loneBar(page), 'I need help').click();
  await expect(loneBar(page)).toContainText('Help NOT sent');
  await page.reload();
  await expect(loneBar(page)).toContainText('Help NOT sent');
  await expect(link(loneBar(page), 'Call Sam')).toHaveAttribute('href', 'tel:+16045550100');
  await expect(link(loneBar(page), 'Text')).toHaveAttribute(
    'href',
    /^sms:\+16045550100.*need%20help/,
  );
  await checkScreen(page, 'lone-help-unsent');
  await goOnline(page);
  await expect(loneBar(page)).toContainText('Alert raised');
  expect(await inboxOf(org.supervisor)).toMatchObject([{ title: 'Needs help', round: 1 }]);

  await goOffline(page);
  await setDiskFull(page, true);
  await button(loneBar(page), 'I need help').click();
  await expect(loneBar(page)).toContainText('Help NOT sent');
  await goOnline(page);
  await expect(loneBar(page)).toContainText('Alert raised');
  expect(await inboxOf(org.supervisor)).toMatchObject([{ round: 2 }]);
  await setDiskFull(page, false);

  await close(org.supervisor, (await inboxOf(org.supervisor))[0].id, { resume: true });
  await wake(page);
  await expect(loneBar(page)).toContainText('Monitored');
  const endSignIns = () => server.sql('delete from sessions where user_id = $1', org.worker.id);
  await endSignIns();
  await wake(page);
  await expect(
    text(page, /^Sign in and check in by .*\d:\d\d, or an alert is raised at/),
  ).toBeVisible();
  await expect(link(page, 'Call Sam')).toBeVisible();
  await checkScreen(page, 'lone-signed-out');

  await signIn(page, org.worker);
  await expect(loneBar(page)).toContainText('Monitored');
  await goOffline(page);
  await button(loneBar(page), 'I need help').click();
  await endSignIns();
  await goOnline(page);
  await expect(text(page, 'It goes out when you sign in again. Call someone now.')).toBeVisible();
  await signIn(page, { ...org.colleague, password: await server.choosePassword(org.colleague) });
  await signOut(page);
  await expect(text(page, 'Wren Worker: Help NOT sent')).toBeVisible();
  await signIn(page, org.worker);
  await expect(loneBar(page)).toContainText('Alert raised');
});

test('a session from another device reminds, outlasts the plan, and ends', async ({
  server,
  org,
  openAs,
}) => {
  const session = loneSession(server, org.worker);
  await session.start({ endsAt: later(server.clock.now(), 10 * MINUTE) });
  await org.admin.call(putPlan, { body: { plan: 'free', planActive: true } });
  const page = await openAs(org.worker);
  await page.clock.install();
  await page.goto('/lone-worker');
  await expect(heading(page, 'Monitored')).toBeVisible();
  const heard = await listenTo(page);

  server.clock.advance(10 * MINUTE);
  await page.clock.fastForward(10 * MINUTE);
  await expect.poll(heard).toEqual({ sounds: 1, notes: ['End time reached'] });
  await expect(heading(page, 'End time reached')).toBeVisible();
  await button(page, 'Check in').click();
  await expect(heading(page, 'Now end the session, or choose to keep working')).toBeVisible();
  await expect(button(page, 'End session')).toBeInViewport();
  await checkScreen(page, 'lone-past-end');
  await button(page, 'Keep working past the end time').click();
  await expect(heading(page, 'Monitored')).toBeVisible();

  await button(page, 'End session').click();
  await expect(text(page, 'End this session?')).toBeVisible();
  await button(page, 'End session').click();
  await expect(text(page, 'You are not being monitored')).toBeVisible();
  await expect(text(page, /on the Free plan/)).toBeVisible();
  await expect(button(page, 'Start session')).toBeHidden();
  await page.clock.fastForward(60 * MINUTE);
  expect((await heard()).notes).toHaveLength(1);

  await link(page, 'My past sessions').click();
  await link(page, 'Wren Worker').click();
  await expect(item(page, 'Checked in')).toHaveCount(2);
});

test('an alarm outlasts a reload with no signal, until the server says that it is closed', async ({
  server,
  org,
  openAs,
}) => {
  const session = loneSession(server, org.worker);
  await session.start();
  await session.help();
  const page = await openAs(org.supervisor);
  await expect(alarmBanner(page)).toContainText('Wren Worker: Needs help');
  await goOffline(page);
  await page.reload();
  await expect(alarmBanner(page)).toContainText(/Wren Worker: Needs help.*May be out of date/);
  await checkScreen(page, 'alarm-offline');
  await link(alarmBanner(page), 'Open').last().click();
  await expect(text(page, /^This needs a connection.*out of date/)).toBeVisible();
  await expect(text(page, /^This needs a connection/)).toHaveCount(1);
  await expect(link(page, 'Call Wren Worker')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'alert-offline');
  await button(page, 'Silence').click();
  await expect(button(page, 'Silence')).toBeHidden();
  await goTo(page, 'Home');
  await expect(alarmBanner(page)).toContainText('Needs help');
  await close(org.supervisor, (await inboxOf(org.supervisor))[0].id, { resume: true });
  await goOnline(page);
  await expect(alarmBanner(page)).toBeHidden();
});

test('Sign in gives the deadline in the worker’s language, not the device’s', async ({
  server,
  org: { worker },
  openAs,
}) => {
  await loneSession(server, worker).start();
  const page = await openAs(worker);
  await goTo(page, 'Profile');
  await radio(page, 'Français').click();
  await expect(button(page, 'J’ai besoin d’aide')).toBeVisible();
  // Sign in's note is stored just after the screen is drawn, and a reload would cut that short.
  const storedNote = () =>
    new Promise((resolve) => {
      indexedDB.open('vault').onsuccess = ({ target: { result } }) => {
        const reading = result.transaction('values').objectStore('values').get('lone-worker-notes');
        reading.onsuccess = () => resolve(reading.result);
      };
    });
  await expect.poll(() => page.evaluate(storedNote)).toMatch(/Sam.*"language":"fr"/);
  // With the app closed, only its next start can meet the refusal.
  await page.goto('about:blank');
  await server.sql('delete from sessions where user_id = $1', worker.id);
  await page.goto('/profile');
  await expect(button(page, 'Se connecter')).toBeVisible();
  await expect(link(page, 'Appeler Sam')).toBeVisible();
  await checkScreen(page, 'lone-signed-out-french');
  await page.getByRole('alert').getByRole('button').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  // The warning that the sign-in has ended is left, and is announced as an error is.
  await expect(page.getByRole('alert')).toHaveCount(1);
});

test('an admin watches the board and sends a test alert', async ({ server, org, openAs }) => {
  await loneSession(server, org.colleague).start({ intervalMin: 60, note: 'Meter readings' });
  const session = loneSession(server, org.worker);
  await session.start({ intervalMin: 120, note: 'Valve pit 7' });
  const page = await openAs(org.admin);
  await goTo(page, 'Lone Worker');
  await link(page, 'Who is working alone').click();
  const rows = list(page, 'Who is working alone').getByRole('listitem');
  await expect(rows).toHaveText([/Cole Colleague.*On time/, /Wren Worker.*On time/]);
  await session.help();
  await wake(page);
  await expect(rows).toHaveText([/Wren Worker.*Alert/, /Cole Colleague/]);
  await checkScreen(page, 'lone-board');

  await goTo(page, 'Alerts');
  await button(page, 'Send a test alert').click();
  await answer(page, 'Send');
  await expect(heading(page, 'Test alert')).toBeVisible();
  await server.mailbox.next(org.supervisor.email, /^Test alert$/);
  await wake(page);
  await expect(item(page, 'Sam Supervisor')).toContainText('E-mail sent');
  await checkScreen(page, 'alert-test');
  await button(page, 'Close alert').click();
  await answer(page, 'Close alert');
  await expect(text(page, 'Dealt with')).toBeVisible();
});
