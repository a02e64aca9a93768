import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import {
  addSubmissionNote,
  getLoneSessionPdf,
  getSubmissionPdf,
  getTrainingRecordPdf,
} from '@safety/contract';
import { saveAsset } from '@safety/testing/assets';
import { saveCertificate, saveType } from '@safety/testing/certificates';
import { assignedCourse, attemptInput, report, scored } from '@safety/testing/courses';
import { readPdf } from '@safety/testing/dossiers';
import { ask, bytesOf, reading } from '@safety/testing/exports';
import { makeImage, makePdf } from '@safety/testing/files';
import { revise, saveDocument, sign } from '@safety/testing/folders';
import { field, publishTemplate, submit } from '@safety/testing/forms';
import { acknowledge, close, deliveriesDone, loneSession } from '@safety/testing/lone-worker';
import { change, saveSite } from '@safety/testing/people';
import { saveRequirement } from '@safety/testing/requirements';
import { test } from '@safety/testing/server-test';
import sharp from 'sharp';
import { expect } from 'vitest';

const print = async (server, person, endpoint, { id }) =>
  readPdf(await bytesOf(ask(server, person, endpoint, { params: { id } })));
const times = (length, make) => Array.from({ length }, (_, n) => make(n));
const expectAll = (text, parts) =>
  expect(
    parts.filter((part) => !text.includes(part)),
    text,
  ).toEqual([]);

test('a submission shows every kind of answer by its own version, with corrections beside the originals', async ({
  server,
  org,
}) => {
  const { admin, supervisor, worker, colleague } = org;
  await change(admin, worker, { name: 'Łukasz Nguyễn' });
  const template = await publishTemplate(admin, {
    title: 'Contrôle de l’échelle',
    fields: [
      field('Before', 'section', { help: 'Walk around it.' }),
      field('Place', 'text'),
      field('Height', 'number'),
      field('Reach', 'calc', { formula: 'Height * 2' }),
      field('Ground', 'select', { options: ['Firm', 'Soft'] }),
      field('Mats', 'text', { showIf: { key: 'Ground', test: 'is', value: ['Soft'] } }),
      field('Gear', 'multiselect', { options: ['Helmet', 'Gloves', 'Harness'] }),
      field('Tied', 'checkbox'),
      field('Tested', 'date'),
      field('Remarks', 'text'),
      field('Rungs', 'check', { critical: true }),
      field('View', 'photo'),
      field('Tasks', 'group', { fields: [field('Task', 'text'), field('Safe', 'check')] }),
      field('Crew', 'crew'),
      field('Lead', 'signature'),
    ],
  });
  const wide = await makeImage('jpeg', { width: 3000, height: 1000 });
  const turned = await worker.upload(await sharp(wide).withMetadata({ orientation: 6 }).toBuffer());
  const webp = await worker.upload(await sharp(wide).webp().toBuffer());
  const signature = async () => worker.upload(await makeImage('png'));
  const signedAt = '2024-07-01T02:20:00.000Z';
  const values = {
    Place: 'Ωμέγα, Київ',
    Height: 2.4,
    Ground: 'Firm',
    Gear: ['Helmet', 'Gloves'],
    Tied: false,
    Tested: '2024-03-01',
    Rungs: { result: 'fail', note: 'Third is cracked', photo: turned },
    View: webp,
    Tasks: [{ Task: 'Paint', Safe: { result: 'pass' } }],
    Crew: [
      {
        userId: colleague.id,
        name: 'Cole',
        signature: await signature(),
        collectedBy: worker.id,
        signedAt,
      },
      {
        userId: null,
        name: 'Zoë Ørsted',
        signature: await signature(),
        collectedBy: worker.id,
        signedAt,
      },
    ],
    Lead: await signature(),
  };
  const sent = await submit(worker, template, values, {
    siteId: (await saveSite(admin, { name: 'Quai nord' })).id,
    assetId: (await saveAsset(admin, { name: 'Long ladder' })).id,
    attachments: [await worker.upload(await makePdf('Permit'))],
    createdAt: '2024-07-01T02:00:00.000Z',
    submittedAt: '2024-07-01T02:30:00.000Z',
  });
  await publishTemplate(admin, { id: template.id, title: 'Renamed' });
  for (const note of [
    { kind: 'correction', field: 'Height', value: '2.6', text: 'Measured again' },
    { kind: 'comment', text: 'Taken away' },
  ]) {
    await supervisor.call(addSubmissionNote, { params: sent, body: { id: randomUUID(), ...note } });
  }

  const { text, footers, images } = await print(server, supervisor, getSubmissionPdf, sent);
  expectAll(text, [
    'Contrôle de l’échelle Ridgeline',
    'SUBMITTED (DEVICE) 30 Jun 2024 19:30:00 PDT',
    'RECEIVED (SERVER)',
    'SITE Quai nord',
    'ASSET Long ladder',
    'Before Walk around it. Place Ωμέγα, Київ',
    'Height 2.4 Corrected to: 2.6 Reason: Measured again Sam Supervisor',
    'Reach 4.8 Ground Firm Gear Helmet Gloves Tied Not ticked Tested 1 Mar 2024 Remarks No answer',
    'Rungs Fail (critical) Third is cracked',
    '1 Paint Pass',
    'Cole Colleague 30 Jun 2024 19:20:00 PDT Łukasz Nguyễn',
    'Zoë Ørsted Guest',
    'A file (application/pdf)',
    'Sam Supervisor Taken away',
  ]);
  expect(text).not.toMatch(/Mats|Renamed|Unicode/);
  expect(images).toEqual([[315, 945], [945, 315], ...times(3, () => [320, 240])]);
  expect(footers[1]).toMatch(/^Made .* by Sam Supervisor Ridgeline .*Page 2 of \d$/);

  const printIn = (tag) => print(server, reading(supervisor, tag), getSubmissionPdf, sent);
  const french = await printIn('fr-CA');
  expectAll(french.text, [
    'ENVOYÉ (APPAREIL) 30 juin 2024 19:30:00 UTC−7',
    '1 contrôle en défaut',
    'Reach 4,8 Ground Firm Gear Helmet Gloves Tied Non coché Tested 1 mars 2024',
    'Rungs Défaut (critique) Third is cracked',
    'Zoë Ørsted Invité',
  ]);
  expect(french.text).not.toContain('[U+');
  expect(french.footers[1]).toMatch(/^Produit le .*Page 2 sur \d$/);
  expectAll((await printIn('es-MX')).text, ['Reach 4.8', '1 corrección desde el envío']);
});

test('no text of a long form vanishes, and an image that cannot be shown is said to be so', async ({
  server,
  org: { admin, worker },
}) => {
  const fields = [
    ...['word', 'essay', 'scripts'].map((key) => field(key, 'text')),
    ...['lost', 'torn'].map((key) => field(key, 'photo')),
    field('tall', 'group', { fields: [field('item', 'text'), field('count', 'number')] }),
    field('wide', 'group', { fields: times(50, (n) => field(`c${n}`, 'text')) }),
  ];
  const words = (letter) => times(1600, (n) => `${letter}${1000 + n}`);
  const values = {
    word: 'Ж'.repeat(10_000),
    essay: words('e').join(' '),
    scripts: 'Li 李 👷 Muḥammad',
    lost: await worker.upload(await makeImage()),
    torn: await worker.upload((await makeImage()).subarray(0, 400)),
    tall: times(200, (n) => ({ item: n === 7 ? words('t').join(' ') : `item${n};`, count: n })),
    wide: times(2, (row) => Object.fromEntries(times(50, (n) => [`c${n}`, `cell${row}x${n};`]))),
  };
  const template = await publishTemplate(admin, { title: 'Щ'.repeat(200), fields });
  const sent = await submit(worker, template, values);
  const [lost] = await server.sql('select key, sha256 from files where key = $1', values.lost);
  await rm(server.services.files.pathOf({ ...lost, orgId: admin.orgId }));

  const { text } = await print(server, worker, getSubmissionPdf, sent);
  expect(text.match(/Ж/g)).toHaveLength(10_000);
  expect(text.match(/Щ/g)).toHaveLength(200);
  expectAll(text, [
    values.essay,
    ...values.tall.flatMap(({ item }) => item.split(' ')),
    ...values.wide.flatMap(Object.values),
    'Li [U+674E] [U+1F477] Muh',
    'shown as its Unicode number',
    'lost This image is missing or damaged',
    'torn This image is missing or damaged',
  ]);
});

test('a training record has readiness, who verified what, every attempt and each signature', async ({
  server,
  org,
}) => {
  const { admin, supervisor, worker } = org;
  await change(admin, worker, { name: 'Zoë Ørsted-Şahin', jobTitle: 'Rigger' });
  const type = await saveType(admin);
  for (const [issuedOn, expiresOn] of [
    ['2018-01-01', '2021-01-01'],
    ['2021-01-01', '2150-01-01'],
  ]) {
    await saveCertificate(supervisor, { userId: worker.id, typeId: type.id, issuedOn, expiresOn });
  }
  await saveCertificate(worker, { name: 'Forklift', expiresOn: '2022-02-02' });
  await saveCertificate(worker, { name: 'Entered by mistake', deleted: true });
  const course = await assignedCourse(org);
  await report(worker, attemptInput(course, 1), scored(40), { finished: true });
  await report(worker, attemptInput(course, 2), scored(90), { finished: true });
  const lockout = await saveDocument(admin);
  await sign(worker, lockout);
  await revise(admin, lockout);
  await saveRequirement(admin, 'certificate', type);
  await saveRequirement(admin, 'procedure', lockout);

  const { text } = await print(server, worker, getTrainingRecordPdf, worker);
  expectAll(text, [
    'Zoë Ørsted-Şahin',
    'Not ready Requirements met on',
    ': 1 of 2.',
    'Lockout Procedure New revision not signed',
    '1 Jan 2150 Valid Verified by Sam Supervisor',
    '1 Jan 2021 Superseded',
    '2 Feb 2022 Expired Self-reported Nobody has verified it',
    'Lockout Revision 1 The current revision is 2',
  ]);
  expect(text).toMatch(/Attempt 1: failed [^,]+, score 40 Attempt 2: passed [^,]+, score 90/);
  expect(text).not.toContain('mistake');

  for (const [tag, parts] of [
    ['fr', ['Pas en règle', '2 févr. 2022 Expiré Autodéclaré', 'Tentative 1 : échouée le']],
    ['es', ['No habilitado', '2 feb 2022 Vencido Autodeclarado', 'Intento 1: reprobado el']],
  ]) {
    expectAll(
      (await print(server, reading(worker, tag), getTrainingRecordPdf, worker)).text,
      parts,
    );
  }
});

test("a session has its whole timeline, and its alert's notes only for those who may read the alert", async ({
  server,
  org,
}) => {
  const { supervisor, worker } = org;
  const session = loneSession(server, worker);
  await session.start({ note: 'Pump house, Rivière-du-Loup' });
  for (let n = 0; n < 26; n++) await session.checkIn();
  const { alertId } = await session.help({ location: { lat: 49.25, lng: -123.1, accuracy: 12 } });
  await acknowledge(supervisor, alertId);
  await deliveriesDone(server, org.id);
  await close(supervisor, alertId, { outcome: 'assisted', note: 'Twisted ankle' });

  const { text } = await print(server, supervisor, getLoneSessionPdf, session);
  const own = await print(server, worker, getLoneSessionPdf, session);
  const timeline = [
    'Rivière-du-Loup',
    '49.25000, -123.10000',
    'Session started',
    'Asked for help',
    'Alert acknowledged By Sam Supervisor',
  ];
  expectAll(text, [
    ...timeline,
    'Outcome: Someone went to help Twisted ankle',
    'Sam Supervisor E-mail sent',
  ]);
  expect(text.match(/Checked in/g)).toHaveLength(26);
  expectAll(own.text, [...timeline, 'Only responders may read']);
  expect(own.text).not.toContain('Twisted ankle');

  for (const tag of ['fr', 'es']) {
    const other = await print(server, reading(supervisor, tag), getLoneSessionPdf, session);
    expect(other.text).toContain('49.25000, -123.10000');
    expect(other.text).not.toMatch(/\b(help|alert|sent|by|the)\b|{{/i);
  }
});
