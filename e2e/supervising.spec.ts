import { randomUUID } from 'node:crypto';
import { putAssignment } from '@safety/contract';
import { actionsOf, CHECKS, fail, reportDone } from '@safety/testing/actions';
import { saveAsset } from '@safety/testing/assets';
import { saveCertificate, saveType } from '@safety/testing/certificates';
import { publishTemplate, submit } from '@safety/testing/forms';
import { loneSession } from '@safety/testing/lone-worker';
import { saveRequirement } from '@safety/testing/requirements';
import { checkScreen } from './support/screens';
import { answer, button, field, goOffline, goTo, item, link, list, text } from './support/steps';
import { expect, test } from './support/test';

test('Home counts what the team needs, and each count leads to it', async ({
  server,
  org,
  openAs,
}) => {
  // At midnight the daily form would be missed.
  server.clock.set('2025-06-10T12:00:00-07:00');
  const { admin, supervisor, worker } = org;
  await saveRequirement(admin, 'certificate', await saveType(admin));
  await saveCertificate(worker);
  await loneSession(server, worker).start();
  await supervisor.call(putAssignment, {
    params: { id: randomUUID() },
    body: { templateId: (await publishTemplate(admin)).id, userIds: [worker.id], repeat: 'daily' },
  });

  const page = await openAs(supervisor, { device: 'tablet' });
  const figures = list(page, 'Your team');
  await expect(link(figures, 'Working alone: 1. Wren Worker')).toBeVisible();
  await expect(link(page, 'More')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'supervisor-home');
  await link(figures, 'Not ready: 1. Wren Worker').click();
  await expect(item(page, 'Wren Worker')).toContainText('Lacks First aid');

  await goTo(page, 'Assignments');
  await link(page, 'Forms due').click();
  await expect(item(page, 'Wren Worker')).toContainText('Not done yet');

  await goTo(page, 'Home');
  await link(figures, 'Certificates to verify: 1').click();
  await button(page, 'Verify').click();
  await expect(text(page, 'Wren Worker: “First aid” is verified.')).toBeVisible();
  await goTo(page, 'Home');
  await expect(figures.getByRole('link')).toHaveText([/Working alone/, /Forms not done yet/]);

  await goOffline(page);
  await expect(text(page, 'This app cannot receive alerts')).toBeVisible();
  await expect(figures).toBeHidden();
});

test('a failed check is followed from Form review to the return to service', async ({
  org,
  openAs,
}) => {
  const { admin, supervisor, worker } = org;
  const form = await publishTemplate(admin, { fields: CHECKS });
  const { id: assetId } = await saveAsset(admin);
  await submit(worker, form, { brakes: fail(), horn: { result: 'pass' } }, { assetId });
  await reportDone(supervisor, (await actionsOf(supervisor))[0]);

  const page = await openAs(supervisor, { device: 'tablet' });
  await goTo(page, 'Form review');
  await link(page, '1 check failed').click();
  await link(page, 'Failed check: Brakes').click();
  await button(page, 'Close action').click();
  await answer(page, 'Close action');
  await button(page, 'Return to service').click();
  await field(page, 'Why is it safe to use again?').fill('Tested under load');
  await answer(page, 'Return to service');

  await link(page, 'Open asset').click();
  await expect(text(page, /^In service$/)).toBeVisible();
  await expect(link(page, 'Closed actions')).toBeVisible();
  await expect(list(page, 'Corrective actions')).toBeHidden();
  await link(page, 'Closed actions').click();
  await expect(link(page, 'Failed check: Brakes')).toBeVisible();
  await expect(button(page, 'State: Closed')).toBeVisible();
});
