import { saveType } from '@safety/testing/certificates';
import { change } from '@safety/testing/people';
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
  text,
} from './support/steps';
import { expect, test } from './support/test';

test('a required certificate that a worker types in leaves them Not ready until it is verified', async ({
  org,
  openAs,
}) => {
  await saveType(org.admin, { name: 'Rigging' });
  await change(org.admin, org.worker, { jobTitle: 'Rigger' });
  await change(org.admin, org.colleague, { jobTitle: 'rigger' });
  const [office, phone, gate] = await Promise.all([
    openAs(org.admin, { device: 'desk' }),
    openAs(org.worker),
    openAs(org.supervisor),
  ]);
  await expect(text(phone, 'No requirements set')).toBeVisible();

  await goTo(office, 'Organization');
  await link(office, 'Requirements').click();
  await button(office, 'Add requirement').click();
  await office.getByRole('radio', { name: 'A job title' }).click();
  await office.getByRole('button', { name: /^Job title/ }).click();
  await office.getByRole('button', { name: /rigger 2 people/i }).click();
  await office.getByRole('button', { name: /^Certificate type/ }).click();
  await answer(office, 'Rigging');
  await answer(office, 'Save');
  await expect(item(office, 'Rigging')).toContainText('A verified certificate');

  await button(phone, 'Sync now').click();
  await expect(item(phone, 'Rigging')).toContainText('Missing');
  await goOffline(phone);
  await link(phone, 'Rigging').click();
  await expect(field(phone, 'Name')).toHaveValue('Rigging');
  await field(phone, 'Issuer').fill('Harbour School');
  await field(phone, 'Issue date').fill('2024-05-01');
  await field(phone, 'Expiry date').fill('2124-05-01');
  await button(phone, 'Save').click();
  await expect(field(phone, 'Issuer')).toBeHidden();
  await goTo(phone, 'Home');
  await expect(item(phone, 'Rigging')).toContainText('It cannot count until it has synced');
  await expect(text(phone, 'From records of')).toBeVisible();
  await checkScreen(phone, 'home-not-ready');
  await goOnline(phone);
  await expect(item(phone, 'Rigging')).toContainText('Awaiting verification');
  await expect(text(phone, /^Not ready$/)).toBeVisible();

  await button(gate, 'Sync now').click();
  await goTo(gate, 'Team');
  await expect(item(gate, 'Wren Worker')).toContainText('Not ready');
  await goTo(gate, 'Training matrix');
  await gate.getByRole('button', { name: 'Wren Worker' }).click();
  await link(gate, 'Rigging Awaiting verification').click();
  await button(gate, 'Verify').click();
  await expect(text(gate, /^Verified by Sam Supervisor/)).toBeVisible();
  await button(phone, 'Sync now').click();
  await expect(text(phone, /^Ready$/)).toBeVisible();

  await goTo(office, 'Training matrix');
  await expect(office.getByRole('columnheader', { name: 'Rigging' })).toContainText('1 of 2');
  await checkScreen(office, 'matrix');
  await field(office, 'Lapsed by').fill('2124-05-02');
  await expect(office).toHaveURL(/date=2124-05-02/);
  await link(office, 'Wren Worker, Rigging: Expired on 1 May 2124').click();
  await expect(heading(office, 'Rigging')).toBeVisible();
  await expect(text(office, 'Harbour School')).toBeVisible();
});
