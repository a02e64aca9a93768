import { createUser } from '@safety/contract';
import { saveType } from '@safety/testing/certificates';
import { importFile } from '@safety/testing/imports';
import { saveRequirement } from '@safety/testing/requirements';
import { test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const cellsOf = (remarks) => remarks.map(({ cell }) => cell);
const changesOf = ({ changes }) =>
  Object.fromEntries(
    changes.map(({ title, values }) => [title, values.map(({ to }) => to).join()]),
  );

test("a learning system's report gives certificates only to those who passed, and none for ever", async ({
  org: { admin },
}) => {
  await saveType(admin, { name: 'WHMIS', validMonths: 12 });
  const file = [
    'Learner,Course,Status,Completed,Start date,Completed at,Due date',
    'Wren Worker,WHMIS,Passed,Yes,2020-01-02,2020-01-20 14:05 EST,2040-01-01',
    'Cole Colleague,WHMIS,Failed,Yes,2020-01-02,2020-01-20,2040-01-01',
    'Cole Colleague,WHMIS,In progress,No,2020-01-03,,2040-01-01',
    'Cole Colleague,WHMIS,,No,2020-01-04,2020-01-21,2040-01-01',
    'Wren Worker,Ladders,Completed,Yes,2020-01-02,2020-01-20,2040-01-01',
  ];
  const [{ options }] = (await importFile(admin, 'certificates', file)).questions;
  const result = await importFile(admin, 'certificates', file, options.at(-1).answer);
  expect(changesOf(result)).toEqual({
    'Wren Worker: WHMIS': '2020-01-20,2021-01-20,Self-reported',
  });
  expect(cellsOf(result.rejected)).toEqual(['C3', 'C4', 'D5', 'F6']);

  const unfinished = await importFile(admin, 'certificates', [
    'Learner,Course,Enrolled on,Completion date,Expiration date',
    'Cole Colleague,WHMIS,2020-01-02,,2040-01-01',
  ]);
  expect(cellsOf(unfinished.rejected)).toEqual(['D2']);
});

test('a matrix is read between its legend and its notes, with its results', async ({
  org: { admin },
}) => {
  const result = await importFile(
    admin,
    'certificates',
    [
      'Colours,Completed,Due,Expired',
      'Nom,Date de naissance,SIMDUT,,,Nacelle,,',
      ',,Date,Expiration,Statut,Date,Expiration,Statut',
      'Validité (mois),,36,,,60,,',
      'Wren Worker,1980-05-06,1er mars 2020,À vie,Réussi,2020-04-15,2025-04-15,Échoué',
      'Cole Colleague,1981-05-06,s.o.,,,,,',
      'Note : voir le registre',
    ],
    { datesAre: 'completion' },
  );
  expect(changesOf(result)).toEqual({
    'Wren Worker: SIMDUT': '2020-03-01,No expiry,Self-reported',
  });
  expect(cellsOf(result.rejected)).toEqual(['H5']);

  const pairs = ['Name,CPR,Expiry,H2S,Expiry', 'Wren Worker,2020-03-14,2023-03-14,,2024-01-20'];
  expect(
    changesOf(await importFile(admin, 'certificates', pairs, { datesAre: 'completion' })),
  ).toEqual({
    'Wren Worker: CPR': '2020-03-14,2023-03-14,Self-reported',
    'Wren Worker: H2S': '2024-01-20,Self-reported',
  });
});

test('dates that a spreadsheet has half converted are rejected', async ({ org: { admin } }) => {
  const dates = '25/03/2027 14/06/2027 2027-03-04 2027-11-02 2028-01-12 2028-07-09'.split(' ');
  const file = ['Name,Ticket,Expiry', ...dates.map((date, n) => `Wren Worker,T${n},${date}`)];
  const { rejected } = await importFile(admin, 'certificates', file);
  expect(cellsOf(rejected)).toEqual(['C4', 'C5', 'C6', 'C7']);
});

test('dates that may begin with their year are a question, whatever one slip suggests', async ({
  org: { admin },
}) => {
  const dates = ['27/02/30', '27/03/14', '28/11/01'];
  const file = ['Name,Ticket,Expiry', ...dates.map((date, n) => `Wren Worker,T${n},${date}`)];
  const [{ options }] = (await importFile(admin, 'certificates', file)).questions;
  expect(options.map(({ label }) => label)).toEqual([
    'Day first: 27 March 2014',
    'Year first: 14 March 2027',
  ]);
  const result = await importFile(admin, 'certificates', file, options[1].answer);
  expect(changesOf(result)).toEqual({
    'Wren Worker: T1': '2027-03-14,Self-reported',
    'Wren Worker: T2': '2028-11-01,Self-reported',
  });
  expect(cellsOf(result.rejected)).toEqual(['C2']);
});

test("a relative who gives someone's address or number is not taken for them", async ({
  org: { admin },
}) => {
  const marc = { name: 'Marc Roy', email: 'roy@example.com', employeeNumber: '7', role: 'worker' };
  await admin.call(createUser, { body: marc });
  for (const kind of ['people', 'certificates']) {
    const { changes, rejected } = await importFile(admin, kind, [
      'Name,E-mail,Employee number,Ticket,Expiry',
      'Marie Roy,roy@example.com,,H2S,2030-01-20',
      '',
      'Marie Roy,,7,Rigging,2030-01-20',
    ]);
    expect([changes, cellsOf(rejected)]).toEqual([[], ['B2', 'C4']]);
  }
});

test('a son with a middle name is not taken for his father, whose address he gives', async ({
  org: { admin },
}) => {
  const people = (row) => importFile(admin, 'people', ['Name,E-mail,Employee number', row]);
  await people('José García,garcia@example.com,7');
  expect(cellsOf((await people('José Luis García,garcia@example.com,8')).rejected)).toEqual(['B2']);

  await people('José Luis García,,8');
  const tickets = await importFile(admin, 'certificates', [
    'Name,E-mail,Employee number,Ticket,Expiry',
    'José Luis García,garcia@example.com,,H2S,2030-01-20',
    'José A. García,garcia@example.com,,CPR,2030-01-20',
    'José Luis García,garcia@example.com,7,Rigging,2030-01-20',
  ]);
  expect([tickets.created, cellsOf(tickets.rejected)]).toEqual([2, ['B2']]);
});

test("payroll's file makes no admin, demotes and drops nobody, and confuses no relatives", async ({
  org: { admin },
}) => {
  const add = (name, employeeNumber, role = 'worker') =>
    admin.call(createUser, { body: { name, employeeNumber, role } });
  await Promise.all([
    add('Luc Roy', '1', 'supervisor'),
    add('Michael Brown', '2'),
    add('Al Bell', '3'),
  ]);
  const result = await importFile(admin, 'people', [
    'Matricule;Title;Prénom;Nom;Role;Status;Position Status;Site',
    '1;Mr;Luc;Roy;Employee;0;Terminated;N/A',
    '1;Mr;Luc;Roy;Employee;0;Active;N/A',
    '2;Ms;Susan;Brown;Employee;0;Active;',
    '3;Mr;Al;Bell;Employee;1;Voluntarily Terminated;',
    '4;Mr;Marc;Marcotte;Employee;0;Leave;',
    '5;Ms;Di;Desk;Admin;0;Active;',
    'Total employees: 6',
    'Generated on 2027-01-05',
  ]);
  expect(changesOf(result)).toEqual({
    'Luc Roy': '',
    'Al Bell': 'deactivated',
    'Marc Marcotte': 'Marc Marcotte,4,worker,active,English',
  });
  expect(cellsOf(result.rejected)).toEqual(['A2', 'A4', 'E7']);

  const tickets = await importFile(admin, 'certificates', [
    'ID,Name,Ticket,Expiry',
    '2,M. Brown,H2S,2030-01-20',
    '2,Michael Stone,Rigging,2030-01-20',
  ]);
  expect([tickets.created, cellsOf(tickets.rejected)]).toEqual([1, ['A3']]);
});

test('a retyped job title that drops a requirement is pointed out', async ({ org: { admin } }) => {
  const retitle = (title) =>
    importFile(admin, 'people', ['Name,Job title', `Wren Worker,${title}`]);
  await retitle('Welder');
  await saveRequirement(admin, 'certificate', await saveType(admin), { jobTitle: 'Welder' });
  expect((await retitle('Welder II')).notes).toMatchObject([
    { reason: 'With this title, they no longer need: First aid.' },
  ]);
  expect((await retitle('Welder')).notes).toEqual([]);
});

test("a register's Out of service is pointed out, since it is not applied", async ({
  org: { admin },
}) => {
  const file = [
    'Name,Tag,Status',
    'Bucket,B-1,Out of Service',
    'Hoist,H-1,In service',
    'Harnais,H-2,Déclassé',
  ];
  expect(cellsOf((await importFile(admin, 'assets', file)).notes)).toEqual(['C2', 'C4']);
});

test('a phone keeps its extension', async ({ org: { admin } }) => {
  const result = await importFile(admin, 'people', ['Name,Phone', 'Wren Worker,604-555-0102 x12']);
  expect(changesOf(result)).toEqual({ 'Wren Worker': '604-555-0102 x12' });
});

test('a department is the team of those who have none, and moves others only if the admin says so', async ({
  org: { admin },
}) => {
  await admin.call(createUser, { body: { name: 'Al Bell', role: 'worker' } });
  const preview = (file, columns?) => importFile(admin, 'people', file, { dryRun: true, columns });
  const file = ['Name,Dept.', 'Al Bell,Shipping', 'Wren Worker,Shipping'];

  const result = await preview(file);
  expect(changesOf(result)).toEqual({ 'Al Bell': 'Shipping', 'Wren Worker': '' });
  expect(cellsOf(result.notes)).toEqual(['B2', 'B3']);
  expect(changesOf(await preview(file, { B: 'teams' }))['Wren Worker']).toBe('Shipping');
  const both = ['Nom,Département,Équipes', 'Wren Worker,Expédition,Quai'];
  expect(changesOf(await preview(both))).toEqual({ 'Wren Worker': 'Quai' });
});

test('an expiry that is no date is rejected with what would be taken', async ({
  org: { admin },
}) => {
  const { created, rejected } = await importFile(admin, 'certificates', [
    'Name,Ticket,Issued,Expiry',
    'Wren Worker,H2S,,June 2027',
    'Wren Worker,CPR,,N/A',
    'Wren Worker,Rigging,June 2020,',
    'Wren Worker,WHMIS,,No expiry',
    'Wren Worker,SIMDUT,,Sans expiration',
    'Wren Worker,Alturas,,Sin vencimiento',
  ]);
  expect(created).toBe(3);
  expect(rejected.map(({ reason }) => reason)).toEqual([
    expect.stringMatching(/2027-03-14, or “No expiry”/),
    expect.stringMatching(/2027-03-14, or “No expiry”/),
    'This is not a date. Write it like 2027-03-14.',
  ]);
});

test('a second list that counts from 1 overwrites no asset, and a lone cell is pointed out', async ({
  org: { admin },
}) => {
  await importFile(admin, 'assets', ['ID,Item,Serial', '1,Ladder,L77']);
  const result = await importFile(admin, 'assets', [
    'ID,Item,Serial',
    ',FALL GEAR',
    '1,Harness,H5',
  ]);
  expect([cellsOf(result.notes), cellsOf(result.rejected)]).toEqual([['B2'], ['A3']]);
});

test('a name that has lost a letter is rejected', async ({ org: { admin } }) => {
  const { created, rejected } = await importFile(admin, 'people', [
    'Name',
    'Jos\ufffd Ruiz',
    'Zoë Roy',
  ]);
  expect([created, rejected]).toMatchObject([
    1,
    [{ cell: 'A2', reason: expect.stringContaining('UTF-8') }],
  ]);
});
