import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { addSubmissionNote, EXPORT_FORMATS, exportSubmissions } from '@safety/contract';
import { exported, exportFile, reading, recordsIn, requestExport } from '@safety/testing/exports';
import { makeImage } from '@safety/testing/files';
import { field, publishTemplate, submit } from '@safety/testing/forms';
import { test } from '@safety/testing/server-test';
import { unzipSync } from 'fflate';
import { expect } from 'vitest';
import { csvOf } from '../../../core/csv';
import { inLanguage } from '../../../core/language';
import { xlsxOf } from '../../../core/xlsx/xlsx';

const at = (submittedAt) => ({ createdAt: submittedAt, submittedAt });
const republish = (admin, { id, folderId }, fields) =>
  publishTemplate(admin, { id, folderId, fields });
const note = (person, { id }, body) =>
  person.call(addSubmissionNote, { params: { id }, body: { id: randomUUID(), ...body } });

test('both versions get columns, accents show, text stays text and -5 a number', async ({
  server,
  org,
}) => {
  const shared = [field('sum', 'text'), field('n', 'number'), field('on', 'date')];
  const v1 = await publishTemplate(org.admin, { fields: [field('a', 'text'), ...shared] });
  const v2 = await republish(org.admin, v1, [field('b', 'text'), ...shared]);
  const odd = 'a\u0001b _x0041_ <&> "c";\n🦺';
  await submit(
    org.worker,
    v1,
    { a: 'échelle', sum: '=1+1', n: -5, on: '2027-03-01' },
    at('2025-01-02T04:00:00Z'),
  );
  await submit(
    org.worker,
    v2,
    { b: '00042', sum: '+1 604 555 0100', n: 0 },
    at('2025-07-02T04:00:00Z'),
  );
  await submit(org.worker, v2, { b: odd }, at('2024-01-01T00:00:00Z'));

  const csv = await exportFile(server, org.admin, exportSubmissions, { templateId: v1.id });
  const time = 'Submitted (America/Vancouver)';
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(await recordsIn(csv)).toMatchObject([
    { a: '', b: '00042', sum: "'+1 604 555 0100", n: '0', [time]: '2025-07-01 21:00:00' },
    { a: 'échelle', b: '', sum: "'=1+1", n: '-5', on: '2027-03-01', [time]: '2025-01-01 20:00:00' },
    { b: odd },
  ]);
  expect(await exported(server, org.admin, exportSubmissions, { format: 'xlsx' })).toMatchObject([
    { a: null, b: '00042', sum: '+1 604 555 0100', n: 0, [time]: new Date('2025-07-01T21:00Z') },
    { a: 'échelle', b: null, sum: '=1+1', n: -5, on: new Date('2027-03-01') },
    { b: odd },
  ]);
});

test("a file has its reader's words, and the separators that Excel has in their region", async ({
  server,
  org: { admin, worker },
}) => {
  const fields = [field('n', 'number'), field('code', 'text'), field('tyre', 'check')];
  const values = { n: -2.5, code: '1.5', tyre: { result: 'fail', note: 'Bald' } };
  await submit(worker, await publishTemplate(admin, { fields }), values);
  const fileIn = (tag, query?) => exportFile(server, reading(admin, tag), exportSubmissions, query);

  for (const [tag, cells] of [
    ['de', ',-2.5,1.5,Fail: Bald,'],
    ['de, fr-CA;q=0.8', ';-2,5;1.5;Défaut\u00a0: Bald;'],
    ['fr-?', ';-2,5;1.5;Défaut\u00a0: Bald;'],
    ['es-MX', ',-2.5,1.5,Falla: Bald,'],
    ['es-CL', ';-2,5;1.5;Falla: Bald;'],
  ]) {
    expect(String(await fileIn(tag))).toContain(cells);
  }
  const workbook = await fileIn('fr', { format: 'xlsx' });
  expect(await recordsIn(workbook)).toMatchObject([{ 'Envoyé par': 'Wren Worker', n: -2.5 }]);
  expect(String(Buffer.from(unzipSync(workbook)['xl/workbook.xml']))).toContain('name="Envois"');
});

test('labels are told apart, groups and crews are readable, and corrections stand beside answers', async ({
  server,
  org,
}) => {
  const { admin, worker, supervisor } = org;
  const named = (key, label, type = 'text') => field(key, type, { label });
  const kept = [
    ...[named('s1', 'Front', 'section'), named('front', 'Tyre', 'check')],
    ...[named('s2', 'Rear', 'section'), named('rear', 'Tyre', 'check')],
    named('form', 'Form'),
    field('tasks', 'group', { fields: [field('task', 'text'), field('risk', 'number')] }),
    field('crew', 'crew'),
  ];
  const v1 = await publishTemplate(admin, {
    fields: [...kept, named('old', 'Load'), named('h', 'Feet')],
  });
  await republish(admin, v1, [...kept, named('fresh', 'Load'), named('h', 'Metres')]);
  const signed = {
    signature: await worker.upload(await makeImage('png')),
    collectedBy: worker.id,
    signedAt: server.clock.now(),
  };
  const sent = await submit(worker, v1, {
    front: { result: 'fail', note: 'Bald' },
    form: 'Round',
    tasks: [{ task: 'Lift', risk: 2 }, { task: 'Weld' }],
    crew: [{ userId: null, name: 'Gil', ...signed }],
    old: '12',
    h: '6',
  });
  await note(supervisor, sent, { kind: 'correction', field: 'old', value: '21', text: 'Misread' });
  await note(admin, sent, { kind: 'comment', text: 'Seen' });

  const [row] = await exported(server, admin, exportSubmissions);
  const corrected = 'Load (version 1): corrected to (America/Vancouver)';
  expect(row).toMatchObject({
    Form: 'Ladder inspection',
    'Form (2)': 'Round',
    'Failed checks': '1',
    'Tyre (Front)': 'Fail: Bald',
    'Tyre (Rear)': '',
    tasks: '1. task: Lift; risk: 2\n2. task: Weld',
    crew: 'Gil (guest)',
    'Metres (earlier: Feet)': '6',
    'Load (version 2)': '',
    'Load (version 1)': '12',
    [corrected]: expect.stringMatching(/^21 \(Sam Supervisor, .+: Misread\)$/),
    'Comments (America/Vancouver)': expect.stringMatching(/^Ada Admin, .+: Seen$/),
  });
  expect(Object.keys(row).join()).toContain(`Load (version 1),${corrected}`);

  await submit(org.colleague, await publishTemplate(admin, { title: 'Talk' }), { notes: 'Windy' });
  const [other, first] = await exported(server, admin, exportSubmissions);
  expect(other.Answers).toBe('notes: Windy');
  expect(first.Answers).toContain('[Front]\nTyre: Fail: Bald');
  expect(first['Corrections and comments (America/Vancouver)']).toContain('Load corrected to 21');
  expect(await exported(server, supervisor, exportSubmissions)).toEqual([row]);
  expect(await exported(server, admin, exportSubmissions, { userId: worker.id })).toEqual([row]);
  expect(
    await exported(server, admin, exportSubmissions, { to: '2020-01-01', format: 'xlsx' }),
  ).toEqual([]);
});

test('every row of many batches comes once, and a failure half-way cuts the download', async ({
  server,
  org,
}) => {
  const { id } = await submit(org.worker, await publishTemplate(org.admin));
  const copy = (count, answers, at) =>
    server.sql(
      `insert into submissions (id, org_id, user_id, template_id, template_version, title, answers,
       attachments, fingerprint, created_at, submitted_at, received_at)
     select gen_random_uuid(), org_id, user_id, template_id, template_version, title, $3,
       attachments, fingerprint, $4, $4, $4
     from submissions, generate_series(1, $2) where id = $1`,
      ...[id, count, answers, at],
    );
  await copy(1200, '{}', '2021-01-01');
  const rows = await exported(server, org.admin, exportSubmissions);
  expect(rows).toHaveLength(1201);
  expect(new Set(rows.map((row) => row['Submission record ID'])).size).toBe(1201);

  await copy(1, 'null', '2020-01-01');
  for (const format of EXPORT_FORMATS) {
    const { body } = await requestExport(server, org.admin, exportSubmissions, { format });
    await expect(buffer(body)).rejects.toThrow('terminated');
  }
  expect(server.logLines.filter((line) => line.includes('export failed'))).toHaveLength(2);
});

for (const [format, write] of Object.entries({
  csv: csvOf,
  xlsx: (rows) => xlsxOf(inLanguage.en, 'Rows', rows),
})) {
  test(`${format} is made only as it is read, and no longer once the reader has left`, async () => {
    let [made, stopped] = [0, false];
    function* endless() {
      try {
        for (; ; made++) yield Array.from({ length: 1000 }, () => [randomUUID()]);
      } finally {
        stopped = true;
      }
    }
    const { stream } = write(endless());
    await once(stream, 'readable');
    stream.read();
    await expect
      .poll(() => stream.readableLength)
      .toBeGreaterThanOrEqual(stream.readableHighWaterMark);
    stream.destroy();
    await expect.poll(() => stopped).toBe(true);
    expect(made).toBeLessThan(100);
  });
}

test('what is too much for a sheet goes on in the next, and too much for a cell is marked', async () => {
  const blanks = Array(1024).fill(Array(1024).fill([]));
  const { stream } = xlsxOf(inLanguage.en, 'Rows', [
    [['Heading']],
    ...blanks,
    [['x'.repeat(40_000)]],
  ]);
  const parts = unzipSync(await buffer(stream), {
    filter: ({ name }) => !name.endsWith('sheet1.xml'),
  });
  const text = (path) => Buffer.from(parts[path]).toString();
  expect(text('xl/workbook.xml')).toContain('name="Rows 2"');
  expect(text('xl/worksheets/sheet2.xml')).toMatch(/"A1".*Heading.*"A3".*x… \(too long/);
});
