import { randomUUID } from 'node:crypto';
import { compilePublished, imagesIn, unsigned } from '@safety/domain';
import { field } from '@safety/testing/forms';
import { expect, test, vi } from 'vitest';
import { MemoryKeeper } from './memory-keeper';
import { FormState } from './form-state';

const form = compilePublished([
  field('job', 'text'),
  field('unseen', 'text', { showIf: { key: 'job', test: 'blank' } }),
  field('brakes', 'check'),
  field('tasks', 'group', {
    fields: [field('task', 'text', { required: true }), field('initials', 'signature')],
  }),
  field('crew', 'crew'),
  field('visitors', 'crew'),
  field('foreman', 'signature', { required: true }),
]);
const signer = (name) => ({
  userId: null,
  name,
  signature: randomUUID(),
  collectedBy: randomUUID(),
  signedAt: '2027-03-01T09:00:00.000Z',
});
const SIGNED = {
  job: 'Roof',
  brakes: { result: 'pass' },
  tasks: [{ task: 'Lift' }, {}],
  crew: [signer('Ana'), signer('Ben')],
  visitors: [signer('Zoë')],
};

function signedForm(agrees) {
  const state = new FormState(form, '.', new MemoryKeeper(SIGNED));
  const warn = vi.fn(async () => agrees);
  state.warnWith(warn);
  return { state, warn };
}

const CHANGES = [
  ['job', 'Yard'],
  ['brakes', { result: 'fail' }],
  ['tasks.0.task', 'Lower'],
  ['tasks.1.task', 'Cut'],
  ['tasks', []],
];

test.for(CHANGES)(
  'changing %s after signing warns first, and then leaves only the names',
  async ([path, answer]) => {
    const { state, warn } = signedForm(true);
    const changing = state.answer(path, answer);
    expect(state.answers).toEqual(SIGNED);
    expect(await changing).toBe(true);
    expect(warn).toHaveBeenCalledExactlyOnceWith(3);
    expect(state.field(path).answer ?? state.answers[path]).toEqual(answer);
    expect(state.answers).toMatchObject({
      crew: SIGNED.crew.map(unsigned),
      visitors: SIGNED.visitors.map(unsigned),
    });
    expect(state.field('crew').problem.values).toEqual({ name: 'Ana' });
  },
);

test.for(CHANGES)(
  '%s stays as it was signed if the warning is declined, or cannot be given',
  async ([path, answer]) => {
    const { state } = signedForm(false);
    expect(await state.answer(path, answer)).toBe(false);
    state.warnWith(undefined);
    expect(await state.answer(path, answer)).toBe(false);
    expect(state.answers).toEqual(SIGNED);
  },
);

test('several answers set at once share one warning', async () => {
  const { state, warn } = signedForm(true);
  await Promise.all([state.answer('job', 'Yard'), state.answer('tasks.0.task', 'Lower')]);
  expect(warn).toHaveBeenCalledOnce();
  expect(state.answers).toMatchObject({ job: 'Yard', tasks: [{ task: 'Lower' }, {}] });
});

test.for([
  ['the same answer again', 'brakes', { result: 'pass' }],
  ['a hidden answer', 'unseen', 'Anything'],
  ['removing an empty row', 'tasks', [{ task: 'Lift' }]],
  ['a latecomer', 'visitors', [...SIGNED.visitors, signer('Yan')]],
  ["the foreman's signature", 'foreman', randomUUID()],
  ['initials in a row', 'tasks.0.initials', randomUUID()],
])('%s costs no signature', async ([, path, answer]) => {
  const { state, warn } = signedForm(true);
  expect(await state.answer(path, answer)).toBe(true);
  expect(warn).not.toHaveBeenCalled();
  expect(state.answers.crew).toEqual(SIGNED.crew);
});

const [FIRST, SECOND, FOREMAN] = [randomUUID(), randomUUID(), randomUUID()];
const INITIALLED = [
  { task: 'Lift', initials: FIRST },
  { task: 'Cut', initials: SECOND },
];

test.for([
  ['an answer above all', 'job', 'Yard', []],
  ['one row', 'tasks.1.task', 'Weld', [FIRST]],
  ['the rows', 'tasks', INITIALLED.slice(1), [SECOND]],
  ['an answer below all', 'closing', 'Done at noon', [FIRST, SECOND, FOREMAN]],
])('changing %s clears the signature fields under it', async ([, path, answer, kept]) => {
  const longer = compilePublished([...form.fields.values(), field('closing', 'text')]);
  const answers = { job: 'Roof', tasks: INITIALLED, foreman: FOREMAN };
  const state = new FormState(longer, '.', new MemoryKeeper(answers));
  const warn = vi.fn(async () => true);
  state.warnWith(warn);
  await state.answer(path, answer);
  expect([...imagesIn(longer, state.answers).values()]).toEqual(kept);
  expect(warn).toHaveBeenCalledTimes(kept.length < 3 ? 1 : 0);
});

test('a form is unfinished while anything but a signature is missing', async () => {
  const { state } = signedForm(true);
  expect(state.firstUnfinished()).toBeUndefined();
  await state.answer('brakes', { result: 'fail' });
  expect(state.firstUnfinished()).toBe('values.brakes');
});
