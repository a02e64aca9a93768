import { compilePublished } from '@safety/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FormFields, FormPreview, FormState } from '../src/features/templates';
import { fieldViews } from '../src/features/templates/fields';
import { MemoryKeeper } from '../src/features/templates/memory-keeper';

const field = (key, type, more = {}) => ({ key, label: key, type, required: false, ...more });
const inputs = Object.values(fieldViews).map((view) => jest.spyOn(view, 'Input'));

/** The path of each field that `change` draws, as often as it is drawn. */
function drawnBy(change) {
  for (const input of inputs) input.mockClear();
  change();
  return inputs.flatMap((input) => input.mock.calls.map(([{ path }]) => path)).sort();
}

function open(fields, values = {}) {
  const state = new FormState(compilePublished(fields), '.', new MemoryKeeper(values));
  render(<FormFields state={state} files={{}} />);
}

const typing = (input, text) => drawnBy(() => fireEvent.changeText(input, text));

test('typing in a form of 500 fields draws only those that change', () => {
  open([
    ...Array.from({ length: 497 }, (_, n) => field(`f${n}`, 'number')),
    field('double', 'calc', { formula: 'f250 * 2' }),
    field('tens', 'calc', { formula: 'round(f250, -1)' }),
    field('why', 'text', { showIf: { key: 'double', test: 'above', value: 10 } }),
  ]);
  const input = screen.getByLabelText('f250');
  expect(typing(input, '21')).toEqual(['double', 'f250', 'tens', 'why']);
  expect(typing(input, '21.5')).toEqual(['double', 'f250']);
  expect(screen.getByLabelText('double')).toHaveTextContent('43');
});

test('typing in one of 200 rows draws only its cell, its result and the total', () => {
  const fields = [field('load', 'number'), field('half', 'calc', { formula: 'load / 2' })];
  const lifts = Array(200).fill({ load: 2 });
  open([field('lifts', 'group', { fields }), field('total', 'calc', { formula: 'sum(half)' })], {
    lifts,
  });
  expect(typing(screen.getAllByLabelText('load')[150], '4')).toEqual([
    'lifts.150.half',
    'lifts.150.load',
    'total',
  ]);
  expect(screen.getByLabelText('total')).toHaveTextContent('201');
});

test('a preview keeps its answers and its sound fields while the template changes', () => {
  const load = field('load', 'number');
  const { rerender } = render(<FormPreview fields={[load]} />);
  fireEvent.changeText(screen.getByLabelText('load'), '4');
  const fields = [
    load,
    field('double', 'calc', { formula: 'load * 2', showIf: { key: 'gone', test: 'blank' } }),
    field('rows', 'group', { fields: [field('task', 'text'), field('kind', 'select')] }),
    field('broken', 'calc', { formula: 'load +' }),
  ];
  expect(drawnBy(() => rerender(<FormPreview fields={fields} />))).toEqual([
    'double',
    'rows',
    'rows.0.task',
  ]);
  expect(screen.getByLabelText('double')).toHaveTextContent('8');
});
