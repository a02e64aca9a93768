import { listCertificates, putMfaPolicy, resetMfa } from '@safety/contract';
import { MINUTE } from '@safety/domain';
import { authenticator, STEP, withMailCodes } from '@safety/testing/accounts';
import { loneSession } from '@safety/testing/lone-worker';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { save } from './support/files';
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
  link,
  signIn,
  signOut,
  text,
} from './support/steps';
import { expect, test } from './support/test';

const RECOVERY_CODE = /\w{4}(?:-\w{4}){3}/;
const codesIn = (words: string) => words.match(new RegExp(RECOVERY_CODE, 'g'));
const shownCodes = async (page) => codesIn(await text(page, RECOVERY_CODE).innerText());

async function scan(picture) {
  const { data, info } = await sharp(await picture.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

async function enter(page, label, value) {
  await field(page, label).fill(value);
  await page.keyboard.press('Enter');
}

test('acceptance 11: with an authenticator app set up, signing in takes the code step', async ({
  server,
  org: { worker },
  openAs,
}) => {
  server.clock.set(server.clock.now());
  const page = await openAs(worker);
  await page.goto('/profile/security');
  await link(page, 'Set up').click();
  await enter(page, 'Password', 'not the password');
  await expect(field(page, 'Password')).toHaveAccessibleDescription(/Wrong password/);
  await checkScreen(page, 'mfa-method');
  await enter(page, 'Password', worker.password);

  const uri = await scan(page.getByRole('img', { name: 'QR code' }));
  const code = authenticator(server, uri);
  await expect(
    text(page, new URL(uri).searchParams.get('secret').match(/.{4}/g).join(' ')),
  ).toBeVisible();
  await expect(button(page, 'Open authenticator app')).toBeVisible();
  await checkScreen(page, 'mfa-qr');
  await enter(page, '6-digit code', code());
  const codes = await shownCodes(page);
  expect(codes).toHaveLength(10);
  expect(codesIn(String((await save(button(page, 'Save a copy'))).bytes))).toEqual(codes);
  await checkScreen(page, 'mfa-recovery-codes');
  await button(page, 'I have saved them').click();
  await expect(text(page, '10 of 10 left')).toBeVisible();

  await signOut(page);
  await signIn(page, worker);
  await enter(page, '6-digit code', code());
  await expect(text(page, 'wait for the next one')).toBeVisible();
  await checkScreen(page, 'code-step');
  server.clock.advance(STEP);
  await enter(page, '6-digit code', code());
  await expect(heading(page, 'Home')).toBeVisible();

  await test.step('a forgotten password does not skip it, and a recovery code does for a code', async () => {
    await signOut(page);
    await link(page, 'Forgot your password?').click();
    await expect(heading(page, 'Forgot your password?')).toBeVisible();
    await enter(page, 'E-mail', worker.email);
    await expect(text(page, 'Check your mail')).toBeVisible();
    await checkScreen(page, 'forgot-password');
    await page.goto((await server.mailbox.next(worker.email, /Reset/)).link);
    await enter(page, 'New password', 'gravel pit at dawn');
    await button(page, 'Use a recovery code').click();
    await enter(page, 'Recovery code', codes[0]);
    await expect(heading(page, 'Home')).toBeVisible();
  });

  await test.step('new codes and turning it off ask for the password', async () => {
    await page.goto('/profile/security');
    await expect(text(page, '9 of 10 left')).toBeVisible();
    await button(page, 'New recovery codes').click();
    await enter(page, 'Password', 'gravel pit at dawn');
    expect(await shownCodes(page)).not.toContain(codes[1]);
    await checkScreen(page, 'mfa-new-codes');
    await answer(page, 'I have saved them');
    await button(page, 'Turn off').click();
    await enter(page, 'Password', 'gravel pit at dawn');
    await expect(link(page, 'Set up')).toBeVisible();
  });
});

test('when MFA becomes required, queued work arrives and the person is led to set it up', async ({
  server,
  org: { admin, worker },
  openAs,
}) => {
  const page = await openAs(worker);
  const mailedCode = async () => (await server.mailbox.next(worker.email, /sign-in code/)).code;
  async function setUpByMail() {
    await expect(text(page, 'Your organization requires multi-factor sign-in')).toBeVisible();
    await page.getByRole('radio', { name: 'Codes by e-mail' }).click();
    await checkScreen(page, 'mfa-required');
    await enter(page, 'Password', worker.password);
    await enter(page, '6-digit code', await mailedCode());
    await button(page, 'I have saved them').click();
    await goTo(page, 'Home');
    await expect(text(page, 'Nothing waiting to sync')).toBeVisible();
  }

  await goOffline(page);
  await queueCertificate(page);
  await withMailCodes(server, admin);
  await admin.call(putMfaPolicy, { body: { required: true } });
  await goOnline(page);
  await expect
    .poll(async () => (await admin.call(listCertificates, { query: {} })).items)
    .toHaveLength(1);
  await setUpByMail();

  await test.step("after an admin's reset, the next sign-in starts with the setup", async () => {
    await admin.call(resetMfa, { params: { id: worker.id } });
    await page.reload();
    await signIn(page, worker);
    await setUpByMail();
  });

  await test.step('a mailed code signs in, but not after ten minutes', async () => {
    await signOut(page);
    await signIn(page, worker);
    const stale = await mailedCode();
    server.clock.advance(10 * MINUTE);
    await enter(page, '6-digit code', stale);
    await expect(text(page, 'That sign-in has expired')).toBeVisible();
    await enter(page, 'Password', worker.password);
    await mailedCode();
    await button(page, 'Send a new code').click();
    await expect(text(page, 'A new code was mailed')).toBeVisible();
    await enter(page, '6-digit code', await mailedCode());
    await expect(heading(page, 'Home')).toBeVisible();
  });
});

test('a lone worker who signs in owing MFA can call for help before setting it up', async ({
  server,
  org: { admin, worker },
  newDevice,
}) => {
  worker.password = await server.choosePassword(worker);
  const session = loneSession(server, worker);
  await session.start();
  await withMailCodes(server, admin);
  await admin.call(putMfaPolicy, { body: { required: true } });

  const page = await newDevice();
  await page.goto('/sign-in');
  await signIn(page, worker);
  await expect(text(page, 'Your organization requires multi-factor sign-in')).toBeVisible();
  await button(page, 'I need help').click();
  await expect(text(page, 'Alert raised')).toBeVisible();
  expect((await session.read()).state).toBe('alert');
});
