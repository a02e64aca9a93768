import { foundOrganization } from '@safety/server';
import { makeZip, quizFiles } from '@safety/testing/courses';
import { makePdf } from '@safety/testing/files';
import { TIME_ZONE } from '../support/devices';
import { attach, csv, pdf, save, zip } from '../support/files';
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
} from '../support/steps';
import { acceptInvitation, expect, test } from './story';

test('Anne is invited to an empty organization', async ({ june, server, desk }) => {
  await june(1, '08:00');
  // The operator's one step, as `create-org` takes it.
  await foundOrganization(
    server.services,
    { name: 'Boreal Steel', timeZone: TIME_ZONE, plan: 'pro' },
    { name: 'Anne Tremblay', email: 'anne@example.com' },
  );
  await acceptInvitation(desk, await server.mailbox.next('anne@example.com'));
  await expect(text(desk, '0 of 8 done')).toBeVisible();
  await checkScreen(desk, 'first-home');
  await goOffline(desk);
  await expect(list(desk, 'First steps')).toBeHidden();
  await goOnline(desk);
});

test('she imports the crew list, and gives Sam the team', async ({ server, desk, tablet }) => {
  await link(desk, 'Bring in your people').click();
  await attach(
    button(desk, 'Choose a file'),
    csv('crew.csv', [
      'Crew list',
      'Name;E-mail;Does;Role;Phone;Site;Team',
      'Okafor, Sam;sam@example.com;Foreman;;604 555 0100;Harbour yard;',
      'Côté, Hélène;helene@example.com;Welder;Worker;;Harbour yard;Yard crew',
      'Núñez, José;;Rigger;Worker;;Harbour yard;Yard crew',
      'Lam, Kai;;Forklift operator;Worker;;Tank farm;',
      'Bell, Al;al@;;;;;',
    ]),
  );
  await expect(item(desk, 'cell B7')).toContainText(/Enter an e-mail address.*Bell, Al/);
  await expect(text(desk, 'Left out: Does.')).toBeVisible();
  const rejected = await save(button(desk, 'Download rejected rows'));
  expect(String(rejected.bytes)).toContain('"Bell, Al",al@');

  await button(desk, 'Change columns').click();
  await item(desk, 'Does').click();
  await answer(desk, 'Job title');
  await expect(item(desk, 'Does')).toContainText('Job title');
  await desk.getByRole('tab', { name: '4 New' }).click();
  await expect(item(desk, 'Hélène Côté')).toContainText('Job title: Welder');
  await checkScreen(desk, 'import-preview');
  await button(desk, 'Import 4 records').click();
  await expect(text(desk, '4 created, 0 updated, 0 unchanged')).toBeVisible();
  await button(desk, 'Invite them').click();
  await answer(desk, 'Send');
  await button(desk, 'Done').click();
  await expect(item(desk, 'Bring in your people')).toContainText('Done');

  await link(desk, 'Give each team a supervisor').click();
  await link(desk, 'Yard crew').click();
  await button(desk, 'Supervisor: Choose').click();
  await answer(desk, 'Choose a worker');
  await item(desk.getByRole('dialog'), 'Sam Okafor').click();
  await answer(desk, 'Make supervisor');
  await expect(button(desk, 'Supervisor: Sam Okafor')).toBeVisible();
  await checkScreen(desk, 'team-editor');
  await button(desk, 'Save').click();
  await expect(item(desk, 'Yard crew')).toContainText(/Sam Okafor.*2 members/);
  await acceptInvitation(tablet, await server.mailbox.next('sam@example.com'));
});

test('she imports the training matrix that she kept in a spreadsheet', async ({ desk }) => {
  await goTo(desk, 'Organization');
  await link(desk, 'Import').click();
  await link(desk, 'Import certificates').click();
  await attach(
    button(desk, 'Choose a file'),
    csv('matrix.csv', [
      'Employee,First aid,Forklift licence',
      'Sam Okafor,03/04/2028,',
      'Hélène Côté,12/06/2026,n/a',
      'José Núñez,05/06/2027,',
      'Kai Lam,01/02/2028,02/05/2026',
    ]),
  );
  await radio(desk, 'Expiry dates').click();
  await radio(desk, 'Day first: 3 April 2028').click();
  await desk.getByRole('checkbox', { name: 'These certificates have been checked' }).click();
  await expect(item(desk, 'Hélène Côté: First aid')).toContainText(
    'Expires: 12 Jun 2026 · Verification: Verified',
  );
  await checkScreen(desk, 'import-questions');
  await button(desk, 'Import 5 records').click();
  await button(desk, 'Done').click();
  await expect(item(desk, 'matrix.csv')).toContainText('5 created');
  await expect(item(desk, 'crew.csv')).toContainText('1 rejected');
  await checkScreen(desk, 'import-list');
});

test('she publishes the lockout procedure and a course', async ({ june, desk }) => {
  await june(2, '09:00');
  await goTo(desk, 'Home');
  await link(desk, 'Upload a procedure').click();
  await button(desk, 'Folder: Choose').click();
  await field(desk, 'Name').fill('Yard safety');
  await answer(desk, 'Save');
  await expect(button(desk, 'Folder: Yard safety')).toBeVisible();
  const lockout = pdf(await makePdf('Isolate, then lock'), 'Lockout.pdf');
  await attach(button(desk, 'Choose file'), lockout);
  await checkScreen(desk, 'document-upload');
  await button(desk, 'Publish').click();
  await expect(text(desk, 'Nobody is asked to sign this')).toBeVisible();

  await goTo(desk, 'Courses');
  await link(desk, 'Upload course').click();
  await attach(button(desk, 'Choose zip'), zip(await makeZip(quizFiles())));
  await field(desk, 'Topic').fill('Entry permits');
  await button(desk, 'Save').click();
  await expect(text(desk, 'Nobody yet')).toBeVisible();
});

test('she sets requirements, and the matrix shows the gaps', async ({ desk }) => {
  await goTo(desk, 'Organization');
  await link(desk, 'Certificate types').click();
  const untyped = list(desk, 'Certificates with no type');
  await item(untyped, 'First aid').click();
  await answer(desk, 'Save');
  await expect(untyped.getByRole('listitem')).toHaveText([/Forklift licence/]);

  await goTo(desk, 'Home');
  await expect(text(desk, '5 of 8 done')).toBeVisible();
  await expect(link(desk, 'Build a form')).toBeVisible();
  await expect(button(desk, 'Start a form')).toBeHidden();
  await link(list(desk, 'First steps'), 'Set requirements').click();
  await button(desk, 'Add requirement').click();
  await select(desk, 'Certificate type', 'First aid');
  await answer(desk, 'Save');

  await button(desk, 'Add requirement').click();
  await radio(desk, 'A job title').click();
  await select(desk, 'Job title', 'Forklift operator');
  await select(desk, 'Certificate type', 'Forklift licence');
  await button(desk.getByRole('dialog', { name: 'Add type' }), 'Save').click();
  await expect(button(desk, 'Certificate type: Forklift licence')).toBeVisible();
  await answer(desk, 'Save');

  await button(desk, 'Add requirement').click();
  await radio(desk, 'A site').click();
  await select(desk, 'Site', 'Harbour yard');
  await radio(desk, 'Procedure').click();
  await select(desk, 'Which procedure', 'Lockout');
  await answer(desk, 'Save');

  await button(desk, 'Add requirement').click();
  await radio(desk, 'A site').click();
  await select(desk, 'Site', 'Tank farm');
  await radio(desk, 'Course').click();
  await select(desk, 'Which course', 'Confined spaces');
  await answer(desk, 'Save');
  await expect(item(desk, 'Confined spaces')).toContainText('A pass in this course');
  await checkScreen(desk, 'requirements');

  await goTo(desk, 'Training matrix');
  await expect(desk.getByRole('columnheader', { name: 'First aid' })).toContainText('4 of 5');
  await expect(link(desk, 'Kai Lam, Forklift licence: Expired on 2 May 2026')).toBeVisible();
  await expect(link(desk, 'Hélène Côté, First aid: Expires on 12 Jun 2026')).toBeVisible();
  await expect(desk.getByRole('rowheader', { name: 'Kai Lam' })).toContainText(
    /Not ready: .*Forklift licence/,
  );
  await checkScreen(desk, 'matrix');
  await field(desk, 'Lapsed by').fill('2026-06-30');
  await expect(desk).toHaveURL(/date=2026-06-30/);
  await link(desk, 'Hélène Côté, First aid: Expired on 12 Jun 2026').click();
  await expect(text(desk, /^Verified by Anne Tremblay/)).toBeVisible();
});
