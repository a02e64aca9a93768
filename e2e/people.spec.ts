import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { putTeam, requestDeletion, updateUser, withdrawDeletion } from '@safety/contract';
import { saveCertificate } from '@safety/testing/certificates';
import { makeImage } from '@safety/testing/files';
import { checkScreen } from './support/screens';
import {
  answer,
  attach,
  button,
  field,
  goOffline,
  goOnline,
  goTo,
  heading,
  item,
  link,
  signIn,
  text,
} from './support/steps';
import { expect, test } from './support/test';

const open = (page, name) => link(page.getByRole('main'), name).click();
const pick = (page, name) => page.getByRole('radio', { name }).click();

async function select(page, label, name) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function join(page, { link }) {
  await page.goto(link);
  await field(page, 'New password').fill(randomUUID());
  await button(page, 'Save and sign in').click();
  await expect(heading(page, 'Home')).toBeVisible();
  return page;
}

test('from create-org to an invited worker on a team, by the screens and the mail alone', async ({
  server,
  newDevice,
}) => {
  const options =
    '--name Boreal --admin-name Anne --admin-email anne@example.com --time-zone America/Toronto --plan pro';
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/admin.ts', 'create-org', ...options.split(' ')],
    { env: { ...process.env, ...server.env, PUBLIC_URL: server.url } },
  );
  const desk = await join(
    await newDevice({ device: 'desk' }),
    await server.mailbox.next('anne@example.com'),
  );

  await goTo(desk, 'Organization');
  await button(desk, 'Edit details').click();
  await field(desk, 'Name').fill('Boreal Rigging');
  await desk.getByRole('button', { name: 'Time zone:' }).click();
  await desk.getByRole('searchbox').fill('st johns');
  await answer(desk, 'America/St Johns');
  await answer(desk, 'Save');
  await open(desk, 'Sites');
  await button(desk, 'Add site').click();
  await field(desk, 'Name').fill('Harbour yard');
  await answer(desk, 'Save');
  await expect(item(desk, 'Harbour yard')).toBeVisible();
  await checkScreen(desk, 'sites');

  await goTo(desk, 'People');
  await open(desk, 'Add person');
  await field(desk, 'Name').fill('Noé Gagnon');
  await field(desk, 'E-mail').fill('ANNE@example.com');
  await field(desk, 'Job title').fill('Rigger');
  await field(desk, 'Employee number').fill('0042');
  await select(desk, 'Site', 'Harbour yard');
  await button(desk, 'Add and invite').click();
  await expect(text(desk, 'Someone already has this e-mail address.')).toBeVisible();
  await checkScreen(desk, 'person-editor');
  await field(desk, 'E-mail').fill('noe@example.com');
  await button(desk, 'Add and invite').click();
  await expect(button(desk, 'Resend invitation')).toBeVisible();
  await checkScreen(desk, 'person');

  await goTo(desk, 'Organization');
  await open(desk, 'Teams');
  await open(desk, 'Add team');
  await field(desk, 'Name').fill('Night shift');
  await select(desk, 'Supervisor', 'Anne');
  await button(desk, 'Choose members').click();
  await desk.getByRole('checkbox', { name: 'Noé Gagnon' }).check();
  await checkScreen(desk, 'team-members');
  await answer(desk, 'Done');
  await checkScreen(desk, 'team-editor');
  await button(desk, 'Save').click();
  await expect(item(desk, 'Night shift')).toContainText('1 member');

  const phone = await join(await newDevice(), await server.mailbox.next('noe@example.com'));
  await goTo(phone, 'Profile');
  for (const fact of ['Boreal Rigging', 'Night shift', 'Harbour yard', '0042', 'Pro plan']) {
    await expect(text(phone, fact)).toBeVisible();
  }

  await goTo(desk, 'Organization');
  await checkScreen(desk, 'organization');
  await button(desk, 'Change the plan').click();
  await pick(desk, 'Free');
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
  await org.admin.call(updateUser, { params: { id: worker.id }, body: { jobTitle: 'Rigger' } });
  await saveCertificate(worker, {
    expiresOn: '2021-01-15',
    fileKey: await worker.upload(await makeImage()),
  });
  const phone = await openAs(worker);
  await goTo(phone, 'Profile');
  await open(phone, 'Edit photo and phone');
  await attach(button(phone, 'Choose file'), {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await makeImage(),
  });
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
  await goTo(truck, 'Team');
  await expect(item(truck, worker.name)).toContainText('1 expired');
  await expect(item(truck, worker.name).locator('img')).toBeAttached();
  await checkScreen(truck, 'team');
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
  await expect(item(truck, 'First aid')).toContainText('Self-reported');
  await checkScreen(truck, 'member');
  await open(truck, 'First aid');
  await open(truck, 'View');
  await expect(truck.getByRole('img', { name: 'First aid' })).toBeAttached();
  await goOnline(truck);

  const desk = await openAs(org.admin, { device: 'desk' });
  await goTo(desk, 'People');
  await expect(item(desk, worker.name)).toContainText('Rigger');
  await checkScreen(desk, 'people');
  await desk.getByRole('searchbox').fill('super sam');
  await expect(item(desk, worker.name)).toBeHidden();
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
    await pick(desk, 'Make anonymous');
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
  await pick(desk, 'Make anonymous');
  await checkScreen(desk, 'erase');
  await answer(desk, 'Erase');
  await expect(heading(desk, 'Former employee')).toBeVisible();
  expect((await server.mailbox.next(worker.email, /approved/)).text).toContain('Also erased');
  await phone.reload();
  await expect(heading(phone, 'Sign in')).toBeVisible();
});
