import type { RuleSentence } from '@safety/language';
import {
  refuse,
  type ConditionTest,
  type FieldDef,
  type FieldType,
  type FormValue,
  type Problem,
  type Reading,
} from './field';
import { formatNumber, readNumber, type DecimalMark } from './numbers';
import { checkOptions, readChoice, readChoices } from './options';
import { readCrew } from './read-crew';
import { readCheck, readDate, readFileKey, readRows, readText } from './readers';
import { isAnswered, isBlank } from './values';

/** All that the engine knows about one type of field. */
interface FieldRule {
  /** Reads an answer that is not blank. A type without it takes no answer. */
  read?(answer: NonNullable<FormValue>, field: FieldDef, mark: DecimalMark): Reading;
  /** What is wrong with the field's definition, by the name of the property. */
  checkDefinition?(field: FieldDef): Record<string, Problem> | undefined;
  /** What a required field says while it has no answer. */
  whenMissing?: RuleSentence;
  /** What `min` and `max` bound, and what an answer beyond each is told. */
  limits?: { of: 'value' | 'count'; min: RuleSentence; max: RuleSentence };
  /** What a later field's condition may ask of it. */
  tests?: readonly ConditionTest[];
  /** Formulas may use it. */
  numeric?: boolean;
  /** The person's next form opens with this answer. */
  remembered?: boolean;
}

const PRESENCE = ['answered', 'blank'] as const;
const CHOICE = ['is', 'isNot', ...PRESENCE] as const;
const AMOUNT = ['above', 'atLeast', 'below', 'atMost', ...PRESENCE] as const;

export const fieldRules: Record<FieldType, FieldRule> = {
  text: { read: (answer) => readText(answer), tests: PRESENCE },
  number: {
    read: (answer, _, mark) => readNumber(typeof answer === 'object' ? '' : answer, mark),
    limits: { of: 'value', min: 'Enter {{min}} or more.', max: 'Enter {{max}} or less.' },
    tests: AMOUNT,
    numeric: true,
  },
  select: { read: readChoice, checkDefinition: checkOptions, tests: CHOICE, remembered: true },
  checkbox: {
    read: (answer) =>
      typeof answer === 'boolean' ? { value: answer } : refuse('Give true or false.'),
    whenMissing: 'This must be ticked.',
    tests: PRESENCE,
    remembered: true,
  },
  date: { read: readDate, tests: PRESENCE },
  // No condition tests a signature or a crew, so signing never changes what was signed.
  signature: { read: readFileKey },
  photo: { read: readFileKey, tests: PRESENCE },
  calc: { tests: AMOUNT, numeric: true },
  multiselect: {
    read: readChoices,
    checkDefinition: checkOptions,
    limits: { of: 'count', min: 'Choose at least {{min}}.', max: 'Choose at most {{max}}.' },
    tests: CHOICE,
    remembered: true,
  },
  check: { read: readCheck, whenMissing: 'Choose Pass, Fail or N/A.', tests: CHOICE },
  section: {},
  group: {
    read: readRows,
    whenMissing: 'Fill in at least one.',
    limits: { of: 'count', min: 'Fill in at least {{min}}.', max: 'Fill in at most {{max}}.' },
  },
  crew: {
    read: readCrew,
    whenMissing: 'At least one person must sign.',
    limits: { of: 'count', min: 'At least {{min}} must sign.', max: 'At most {{max}} may sign.' },
  },
};

export const conditionTests = (type: FieldType): readonly ConditionTest[] =>
  fieldRules[type].tests ?? [];
export const limitsOf = (type: FieldType): 'value' | 'count' | undefined =>
  fieldRules[type].limits?.of;
export const isNumeric = (type: FieldType): boolean => fieldRules[type].numeric ?? false;
export const isRemembered = (type: FieldType): boolean => fieldRules[type].remembered ?? false;

/** Holds a value against the field's `required`, `min` and `max`. An optional field may stay blank. */
export function unmetDemand(
  field: FieldDef,
  value: FormValue,
  mark: DecimalMark,
): Problem | undefined {
  const { limits, whenMissing = 'This is required.' } = fieldRules[field.type];
  if (!isAnswered(value)) return field.required ? { message: whenMissing } : undefined;
  if (!limits) return undefined;
  const amount = Array.isArray(value) ? value.length : Number(value);
  const [min, max] = [field.min ?? amount, field.max ?? amount];
  if (amount < min) return { message: limits.min, values: { min: formatNumber(min, mark) } };
  if (amount > max) return { message: limits.max, values: { max: formatNumber(max, mark) } };
  return undefined;
}

export function readAnswer(field: FieldDef, answer: FormValue, mark: DecimalMark): Reading {
  const rule = fieldRules[field.type];
  if (!rule.read) return { value: null };
  const { value, problem }: Reading =
    answer === null || isBlank(answer) ? { value: null } : rule.read(answer, field, mark);
  return { value, problem: problem ?? unmetDemand(field, value, mark) };
}
