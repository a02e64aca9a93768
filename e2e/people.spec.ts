import { putTeam, requestDeletion, withdrawDeletion } from '@safety/contract';
import { saveCertificate, saveType } from '@safety/testing/certificates';
import { makeImage } from '@safety/testing/files';
import { saveRequirement } from '@safety/testing/requirements';
import { attach, photo } from './support/files';
import { checkScreen } from './support/screens';
import {
  announced,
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
  select,
  signIn,
  text,
  tick,
} from './support/steps';
import { expect, test } from './support/test';

const open = (page, name) => link(page.getByRole('main'), name).click();

test("an admin's changes to the organization, its teams and its plan reach a worker's phone", async ({
  org,
  openAs,
}) => {
  const desk = await openAs(org.admin, { device: 'desk' });
  await goTo(desk, 'Organization');
  await button(desk, 'Edit details').click();
  await field(desk, 'Name').fill('Boreal Rigging');
  await desk.getByRole('button', { name: 'Time zone:' }).click();
  await desk.getByRole('searchbox').fill('st johns');
  await expect(announced(desk, 'Matches: 1')).toBeAttached();
  await answer(desk, 'America/St Johns');
  await answer(desk, 'Save');
  await open(desk, 'Sites');
  await button(desk, 'Add site').click();
  await field(desk, 'Name').fill('Harbour yard');
  await answer(desk, 'Save');
  await expect(item(desk, 'Harbour yard')).toBeVisible();
  await checkScreen(desk, 'sites');

  await goTo(desk, 'Organization');
  await open(desk, 'Teams');
  await open(desk, 'Add team');
  await field(desk, 'Name').fill('Night shift');
  await select(desk, 'Supervisor', 'Ada Admin');
  await tick(desk, 'Choose members', 'Cole Colleague');
  await button(desk, 'Save').click();
  await expect(item(desk, 'Night shift')).toContainText('1 member');

  const phone = await openAs(org.colleague);
  await goTo(phone, 'Profile');
  for (const fact of ['Boreal Rigging', 'Night shift', 'Pro plan']) {
    await expect(text(phone, fact)).toBeVisible();
  }

  await goTo(desk, 'Organization');
  await checkScreen(desk, 'organization');
  await button(desk, 'Change the plan').click();
  await radio(desk, 'Free').click();
  await answer(desk, 'Save');
  await expect(text(desk, 'is on the Free plan')).toBeVisible();
  await phone.reload();
  await expect(text(phone, 'is on the Free plan')).toBeVisible();
  await expect(button(phone, 'Change the plan')).toBeHidden();
  await goOffline(phone);
  await phone.reload();
  await expect(text(phone, 'is on the Free plan')).toBeVisible();
  await checkScreen(phone, 'profile-free');
  await phone.goto('/people');
  await expect(text(phone, 'Your role does not include this screen')).toBeVisible();
});

test("a worker's profile reaches their supervisor offline, until they are deactivated and erased", async ({
  server,
  org,
  openAs,
}) => {
  const { worker } = org;
  await saveRequirement(org.admin, 'certificate', await saveType(org.admin));
  await saveCertificate(worker, {
    expiresOn: '2021-01-15',
    fileKey: await worker.upload(await makeImage()),
  });
  const phone = await openAs(worker);
  await goTo(phone, 'Profile');
  await open(phone, 'Edit photo and phone');
  await attach(button(phone, 'Choose file'), await photo());
  await expect(button(phone, 'Remove Photo')).toBeVisible();
  await field(phone, 'Phone').fill('+1 604 555 0142');
  await button(phone, 'Save').click();
  await expect(heading(phone, 'Profile')).toBeVisible();
  await checkScreen(phone, 'profile');
  await button(phone, 'Request data deletion').click();
  await field(phone, 'Reason').fill('I leave in March.');
  await answer(phone, 'Send request');
  await expect(button(phone, 'Withdraw request')).toBeVisible();

  const truck = await openAs(org.supervisor);
  await goTo(truck, 'Training matrix');
  await truck.getByRole('button', { name: worker.name }).click();
  await link(truck, 'First aid Expired').click();
  await expect(button(truck, 'Verify')).toBeVisible();
  await goTo(truck, 'Team');
  await expect(item(truck, worker.name)).toContainText('1 expired');
  await expect(item(truck, worker.name).locator('img')).toBeAttached();
  // The photo, and the certificate's file, which nobody has opened.
  const downloads = () =>
    server.logLines.filter(
      (line) => line.includes('/files/:key"') && line.includes(org.supervisor.id),
    );
  await expect.poll(() => downloads().length).toBeGreaterThanOrEqual(2);
  await goOffline(truck);
  await truck.reload();
  await open(truck, worker.name);
  await expect(link(truck, 'Call')).toHaveAttribute('href', 'tel:+16045550142');
  await expect(list(truck, 'Certificates')).toContainText(/First aid.*Self-reported/);
  await checkScreen(truck, 'member');
  await link(list(truck, 'Certificates'), 'First aid').click();
  await open(truck, 'View');
  await expect(truck.getByRole('img', { name: 'First aid' })).toBeAttached();
  await goOnline(truck);

  const desk = await openAs(org.admin, { device: 'desk' });
  await goTo(desk, 'People');
  await open(desk, 'Sam Supervisor');
  await button(desk, 'Deactivate').click();
  await expect(text(desk, 'leaves North crew without a supervisor')).toBeVisible();
  await answer(desk, 'Deactivate');
  await expect(button(desk, 'Reactivate')).toBeVisible();
  await truck.goto('/');
  await expect(heading(truck, 'Sign in')).toBeVisible();
  await button(desk, 'Reactivate').click();
  await expect(button(desk, 'Deactivate')).toBeVisible();
  await open(desk, 'Edit');
  await field(desk, 'Job title').fill('Estimator');
  await button(desk, 'Save').click();
  await expect(text(desk, 'Estimator')).toBeVisible();
  await signIn(truck, org.supervisor);
  await goTo(truck, 'Team');
  await expect(text(truck, 'You do not supervise a team')).toBeVisible();

  await goTo(desk, 'Organization');
  await open(desk, '1 needs a supervisor');
  await expect(item(desk, 'North crew')).toContainText('Needs a supervisor');
  await checkScreen(desk, 'teams');
  await open(desk, 'North crew');

  await test.step("saving a team keeps another admin's changes", async () => {
    await field(desk, 'Name').fill('South crew');
    await select(desk, 'Supervisor', 'Sam Supervisor');
    await button(desk, `Remove ${worker.name}`).click();
    const memberIds = [worker.id, org.supervisor.id, org.admin.id];
    await org.admin.call(putTeam, {
      params: { id: desk.url().split('/').at(-1) },
      body: { name: 'North crew', supervisorId: org.admin.id, memberIds },
    });
    await button(desk, 'Save').click();
    await expect(item(desk, 'South crew')).toContainText(/Sam Supervisor.*2 members/);
  });

  await open(desk, 'South crew');
  await button(desk, 'Delete').click();
  await answer(desk, 'Delete');
  await expect(text(desk, 'No teams yet')).toBeVisible();

  const notice = await server.mailbox.next(org.admin.email, /deletion request/);
  await desk.goto(/http\S+/.exec(notice.text)[0]);
  await expect(text(desk, 'I leave in March.')).toBeVisible();
  await checkScreen(desk, 'deletion-request');

  await test.step('a request that was withdrawn meanwhile is no longer shown as waiting', async () => {
    const id = new URL(desk.url()).searchParams.get('id');
    await button(desk, 'Approve').click();
    await worker.call(withdrawDeletion, { params: { id } });
    await radio(desk, /^Make anonymous/).click();
    await worker.call(requestDeletion, { body: {} });
    await answer(desk, 'Erase');
    await expect(text(desk, 'already been decided or withdrawn')).toBeVisible();
    await desk.keyboard.press('Escape');
    await answer(desk, 'Keep editing');
    await answer(desk, 'Cancel');
    await answer(desk, 'Discard');
    await expect(button(desk, 'Approve')).toBeHidden();
    await expect(item(desk, 'Waiting').getByRole('link')).not.toHaveAttribute('href', RegExp(id));
    await open(desk, 'Waiting');
  });

  await button(desk, 'Approve').click();
  await radio(desk, /^Make anonymous/).click();
  await checkScreen(desk, 'erase');
  await answer(desk, 'Erase');
  await expect(heading(desk, 'Former employee')).toBeVisible();
  expect((await server.mailbox.next(worker.email, /approved/)).text).toContain('Also erased');
  await phone.reload();
  await expect(heading(phone, 'Sign in')).toBeVisible();
});
