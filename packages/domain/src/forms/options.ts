import {
  CHECK_RESULTS,
  refuse,
  type FieldDef,
  type FormValue,
  type Problem,
  type Reading,
} from './field';
import { choicesOf } from './values';

const indexes = new WeakMap<readonly string[], ReadonlyMap<string, number>>();

/** As `indexOf`, but without a search, since every row of a group may ask of 1,000 options. */
export function positionIn(options: readonly string[], option: string): number {
  let index = indexes.get(options);
  if (!index) indexes.set(options, (index = new Map(options.map((text, n) => [text, n]))));
  return index.get(option) ?? -1;
}

export function optionsOf({ type, options }: FieldDef): readonly string[] {
  return type === 'check' ? CHECK_RESULTS : (options ?? []);
}

export function checkOptions({ options }: FieldDef): Record<string, Problem> | undefined {
  if (!options?.length) return { options: { message: 'Give at least one option.' } };
  if (new Set(options).size < options.length) {
    return { options: { message: 'Give each option only once.' } };
  }
  return undefined;
}

export function readChoice(answer: FormValue, field: FieldDef): Reading {
  return typeof answer === 'string' && positionIn(optionsOf(field), answer) >= 0
    ? { value: answer }
    : refuse('Choose one of the options.');
}

/** Each once, in the order of the options. */
export function readChoices(answer: FormValue, field: FieldDef): Reading {
  const position = (option: string): number => positionIn(optionsOf(field), option);
  const chosen = choicesOf(answer).filter((option) => position(option) >= 0);
  return Array.isArray(answer) && chosen.length === answer.length
    ? { value: [...new Set(chosen)].sort((a, b) => position(a) - position(b)) }
    : refuse('Choose from the options.');
}
