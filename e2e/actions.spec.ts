import { assetHref } from '@safety/domain';
import { actionsOf, CHECKS } from '@safety/testing/actions';
import { saveAsset } from '@safety/testing/assets';
import { makeImage } from '@safety/testing/files';
import { publishTemplate } from '@safety/testing/forms';
import sharp from 'sharp';
import { renderSVG } from 'uqr';
import { choose, group } from './support/forms';
import {
  answer,
  attach,
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  item,
  link,
  text,
} from './support/steps';
import { expect, test } from './support/test';

const png = (buffer) => ({ name: 'image.png', mimeType: 'image/png', buffer });

async function addPhoto(page, label) {
  await attach(button(group(page, label), 'Choose file'), png(await makeImage('png')));
  await expect(link(group(page, label), 'View')).toBeVisible();
}

test('a failed brake check stops the forklift until its action is done and it is returned', async ({
  org,
  server,
  openAs,
}) => {
  const form = await publishTemplate(org.admin, { title: 'Pre-use check', fields: CHECKS });
  const asset = await saveAsset(org.admin, { tag: 'FL-02', formTemplateIds: [form.id] });
  const label = Buffer.from(renderSVG(server.url + assetHref(asset.id), { border: 4 }));
  const [operator, desk, mechanic] = await Promise.all([
    openAs(org.worker, { permissions: [] }),
    openAs(org.supervisor, { device: 'desk' }),
    openAs(org.colleague),
  ]);

  await test.step('the operator scans the label and fails the brakes, offline', async () => {
    await goOffline(operator);
    await goTo(operator, 'Scan QR');
    await attach(button(operator, 'Choose picture'), png(await sharp(label).png().toBuffer()));
    await button(operator, 'Start form').click();
    await choose(operator, 'Brakes', 'Fail');
    await expect(text(operator, /^Stop using Forklift.*FL-02.* and tag it now/)).toBeVisible();
    await field(operator, 'What is wrong? (Brakes)').fill('The pedal goes to the floor');
    await addPhoto(operator, 'Photo of the problem (Brakes)');
    await button(operator, 'Submit').click();
    await expect(operator.getByRole('dialog')).toContainText('Others cannot know');
    await answer(operator, 'Got it');
    await goTo(operator, 'Home');
    await expect(text(operator, /^Only this device knows/)).toBeVisible();
    await goOnline(operator);
    await expect(text(operator, /^Only this device knows/)).toBeHidden();
    await expect.poll(() => actionsOf(org.admin)).toHaveLength(1);
    await operator.close();
  });

  await test.step('the supervisor gets the alert, and hands the action on', async () => {
    await goTo(desk, 'Alerts');
    await link(desk, 'taken out of service').click();
    await expect(text(desk, 'Failed critical check: Brakes')).toBeVisible();
    await link(desk, 'Open asset').click();
    await link(desk.getByRole('list', { name: 'Corrective actions' }), 'Brakes').click();
    await button(desk, 'Assign').click();
    await answer(desk, 'Owner: Sam Supervisor');
    await answer(desk, 'Cole Colleague');
    await answer(desk, 'Save');
    await expect(text(desk, /^Sam Supervisor gave it to Cole Colleague/)).toBeVisible();
  });

  await test.step('its owner completes it offline', async () => {
    await button(mechanic, 'Sync now').click();
    await link(mechanic.getByRole('list', { name: 'My actions' }), 'Brakes').click();
    await expect(text(mechanic, /^Photo$/)).toBeVisible();
    await goOffline(mechanic);
    await link(mechanic, 'Complete').click();
    await field(mechanic, 'What did you do?').fill('Replaced the master cylinder');
    await addPhoto(mechanic, 'Photo of the finished work');
    await button(mechanic, 'Complete action').click();
    await expect(text(mechanic, /^Your completion is saved on this device/)).toBeVisible();
    await goOnline(mechanic);
    await expect(text(mechanic, /^A supervisor will check the work/)).toBeVisible();
    await mechanic.close();
  });

  await test.step('the supervisor closes it and returns the forklift', async () => {
    await desk.reload();
    await button(desk, 'Close action').click();
    await answer(desk, 'Close action');
    await expect(item(desk, 'Cole Colleague completed it')).toContainText('master cylinder');
    await expect(text(desk, 'Sam Supervisor closed it')).toBeVisible();
    await expect(text(desk, /is still out of service$/)).toBeVisible();
    await link(desk, 'Open asset').click();
    await button(desk, 'Return to service').click();
    await field(desk, 'Why is it safe to use again?').fill('Brakes tested under load');
    await answer(desk, 'Return to service');
    await expect(item(desk, 'Brakes tested under load')).toBeVisible();
    await expect(text(desk, /^In service$/)).toBeVisible();
  });
});
