import type { Phrase, RuleSentence, Values } from '@safety/language';

export const COLUMN_TYPES = [
  'text',
  'number',
  'select',
  'checkbox',
  'date',
  'signature',
  'photo',
  'calc',
  'multiselect',
  'check',
] as const;
export const FIELD_TYPES = [...COLUMN_TYPES, 'section', 'group', 'crew'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const CONDITION_TESTS = [
  'is',
  'isNot',
  'above',
  'atLeast',
  'below',
  'atMost',
  'answered',
  'blank',
] as const;
export type ConditionTest = (typeof CONDITION_TESTS)[number];

/** A test of an earlier field's answer. */
export interface Condition {
  key: string;
  test: ConditionTest;
  /** The options for `is` and `isNot`, or the number for a comparison. */
  value?: string[] | number | null;
}

export interface FieldDef {
  /** Unique in the whole form, columns included. */
  key: string;
  label: string;
  type: FieldType;
  required: boolean;
  help?: string | null;
  options?: string[] | null;
  formula?: string | null;
  /** False keeps a select or checkbox from opening with the person's last answer. */
  remember?: boolean | null;
  /** Bounds a number, or how many options, rows or signers there are. */
  min?: number | null;
  max?: number | null;
  /** On a section, it holds for every field up to the next section. */
  showIf?: Condition | null;
  /** Marks a check whose Fail makes the thing unsafe to use. */
  critical?: boolean | null;
  /** A group's columns. */
  fields?: FieldDef[] | null;
}

export const CHECK_RESULTS = ['pass', 'fail', 'na'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

export interface CheckValue {
  result: CheckResult;
  /** Stored only with a Fail, as the photo is. */
  note?: string | null;
  photo?: string | null;
}

/** One line of a crew sign-on. In a draft, the last three are null until the person signs. */
export interface Signer {
  /** Null for a guest. */
  userId: string | null;
  name: string;
  signature: string | null;
  collectedBy: string | null;
  signedAt: string | null;
}

/** One answer: as it was typed in a draft, and as it is stored in a submission. */
export type FormValue =
  string | number | boolean | null | string[] | CheckValue | Signer[] | FormValues[];

/** By field key: a whole form, or one row of a group. */
export type FormValues = Record<string, FormValue>;

/** What is wrong with one input. */
export type Problem = Phrase<RuleSentence>;

/**
 * An answer's value, which is null if it is blank or cannot be read. One that is only unfinished or
 * out of bounds has both a value and a problem, so that what depends on it shows at once.
 */
export interface Reading {
  value: FormValue;
  problem?: Problem;
}

export function refuse(message: RuleSentence, values?: Values): Reading {
  return { value: null, problem: { message, values } };
}
