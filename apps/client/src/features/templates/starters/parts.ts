import type { Condition, FieldDef, FieldType } from '@safety/domain';

export interface Starter {
  id: string;
  title: string;
  /** What it is for, in a line. */
  summary: string;
  language: string;
  fields: FieldDef[];
}

type Maker = (key: string, label: string, more?: Partial<FieldDef>) => FieldDef;

const maker =
  (type: FieldType, usual: Partial<FieldDef> = {}): Maker =>
  (key, label, more) => ({ key, label, type, required: true, ...usual, ...more });

export const optional = { required: false };
export const remembered = { remember: undefined };

export const text = maker('text');
export const number = maker('number');
export const date = maker('date');
export const check = maker('check');
export const group = maker('group');
export const crew = maker('crew');
export const signature = maker('signature');
export const section = maker('section', optional);
export const photo = maker('photo', optional);
export const calc = maker('calc', optional);
// Not remembered unless a starter says so: yesterday's answer must not stand in for today's look.
export const select = maker('select', { remember: false });
export const multiselect = maker('multiselect', { remember: false });
export const checkbox = maker('checkbox', { remember: false });
export const yesNo = maker('select', { remember: false, options: ['Yes', 'No'] });
export const critical = maker('check', { critical: true });

export const is = (key: string, ...value: string[]): Condition => ({ key, test: 'is', value });
