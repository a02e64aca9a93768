import sharp from 'sharp';
import { renderSVG } from 'uqr';
import { attach, png } from '../support/files';
import { addPhoto, choose, sign } from '../support/forms';
import { checkScreen } from '../support/screens';
import {
  answer,
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  item,
  link,
  list,
  radio,
  select,
  text,
  tick,
} from '../support/steps';
import { expect, sync, test } from './story';

const FORM = 'Forklift pre-use check';

test('Anne publishes a starter check, and Sam puts it on the forklift', async ({
  june,
  desk,
  tablet,
}) => {
  await june(9, '14:00');
  await goTo(desk, 'Folders');
  await link(desk, 'Yard safety').click();
  await button(desk, 'Add').click();
  await answer(desk, 'New form');
  await link(desk, FORM).click();
  await button(desk, 'Use this starter').click();
  await button(desk, 'Publish').click();
  await answer(desk, 'Publish');
  await expect(text(desk, 'Published by Anne Tremblay')).toBeVisible();

  await sync(tablet);
  await goTo(tablet, 'Assets');
  await link(tablet, 'Add asset').click();
  await field(tablet, 'Name').fill('Yard forklift');
  await field(tablet, 'Tag').fill('FL-02');
  await tick(tablet, 'Attach forms', FORM);
  await select(tablet, 'Required certificate', 'Forklift licence');
  await button(tablet, 'Save').click();
  await expect(item(tablet, 'Added')).toContainText('By Sam Okafor');
});

test('the first steps leave Home once a lapsed invitation is sent again', async ({ desk }) => {
  await goTo(desk, 'Home');
  await expect(text(desk, '7 of 8 done')).toBeVisible();
  await link(desk, 'Invite everyone').click();
  await button(desk, 'Invite them').click();
  await answer(desk, 'Send');
  await goTo(desk, 'Home');
  await expect(text(desk, 'The first steps are done.')).toBeVisible();
  await expect(list(desk, 'First steps')).toBeHidden();
});

test('Wren scans its label offline, and its brakes fail', async ({ june, tablet, phone }) => {
  // A label holds the address of the asset's page, which Sam has open.
  const label = renderSVG(tablet.url(), { border: 4 });

  await june(10, '07:10');
  await sync(phone);
  await expect(link(phone, FORM)).toBeVisible();
  await goOffline(phone);
  await goTo(phone, 'Scan QR');
  await attach(button(phone, 'Choose picture'), png(await sharp(Buffer.from(label)).toBuffer()));
  await button(phone, 'Start form').click();
  await field(phone, 'Hour meter').fill('4312');
  await choose(phone, 'Power', 'Electric');
  await expect(radio(phone, 'Pass')).toHaveCount(13);
  for (const pass of await radio(phone, 'Pass').all()) await pass.click();
  await choose(phone, 'Brakes', 'Fail');
  await expect(text(phone, /^Stop using Yard forklift.*FL-02.* and tag it now/)).toBeVisible();
  await field(phone, 'What is wrong? (Brakes)').fill('The pedal goes to the floor');
  await addPhoto(phone, 'Photo of the problem (Brakes)');
  await checkScreen(phone, 'failed-check');
  await choose(phone, 'Is the truck safe to use?', 'No');
  await phone.getByRole('checkbox', { name: 'I have tagged it out' }).click();
  await sign(phone, 'Operator’s signature');
  await button(phone, 'Submit').click();
  await expect(phone.getByRole('dialog')).toContainText('Others cannot know');
  await answer(phone, 'Got it');

  await goTo(phone, 'Home');
  await expect(text(phone, /^Only this device knows/)).toBeVisible();
  await goOnline(phone);
  await expect(text(phone, 'Nothing waiting to sync')).toBeVisible();
  await expect(text(phone, /^Only this device knows/)).toBeHidden();
});

test('Anne sees it stopped, and Sam is alerted and hands on the repair', async ({
  server,
  desk,
  tablet,
}) => {
  await goTo(desk, 'Overview');
  await link(desk, 'Assets out of service: 1. Of 1 asset').click();
  await expect(item(desk, 'Yard forklift')).toContainText('Out of service');

  await server.mailbox.next('sam@example.com', /out of service/i);
  await goTo(tablet, 'Alerts');
  await link(tablet, 'taken out of service').click();
  await expect(text(tablet, 'Failed critical check: Brakes')).toBeVisible();
  await link(tablet, 'Open asset').click();
  await expect(text(tablet, 'Out of service. Do not use it.')).toBeVisible();
  await checkScreen(tablet, 'asset-stopped');
  await link(list(tablet, 'Corrective actions'), 'Brakes').click();
  await button(tablet, 'Assign').click();
  await select(tablet, 'Owner', 'Wren Walker');
  await answer(tablet, 'Save');
  await expect(text(tablet, /^Sam Okafor gave it to Wren Walker/)).toBeVisible();
});

test('once it is repaired, Sam returns it to service', async ({ june, tablet, phone }) => {
  await june(11, '10:00');
  await sync(phone);
  await link(list(phone, 'My actions'), 'Brakes').click();
  await expect(text(phone, /^Photo$/)).toBeVisible();
  await goOffline(phone);
  await link(phone, 'Complete').click();
  await field(phone, 'What did you do?').fill('The dealer replaced the master cylinder');
  await addPhoto(phone, 'Photo of the finished work');
  await button(phone, 'Complete action').click();
  await expect(text(phone, /^Your completion is saved on this device/)).toBeVisible();
  await goOnline(phone);
  await expect(text(phone, /^A supervisor will check the work/)).toBeVisible();

  await sync(tablet);
  await link(tablet, 'Brakes').click();
  await expect(item(tablet, 'Wren Walker completed it')).toContainText('master cylinder');
  await button(tablet, 'Close action').click();
  await answer(tablet, 'Close action');
  await expect(text(tablet, 'Sam Okafor closed it')).toBeVisible();
  await expect(text(tablet, /is still out of service$/)).toBeVisible();
  await checkScreen(tablet, 'action');
  await link(tablet, 'Open asset').click();
  await button(tablet, 'Return to service').click();
  await field(tablet, 'Why is it safe to use again?').fill('Brakes tested under load');
  await answer(tablet, 'Return to service');
  await expect(item(tablet, 'Brakes tested under load')).toBeVisible();
  await expect(text(tablet, /^In service$/)).toBeVisible();
});
