import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as api from '@safety/contract';
import { saveType } from '@safety/testing/certificates';
import { makeImage } from '@safety/testing/files';
import { countsOf, importFile } from '@safety/testing/imports';
import { refusal, test } from '@safety/testing/server-test';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { makeZip } from '../../../../../dev/make-zip';

const reasonsOf = ({ rejected }) =>
  Object.fromEntries(rejected.map(({ cell, reason }) => [cell, reason]));
const saying = (words) => expect.stringContaining(words);
const all = async (admin, endpoint) => (await admin.call(endpoint, { query: {} })).items;
const download = async (server, { token }, path) => {
  const response = await fetch(`${server.url}/api${path}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  return Buffer.from(await response.arrayBuffer());
};
const dateCell = (day) => ({ value: new Date(day), format: 'dd/mm/yyyy' });

describe('people', () => {
  test('are previewed, added with their sites and teams, uninvited, and only once', async ({
    server,
    org: { admin },
  }) => {
    const file = [
      'First Name,Surname,Work Email,Emp #,Role,Location,Crew,Username',
      'Hélène,Côté,Helene@Example.com,00042,Welder,Yard,North crew; Night crew,hcote',
      'José,Núñez,,7,Rigger,yard,,jnunez',
    ];
    const preview = await importFile(admin, 'people', file, { dryRun: true });
    expect(await all(admin, api.listUsers)).toHaveLength(4);
    expect(await importFile(admin, 'people', file)).toEqual(preview);
    expect(countsOf(preview)).toEqual({ created: 2, updated: 0, unchanged: 0, rejected: 0 });
    expect(preview.notes.map(({ cell }) => cell)).toEqual(['F2', 'G2']);

    const [helene, jose] = (await all(admin, api.listUsers)).filter(({ siteId }) => siteId);
    expect(helene).toMatchObject({
      name: 'Hélène Côté',
      email: 'helene@example.com',
      employeeNumber: '00042',
      jobTitle: 'Welder',
      role: 'worker',
      siteId: jose.siteId,
    });
    expect(await server.sql('select from team_members where user_id = $1', helene.id)).toHaveLength(
      2,
    );
    expect(await importFile(admin, 'people', file)).toMatchObject({ updated: 0, unchanged: 2 });

    await expect.poll(() => server.sql('select from graphile_worker.jobs')).toEqual([]);
    expect(server.mailbox.unread.map(({ to }) => to)).not.toContain(helene.email);
    expect(await admin.call(api.inviteEveryone, {})).toEqual({ count: 1 });
    await server.mailbox.next(helene.email, /invitation/);
  });

  test('are matched by address, number or a name that fits one, and an empty cell erases nothing', async ({
    server,
    org,
  }) => {
    const { admin, worker, colleague } = org;
    const add = (name, employeeNumber = null) =>
      admin.call(api.createUser, { body: { name, employeeNumber, role: 'worker' } });
    await Promise.all([
      add('Kim Lee', '0099'),
      add('Jo Twin'),
      add('Jo Twin'),
      add('Al Bell', '5'),
    ]);
    const outsider = (await server.createOrg()).worker;
    const result = await importFile(admin, 'people', [
      'Name;E-mail;Employee number;Job title;Status',
      `Wren Married;${worker.email.toUpperCase()};;Driver;`,
      'LEE, KIM;;99;;',
      'Colleague, Cole;;;;Terminated',
      'Jo Twin;;;Cook;',
      'Someone Else;;5;;',
      `Ada Admin;${admin.email};;;inactive`,
      `New Hire;${outsider.email};;;`,
      'Bad Address;bad@;;;',
      'Ann One;ann@example.com;;;',
      'Bob Two;ann@example.com;;;',
      'Slip;Ped;;;;active',
    ]);
    expect(countsOf(result)).toEqual({ created: 1, updated: 2, unchanged: 1, rejected: 7 });
    expect(reasonsOf(result)).toEqual({
      A5: saying('2 people have this name'),
      C6: saying('number of Al Bell'),
      E7: saying("admin's"),
      B8: saying('already has'),
      B9: saying('e-mail address'),
      B11: saying('Row 10'),
      F12: saying('slipped'),
    });
    expect(await admin.call(api.getUser, { params: colleague })).toMatchObject({
      email: colleague.email,
      active: false,
    });
    expect(await server.sql('select from sessions where user_id = $1', colleague.id)).toEqual([]);

    const mended = (await download(server, admin, `/files/${result.rejectedFileKey}`))
      .toString()
      .replace('bad@', 'good@example.com');
    expect(await importFile(admin, 'people', [mended])).toMatchObject({
      created: 1,
      rejectedCount: 6,
    });
  });

  test('are stored all together or not at all', async ({ server, org: { admin } }) => {
    await server.sql(`alter table users add constraint breaks check (name <> 'Person 2500')`);
    const id = randomUUID();
    const file = ['Name', ...Array.from({ length: 2600 }, (_, n) => `Person ${n}`)];
    await refusal(importFile(admin, 'people', file, { id }));
    expect(await all(admin, api.listUsers)).toHaveLength(4);
    expect(await all(admin, api.listImports)).toMatchObject([{ id, stage: 'stopped', created: 0 }]);
  });
});

describe('certificates', () => {
  const datesOf = async (admin) =>
    Object.fromEntries(
      (await all(admin, api.listCertificates)).map(({ name, issuedOn, expiresOn }) => [
        name,
        [issuedOn, expiresOn],
      ]),
    );

  test('get the right dates, or are rejected, and are verified only on request', async ({
    org: { admin },
  }) => {
    await saveType(admin, { name: 'First aid', validMonths: 36 });
    const expiries = [
      '28/02/2027',
      '14-Mar-27',
      '"March 14, 2027"',
      '',
      'soon',
      'booked Feb 12',
      '#N/A',
      'X',
      '31/12/1902',
      '2019-01-01',
    ];
    const file = [
      'Name,Certificate,Issued,Expires',
      ...expiries.map((expiry, n) => `Wren Worker,C${n},01/02/2020,${expiry}`),
      'Wren Worker,First aid,01/02/2020,',
      'Ada Admin,Own,01/02/2020,never',
      'Nobody Known,C0,01/02/2020,',
    ];
    const result = await importFile(admin, 'certificates', file);
    expect(Object.keys(reasonsOf(result))).toEqual(['D6', 'D7', 'D8', 'D9', 'D10', 'D11', 'A14']);
    expect(await datesOf(admin)).toEqual({
      C0: ['2020-02-01', '2027-02-28'],
      C1: ['2020-02-01', '2027-03-14'],
      C2: ['2020-02-01', '2027-03-14'],
      C3: ['2020-02-01', null],
      'First aid': ['2020-02-01', '2023-02-01'],
      Own: ['2020-02-01', null],
    });
    const verified = async () =>
      (await all(admin, api.listCertificates)).filter(({ verifiedAt }) => verifiedAt);
    expect(await verified()).toHaveLength(0);
    expect(await importFile(admin, 'certificates', file, { verified: true })).toMatchObject({
      created: 0,
      updated: 5,
      unchanged: 1,
    });
    expect(await importFile(admin, 'certificates', file)).toMatchObject({ unchanged: 6 });
    expect(await verified()).toHaveLength(5);
  });

  test('in a workbook with matrices raise questions, and nothing is stored until they are answered', async ({
    org: { admin },
  }) => {
    const data = [
      ['Training matrix'],
      ['Employee', 'Trade', 'Hire date', 'WHMIS', 'Fall protection', 'H2S'],
      [
        'Worker, Wren',
        'Rigger',
        dateCell('2019-05-06'),
        '03/04/2027',
        dateCell('2028-03-01'),
        'n/a',
      ],
      ['Cole Colleague', 'Cook', null, null, 987654, 'X'],
    ];
    const parts = unzipSync(
      await writeExcelFile(['Yard', 'Bridge'].map((sheet) => ({ sheet, data }))).toBuffer(),
    );
    const path = 'xl/worksheets/sheet2.xml';
    parts[path] = strToU8(
      Buffer.from(parts[path])
        .toString()
        .replace(/<c r="E4".*?<\/c>/, '<c r="E4" t="e"><v>#N/A</v></c>'),
    );
    const file = zipSync(parts);
    const asked = async (choices) =>
      (await importFile(admin, 'certificates', file, choices)).questions.map(({ id }) => id);

    expect(await asked({})).toEqual(['sheet']);
    expect(await asked({ sheet: 'Bridge' })).toEqual(['datesAre', 'dateOrder']);
    expect(await datesOf(admin)).toEqual({});
    const result = await importFile(admin, 'certificates', file, {
      sheet: 'Bridge',
      datesAre: 'expiry',
      dateOrder: 'month-first',
    });
    expect(result.rejected).toMatchObject([
      { row: 4, cell: 'E4', column: 'Fall protection', value: '#N/A' },
      { cell: 'F4' },
    ]);
    expect(await datesOf(admin)).toEqual({
      WHMIS: [null, '2027-03-04'],
      'Fall protection': [null, '2028-03-01'],
    });
  });

  test('in a matrix may have two rows of headings, and never last for ever by default', async ({
    org: { admin },
  }) => {
    const result = await importFile(admin, 'certificates', [
      ',First aid,,Rigging',
      'Name,Completed,Expires,Completed',
      'Wren Worker,2020-01-02,2023-01-02,2020-05-06',
    ]);
    expect(reasonsOf(result)).toEqual({ D3: saying('how long Rigging lasts') });
    expect(await datesOf(admin)).toEqual({ 'First aid': ['2020-01-02', '2023-01-02'] });
  });

  test('with an expiry under an unknown heading are a question', async ({ org: { admin } }) => {
    const file = ['Employee,Name,Issued,Runs out', 'Wren Worker,H2S,2020-01-02,2023-01-02'];
    const [{ message, options }] = (await importFile(admin, 'certificates', file)).questions;
    expect(message).toBe('Which column has the expiry dates?');
    await importFile(admin, 'certificates', file, options[0].answer);
    expect(await datesOf(admin)).toEqual({ H2S: ['2020-01-02', '2023-01-02'] });
  });
});

describe('assets', () => {
  test('make the right tree in any order, keep other columns as fields, and are added only once', async ({
    org: { admin, worker },
  }) => {
    const file = [
      'Description,Unit No.,S/N,Parent,Assigned to,Colour',
      'Pin,,,Mast,,',
      'Mast,,,F-1,,',
      'Forks,,,F-1,,',
      'Forks,,,F-2,,',
      'Forklift,F-1,00042,,Wren Worker,Red',
      'Forklift,F-2,00042,,Long Gone,',
      'Ladder,,n/a,,,Blue',
      'Ladder,,n/a,,,Green',
      'Hen,H,,E,,',
      'Egg,E,,H,,',
      'Seat,,,Forklift,,',
      'Lost,,,F-9,,',
      'Again,f-1,,,,',
    ];
    const result = await importFile(admin, 'assets', file);
    expect(reasonsOf(result)).toEqual({
      D10: saying('circle'),
      D11: saying('circle'),
      D12: saying('Several'),
      D13: saying('No asset'),
      B14: saying('Row 6'),
    });
    const assets = await all(admin, api.listAssets);
    const pathOf = ({ tag, name, parentId }) =>
      (parentId ? `${pathOf(assets.find(({ id }) => id === parentId))}/` : '') + (tag || name);
    expect(assets.map(pathOf).sort()).toEqual([
      'F-1',
      'F-1/Forks',
      'F-1/Mast',
      'F-1/Mast/Pin',
      'F-2',
      'F-2/Forks',
      'Ladder',
      'Ladder',
    ]);
    const tagged = (wanted) => assets.find(({ tag }) => tag === wanted);
    expect(tagged('F-1')).toMatchObject({
      serial: '00042',
      assignedUserId: worker.id,
      fields: { Colour: 'Red' },
    });
    expect(tagged('F-2')).toMatchObject({
      assignedUserId: null,
      fields: { 'Last known holder': 'Long Gone' },
    });

    const reordered = [file[0], ...file.slice(1, 9).reverse()];
    expect(countsOf(await importFile(admin, 'assets', reordered))).toEqual({
      created: 0,
      updated: 0,
      unchanged: 8,
      rejected: 0,
    });
    const moves = await importFile(admin, 'assets', [
      'Tag,Parent,colour',
      'F-1,Pin,',
      'F-2,Mast,Grey',
    ]);
    expect(reasonsOf(moves)).toEqual({ B2: saying('part of itself') });
    expect(moves.changes).toMatchObject([
      { outcome: 'updated', values: [{ to: 'Mast' }, { to: 'Grey' }] },
    ]);
  });

  test('need the Pro plan', async ({ server }) => {
    const { admin } = await server.createOrg({ plan: 'free' });
    expect(await refusal(importFile(admin, 'assets', ['Name', 'Saw']))).toMatchObject({
      code: 'plan_required',
    });
  });
});

test('the sample files import as they are', async ({ server, org: { admin } }) => {
  for (const kind of api.IMPORT_KINDS) {
    const result = await importFile(
      admin,
      kind,
      await download(server, admin, `/imports/samples/${kind}`),
    );
    expect(result).toMatchObject({ created: 2, rejected: [] });
  }
});

/** A workbook of one person, with `xml` after that row. */
async function workbookWith(xml) {
  const parts = unzipSync(await writeExcelFile([['Name'], ['Al Bell']]).toBuffer());
  const path = 'xl/worksheets/sheet1.xml';
  parts[path] = Buffer.from(
    Buffer.from(parts[path]).toString().replace('</sheetData>', `${xml}$&`),
  );
  return makeZip(parts);
}

test('a workbook is read past megabytes of spaces and of text', async ({ org: { admin } }) => {
  const long = `<c r="A3" t="inlineStr"><is><t>${'x'.repeat(40 * api.MB)}</t></is></c>`;
  const file = await workbookWith(`${' '.repeat(40 * api.MB)}<row r="3">${long}</row>`);
  expect(await importFile(admin, 'people', file)).toMatchObject({
    created: 1,
    rejected: [{ cell: 'A3' }],
  });
});

function bomb() {
  const zip = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(300_000) }));
  zip.writeUInt32LE(201 * api.MB, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.for([
  ['empty', () => ['', ' ,, ']],
  ['no rows under its headings', () => ['Name,E-mail']],
  ['Its format is PNG', () => makeImage('png')],
  ['not a CSV or XLSX', () => ['<html><table>']],
  ['is no spreadsheet', () => zipSync({ 'notes.txt': strToU8('hello') })],
  ['Row 4 has a quotation mark', () => ['Name', 'Al', '', '"Bo', 'Cy']],
  ['limit of 20 MB', () => Buffer.alloc(api.MAX_IMPORT_BYTES + 1, 'a')],
  ['limit of 200 MB unpacked', bomb],
  ['limit of 200,000 rows', () => ['Name', 'a\n'.repeat(200_001)]],
  // Cells without an address cannot be read, so these rows must have been counted beforehand.
  ['limit of 200,000 rows', () => workbookWith('<row><c><v>1</v></c></row>'.repeat(300_000))],
])('a file is refused with its cause: %s', async ([cause, make], { org: { admin } }) => {
  const { status, message } = await refusal(importFile(admin, 'people', await make()));
  expect([status, message]).toEqual([cause.includes('limit') ? 413 : 422, saying(cause)]);
});

test('the command line asks, and imports', async ({ server: { env }, org }) => {
  const path = join(env.FILES_DIR, 'feed.csv');
  await writeFile(path, 'Name,Course,Expiry\nWren Worker,H2S,03/04/2027');
  const run = (...flags) =>
    new Promise((resolve) => {
      const args = ['apps/server/src/admin.ts', 'import', 'certificates', path, '--org', org.id];
      execFile(
        process.execPath,
        ['--import', 'tsx', ...args, ...flags],
        { env: { ...process.env, ...env } },
        (error, out, err) => resolve([error?.code ?? 0, out + err]),
      );
    });
  expect(await run()).toEqual([1, saying('--date-order day-first  (Day first: 3 April 2027)')]);
  expect(await run('--date-order', 'day-first', '--verified')).toEqual([0, saying('1 created')]);
  expect(await all(org.admin, api.listCertificates)).toMatchObject([
    { expiresOn: '2027-04-03', verifiedAt: expect.any(String) },
  ]);
});
