import { ApiError, NoConnection } from '@safety/contract';
import { compilePublished } from '@safety/domain';
import { expect, test, vi } from 'vitest';
import { FormState } from '../templates/form-state';
import { Consultation } from './consultation';

const KEY = '6f1c2a34-0000-4000-8000-000000000001';
const field = (key, type, more = {}) => ({ key, label: key, type, required: false, ...more });
const form = compilePublished([
  field('place', 'text'),
  field('height', 'number'),
  field('work', 'multiselect', { options: ['Lift', 'Weld', 'Dig'] }),
  field('permit', 'text', { showIf: { key: 'work', test: 'is', value: ['Weld'] } }),
  field('brakes', 'check'),
  field('tasks', 'group', {
    max: 3,
    fields: [
      field('task', 'text'),
      field('risk', 'number'),
      field('approver', 'text', { showIf: { key: 'risk', test: 'atLeast', value: 10 } }),
    ],
  }),
  field('crew', 'crew'),
]);

/** A real form with these answers, which has had these suggestions. */
async function consult(values, suggested) {
  let onEdit;
  const kept = {
    draft: { values, remembered: [] },
    subscribe: (listener) => (onEdit = listener),
    edit: vi.fn((edit) => {
      kept.draft = edit(kept.draft);
      onEdit();
    }),
  };
  const state = new FormState(form, ',', kept);
  const call = vi.fn().mockResolvedValue({ values: suggested });
  const assistant = new Consultation(call, { id: KEY, version: 1 }, state);
  await assistant.ask('What happened');
  const offered = () => assistant.offers.map(({ id }) => id);
  return { assistant, state, call, offered, edit: kept.edit };
}

test('no suggestion changes a field unless it is accepted', async () => {
  const { assistant, state, offered, edit } = await consult(
    { place: 'Bay 1' },
    { work: ['Dig'], height: 3, place: 'Bay 2' },
  );
  expect(assistant.offers[0]).toMatchObject({ current: 'Bay 1', value: 'Bay 2' });
  assistant.dismiss('place');
  await assistant.accept('place');
  expect(edit).not.toHaveBeenCalled();

  await assistant.accept('height');
  expect(state.answers).toEqual({ place: 'Bay 1', height: 3 });
  expect(offered()).toEqual(['work']);
});

test.each([
  ['slow', new ApiError(503, 'assistant_slow', '')],
  ['failed', new ApiError(503, 'assistant_failed', '')],
  ['notSetUp', new ApiError(503, 'assistant_not_set_up', '')],
  ['locked', new ApiError(403, 'plan_required', '')],
  ['tooOften', new ApiError(429, 'rate_limited', '')],
  ['offline', new NoConnection()],
])('%s leaves the form and the earlier suggestions as they were', async (trouble, error) => {
  const { assistant, call, offered, edit } = await consult({ place: 'Bay 1' }, { height: 3 });
  call.mockRejectedValue(error);
  await assistant.ask('More');
  expect(assistant.standing).toMatchObject({ trouble, asking: false });
  expect(offered()).toEqual(['height']);
  expect(edit).not.toHaveBeenCalled();
});

test('a late answer stands beside what was typed meanwhile', async () => {
  const { assistant, state, call } = await consult({}, {});
  let answer;
  call.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const asked = assistant.ask('In bay 2');
  await state.answer('place', 'Bay 3');
  answer({ values: { place: 'Bay 2' } });
  await asked;
  expect(state.answers).toEqual({ place: 'Bay 3' });
  expect(assistant.offers).toMatchObject([{ current: 'Bay 3', value: 'Bay 2' }]);
});

test('what the form already says is not offered', async () => {
  const { assistant } = await consult(
    { height: '2,5', work: ['Lift', 'Dig'], tasks: [{ task: 'Cut', risk: 2 }] },
    { height: 2.5, work: ['Dig'], tasks: [{ task: 'Cut' }] },
  );
  expect([assistant.standing.found, assistant.offers]).toEqual([false, []]);
});

test('a suggestion for a hidden field waits until the field shows', async () => {
  const { assistant, state, offered } = await consult({}, { work: ['Weld'], permit: '44' });
  await assistant.accept('permit');
  expect([offered(), state.answers]).toEqual([['work'], {}]);
  await assistant.accept('work');
  expect(offered()).toEqual(['permit']);
});

test('ticked options and the photo of a check are kept', async () => {
  const { assistant, state } = await consult(
    { work: ['Dig'], brakes: { result: 'fail', photo: KEY } },
    { work: ['Lift'], brakes: { result: 'fail', note: 'Soft' } },
  );
  for (const id of ['work', 'brakes']) await assistant.accept(id);
  expect(state.answers).toEqual({
    work: ['Lift', 'Dig'],
    brakes: { result: 'fail', note: 'Soft', photo: KEY },
  });
});

test('rows are added while there is room, without cells that would be hidden', async () => {
  const { assistant, state, offered } = await consult(
    { tasks: [{ task: 'Mine' }, {}] },
    { tasks: [{ task: 'Cut', approver: 'Sam' }, { task: 'Lift' }, { task: 'Sweep' }] },
  );
  for (const id of offered()) await assistant.accept(id);
  expect(state.answers.tasks).toEqual([{ task: 'Mine' }, { task: 'Cut' }, { task: 'Lift' }]);
  expect(offered()).toEqual(['tasks.2']);
});

test('a signed form warns first', async () => {
  const signedAt = '2027-01-05T08:00:00.000Z';
  const crew = [{ userId: null, name: 'Gus', signature: KEY, collectedBy: KEY, signedAt }];
  const { assistant, state, offered } = await consult({ crew }, { place: 'Bay 2' });
  state.warnWith(async () => false);
  await assistant.accept('place');
  expect([state.answers, offered()]).toEqual([{ crew }, ['place']]);

  state.warnWith(async () => true);
  await assistant.accept('place');
  expect(state.answers).toMatchObject({ place: 'Bay 2', crew: [{ signature: null }] });
});
