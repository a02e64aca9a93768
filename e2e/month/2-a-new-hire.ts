import { attach, photo } from '../support/files';
import { signDocument } from '../support/forms';
import { checkScreen } from '../support/screens';
import {
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  item,
  link,
  list,
  select,
  text,
  tick,
} from '../support/steps';
import { acceptInvitation, expect, sync, test } from './story';

test('Wren is hired, and her phone says what she lacks', async ({ june, server, desk, phone }) => {
  await june(3, '07:30');
  await goTo(desk, 'People');
  await expect(item(desk, 'José Núñez')).toContainText('Rigger');
  await checkScreen(desk, 'people');
  await link(desk, 'Add person').click();
  await field(desk, 'Name').fill('Wren Walker');
  await field(desk, 'E-mail').fill('SAM@example.com');
  await field(desk, 'Job title').fill('fork');
  await button(desk, 'Forklift operator').click();
  await tick(desk, 'Choose teams', 'Yard crew');
  await field(desk, 'Phone').fill('604 555 0199');
  await select(desk, 'Site', 'Harbour yard');
  await button(desk, 'Add and invite').click();
  await expect(text(desk, 'Someone already has this e-mail address.')).toBeVisible();
  await checkScreen(desk, 'person-editor');
  await field(desk, 'E-mail').fill('wren@example.com');
  await button(desk, 'Add and invite').click();
  await expect(button(desk, 'Resend invitation')).toBeVisible();

  await acceptInvitation(phone, await server.mailbox.next('wren@example.com'));
  await expect(text(phone, '0 of 3 requirements met for Harbour yard')).toBeVisible();
  await expect(list(phone, 'Reasons').getByRole('listitem')).toHaveText([
    /First aid.*Missing/,
    /Forklift licence.*Missing/,
    /Lockout.*Not signed/,
  ]);
  await checkScreen(phone, 'home-not-ready');
});

test('with no signal, she enters her tickets and signs the procedure', async ({ phone }) => {
  const reasons = list(phone, 'Reasons');
  await expect(item(reasons, 'Lockout')).toContainText('Available offline');
  await expect(list(phone, 'To read and sign')).toBeHidden();
  await goOffline(phone);
  for (const name of ['First aid', 'Forklift licence']) {
    await link(reasons, name).click();
    await expect(field(phone, 'Name')).toHaveValue(name);
    await field(phone, 'Issuer').fill('Harbour School');
    await field(phone, 'Issue date').fill('2025-10-15');
    await field(phone, 'Expiry date').fill('2028-10-15');
    await attach(button(phone, 'Choose file'), await photo());
    await expect(button(phone, 'Remove Photo')).toBeVisible();
    await button(phone, 'Save').click();
    await expect(item(reasons, name)).toContainText('It cannot count until it has synced');
  }
  await link(reasons, 'Lockout').click();
  await signDocument(phone, 'Isolate, then lock');
  await expect(text(phone, /^Queued$/)).toBeVisible();
  await checkScreen(phone, 'document-signed');

  await phone.goto('/');
  await expect(text(phone, '3 unsynced items')).toBeVisible();
  await expect(text(phone, 'From records of')).toBeVisible();
  await checkScreen(phone, 'home-offline');
  await goOnline(phone);
  await expect(reasons.getByRole('listitem')).toHaveText([
    /First aid.*Awaiting verification/,
    /Forklift licence.*Awaiting verification/,
  ]);
  await expect(text(phone, /^Not ready$/)).toBeVisible();
});

test('she is Ready once Sam has checked them', async ({ tablet, phone }) => {
  await sync(tablet);
  await goTo(tablet, 'Team');
  await expect(item(tablet, 'Wren Walker')).toContainText('Not ready');
  await checkScreen(tablet, 'team');
  await goTo(tablet, 'To verify');
  await expect(tablet.getByRole('img', { name: 'First aid' })).toBeAttached();
  await checkScreen(tablet, 'verify');
  await button(tablet, 'Verify').click();
  await expect(tablet.getByRole('img', { name: 'Forklift licence' })).toBeAttached();
  await link(tablet, 'Correct the details').click();
  await field(tablet, 'Expiry date').fill('2027-10-15');
  await expect(link(tablet.getByRole('navigation'), 'To verify')).toHaveAttribute('aria-current');
  await button(tablet, 'Save and verify').click();
  await expect(text(tablet, 'Nothing to verify')).toBeVisible();

  await sync(phone);
  await expect(text(phone, '3 of 3 requirements met')).toBeVisible();
  await expect(text(phone, /^Ready$/)).toBeVisible();
});
