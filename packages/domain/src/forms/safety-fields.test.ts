import { randomUUID } from 'node:crypto';
import { field } from '@safety/testing/forms';
import { expect, test } from 'vitest';
import {
  answerWriter,
  checkAnswers,
  compilePublished,
  failedChecks,
  imagesIn,
  rememberedAnswers,
  signersIn,
  witnessed,
} from '.';

const [ANA, BEN, PHOTO, MARK, OTHER_MARK] = Array.from({ length: 5 }, () => randomUUID());
const NINE = '2027-03-01T09:00:00.000Z';
const options = ['Noise', 'Dust', 'Heat'];
const fields = [field('task', 'text', { label: 'Task' }), field('ok', 'check', { label: 'Safe' })];
const ana = { userId: ANA, name: 'Ana', signature: MARK, collectedBy: ANA, signedAt: NINE };
const guest = { ...ana, userId: null, name: 'Zoë Lam', signature: OTHER_MARK };

const check = (defined, values, attachments = []) =>
  checkAnswers(compilePublished(defined), { values, attachments });
const checkOne = (type, more, x) => check([field('x', type, { options, fields, ...more })], { x });

test.for([
  ['multiselect', {}, ['Heat', 'Noise', 'Heat'], ['Noise', 'Heat']],
  ['multiselect', { min: 2 }, [], undefined],
  ['number', { min: 0, max: 0 }, '0', 0],
  ['number', { min: 19.5 }, '', undefined],
  ['check', {}, { result: 'na' }, { result: 'na' }],
  ['check', {}, { result: 'pass', note: 'Was bent', photo: PHOTO }, { result: 'pass' }],
  ['check', {}, { result: 'fail', note: 'Bent', photo: null }, { result: 'fail', note: 'Bent' }],
  [
    'check',
    {},
    { result: 'fail', note: 'Bent', photo: PHOTO.toUpperCase() },
    { result: 'fail', note: 'Bent', photo: PHOTO },
  ],
  ['section', { required: true }, 'Anything', undefined],
  ['group', { max: 1 }, [{}, { task: 'Lift' }], [{ task: 'Lift' }]],
  ['crew', { min: 2, max: 2 }, [ana, guest], [ana, guest]],
  ['crew', {}, [{ ...ana, signedAt: '2027-03-01T01:00:00-08:00', role: 'admin' }], [ana]],
  [
    'crew',
    {},
    [ana, { ...guest, userId: BEN, name: 'Ana' }],
    [ana, { ...guest, userId: BEN, name: 'Ana' }],
  ],
])('a %s with %j stores what it should (%#)', ([type, more, answer, stored]) => {
  expect(checkOne(type, more, answer)).toEqual({ values: { x: stored } });
});

test.for([
  ['multiselect', { required: true }, [], 'This is required'],
  ['multiselect', {}, ['Noise', 'Cold'], 'Choose from'],
  ['multiselect', {}, 'Noise', 'Choose from'],
  ['multiselect', { min: 2 }, ['Noise', 'Noise'], 'at least'],
  ['multiselect', { max: 1 }, ['Noise', 'Dust'], 'at most'],
  ['select', {}, ['Noise'], 'Choose one'],
  ['date', {}, ['2027-03-01'], 'a date that exists'],
  ['number', { min: 0 }, '-0.1', 'or more'],
  ['number', { max: 23.5 }, 23.51, 'or less'],
  ['check', { required: true }, null, 'Pass, Fail or N/A'],
  ['check', {}, 'pass', 'Pass, Fail or N/A'],
  ['check', {}, { result: 'fine' }, 'Pass, Fail or N/A'],
  ['check', {}, { result: 'fail', note: ' ', photo: PHOTO }, 'Say what is wrong'],
  ['check', {}, { result: 'fail', note: 'Bent\0' }, 'cannot be stored'],
  ['check', {}, { result: 'fail', note: 'Bent', photo: 'bent.jpg' }, 'uploaded image'],
  ['group', { required: true }, [{}, { task: '' }], 'at least one'],
  ['group', { min: 2 }, [{ task: 'Lift' }, {}], 'at least'],
  ['group', { max: 1 }, [{ task: 'Lift' }, { task: 'Cut' }], 'at most'],
  ['crew', { required: true }, [], 'must sign'],
  ['crew', { min: 2 }, [ana], 'must sign'],
  ['crew', { max: 1 }, [ana, guest], 'may sign'],
  ['crew', {}, [ana, { ...guest, signature: null }], 'has not signed'],
  ['crew', {}, [ana, { ...guest, userId: ANA.toUpperCase() }], 'only once'],
  ['crew', {}, [guest, { ...guest, name: ' ZOË  LAM', signature: MARK }], 'only once'],
  ['crew', {}, [ana, { ...guest, signature: MARK }], 'of their own'],
  ['crew', {}, [{ ...guest, name: ' ' }], 'Give each signer'],
  ['crew', {}, [{ ...guest, name: 'Z\0' }], 'Give each signer'],
  ['crew', {}, [{ ...ana, userId: 'ana' }], 'Give each signer'],
  ['crew', {}, [{ ...ana, signedAt: '2027-02-30T09:00:00Z' }], 'Give each signer'],
  ['crew', {}, [{ ...ana, signedAt: '2027-03-01T25:00:00Z' }], 'Give each signer'],
  ['crew', {}, ['Ana'], 'Give each signer'],
  ['crew', {}, Array(201).fill(ana), 'The limit is'],
])('a %s with %j refuses what it should (%#)', ([type, more, answer, message]) => {
  expect(checkOne(type, more, answer).problems?.['values.x'].message).toContain(message);
});

test('a multi-select is remembered; a check, a row and a crew never are', () => {
  const types = ['multiselect', 'check', 'group', 'crew'];
  const form = compilePublished(
    types.map((type) => field(type, type, { options, fields, remember: true })),
  );
  const values = {
    multiselect: ['Dust'],
    check: { result: 'pass' },
    group: [{ task: 'Lift' }],
    crew: [ana],
  };
  expect(rememberedAnswers(form, values)).toEqual({ multiselect: ['Dust'] });
});

test('an answer that decides whether a check is shown is not remembered', () => {
  const ticked = (key) => ({ showIf: { key, test: 'answered' } });
  const keys = ['direct', 'chained', 'ofGroup', 'ofColumn', 'ofSection', 'ofText'];
  const form = compilePublished([
    ...keys.map((key) => field(key, 'checkbox')),
    field('tank', 'check', ticked('direct')),
    field('between', 'text', ticked('chained')),
    field('hose', 'check', ticked('between')),
    field('legs', 'group', {
      ...ticked('ofGroup'),
      fields: [field('leg', 'check', ticked('ofColumn'))],
    }),
    field('note', 'text', ticked('ofText')),
    field('propane', 'section', ticked('ofSection')),
    field('valve', 'check'),
  ]);
  const values = Object.fromEntries(keys.map((key) => [key, true]));
  expect(rememberedAnswers(form, values)).toEqual({ ofText: true });
});

const INSPECTION = [
  field('brakes', 'check', { label: 'Brakes', critical: true }),
  field('damage', 'photo', { showIf: { key: 'brakes', test: 'is', value: ['na'] } }),
  field('jobs', 'group', { label: 'Job', fields }),
  field('crew', 'crew'),
];
const fail = (photo?) => ({ result: 'fail', note: 'Worn', photo });

test("a form gives its failed checks, its signers and its images, but not a hidden field's", () => {
  const form = compilePublished(INSPECTION);
  const jobs = [{ ok: { ...fail(randomUUID()), result: 'pass' } }, { ok: fail(PHOTO) }];
  const { values } = check(INSPECTION, {
    brakes: fail(),
    damage: randomUUID(),
    jobs,
    crew: [ana, guest],
  });
  expect(failedChecks(form, values)).toEqual([
    { path: 'brakes', label: 'Brakes', note: 'Worn', photo: null, critical: true },
    { path: 'jobs.1.ok', label: 'Job 2: Safe', note: 'Worn', photo: PHOTO, critical: false },
  ]);
  expect(signersIn(form, values)).toEqual([
    { ...ana, path: 'crew.0' },
    { ...guest, path: 'crew.1' },
  ]);
  expect(Object.fromEntries(imagesIn(form, values))).toEqual({
    'jobs.1.ok.photo': PHOTO,
    'crew.0.signature': MARK,
    'crew.1.signature': OTHER_MARK,
  });
});

test("a Fail's photo counts toward the ten attachments; a hidden photo and a crew's signatures do not", () => {
  const jobs = Array.from({ length: 9 }, () => ({ ok: fail(randomUUID()) }));
  const values = { damage: randomUUID(), jobs, crew: [ana, guest] };
  expect(check(INSPECTION, values, [randomUUID(), MARK]).problems).toBeUndefined();
  expect(
    Object.keys(check(INSPECTION, { ...values, brakes: fail(PHOTO) }, [randomUUID()]).problems),
  ).toEqual(['attachments']);
});

test.for([
  [5, []],
  [6, ['values']],
])('%d signatures in each of 200 rows is refused at %j', ([length, paths]) => {
  const columns = Array.from({ length }, (_, n) => field(`s${n}`, 'signature'));
  const x = Array(200).fill(Object.fromEntries(columns.map(({ key }) => [key, MARK])));
  expect(Object.keys(checkOne('group', { fields: columns }, x).problems ?? {})).toEqual(paths);
});

test("the collector, the names and the latest time are the server's", () => {
  const until = '2027-03-01T10:00:00.000Z';
  const crew = [
    { ...ana, name: 'The Minister' },
    { ...guest, signedAt: '2030-01-01T00:00:00.000Z' },
  ];
  const witness = { collectedBy: BEN, until, names: new Map([[ANA, 'Ana']]) };
  expect(witnessed(compilePublished(INSPECTION), { crew }, witness).crew).toEqual([
    { ...ana, collectedBy: BEN },
    { ...guest, collectedBy: BEN, signedAt: until },
  ]);
});

test.for([
  ['text', '=1+1', '=1+1'],
  ['number', 1e-7, '0.0000001'],
  ['number', 0, '0'],
  ['calc', null, ''],
  ['select', 'Dust', 'Dust'],
  ['checkbox', true, 'Yes'],
  ['checkbox', false, 'No'],
  ['date', '2027-03-01', '2027-03-01'],
  ['signature', MARK, 'Signed'],
  ['photo', PHOTO, 'Photo attached'],
  ['section', undefined, ''],
  ['multiselect', ['Noise', 'Heat'], 'Noise; Heat'],
  ['check', { result: 'na' }, 'N/A'],
  ['check', fail(PHOTO), 'Fail: Worn (photo attached)'],
  [
    'group',
    [{ task: 'Lift', ok: { result: 'pass' } }, { task: 'Cut' }],
    '1. Task: Lift; Safe: Pass\n2. Task: Cut',
  ],
  ['crew', [ana, guest], 'Ana; Zoë Lam (guest)'],
])('a %s reads as plain text (%#)', ([type, value, text]) => {
  const answerAsText = answerWriter((english) => english, '.');
  expect(answerAsText(field('x', type, { fields }), value)).toBe(text);
});
