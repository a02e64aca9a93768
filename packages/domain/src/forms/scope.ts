import type { RuleSentence } from '@safety/language';
import type { Outcome } from './arithmetic';
import type { FormValue, FormValues, Reading } from './field';
import { sameValue } from './values';

/** One field's state. It is the same object until something in it changes. */
export interface Cell extends Reading {
  /** What the person entered, which may not be a valid value. A hidden field keeps it. */
  answer: FormValue;
  /** Why a calculated field is blank. It does not stop the form from being submitted. */
  warning?: RuleSentence;
  hidden?: true;
  /** All that a group's own cell holds, so that typing in a row leaves it as it is. */
  rowCount?: number;
}

export const BLANK: Cell = { answer: null, value: null };

function sameCell(a: Cell, b: Cell): boolean {
  return (
    sameValue(a.value, b.value) &&
    sameValue(a.answer, b.answer) &&
    a.problem?.message === b.problem?.message &&
    a.warning === b.warning &&
    a.hidden === b.hidden &&
    a.rowCount === b.rowCount
  );
}

/** The cells of the form's own fields, or those of one row of a group. */
export class Scope {
  answers: FormValues = {};
  /** A row in which nothing is entered asks for nothing, and adds nothing to a sum. */
  empty = false;
  /** Every cell is to be worked out again. */
  stale = true;
  /** The keys that the change in hand has reached. */
  readonly reached = new Set<string>();
  /** Unrounded, so that a third, shown to 15 digits, still makes 1 when it is tripled. */
  readonly outcomes = new Map<string, Outcome>();
  private readonly cells = new Map<string, Cell>();

  /** `prefix` makes a key into a path, as `tasks.2.` does. */
  constructor(readonly prefix = '') {}

  cell(key: string): Cell {
    return this.cells.get(key) ?? BLANK;
  }

  /** False if the cell shows what it showed before. */
  put(key: string, cell: Cell): boolean {
    if (sameCell(this.cell(key), cell)) return false;
    this.cells.set(key, cell);
    return true;
  }
}
