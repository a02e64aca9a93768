import Big from 'big.js';
import { bounded, resultOf, type Outcome } from './arithmetic';
import type { Calculation, CompiledForm } from './compile';
import type { FieldDef, FormValue, FormValues, Reading } from './field';
import { fieldRules, readAnswer } from './field-rules';
import type { DecimalMark } from './numbers';

/** One field's state. It is the same object until something in it changes. */
export interface Cell extends Reading {
  /** What the person entered, which may not be a valid value. */
  answer: FormValue;
  /** Why a calculated field is blank. It does not stop the form from being submitted. */
  warning?: string;
}

const BLANK: Cell = { answer: null, value: null };

/** A form with answers in it. Like a spreadsheet, it recomputes only what a change reaches. */
export class Sheet {
  private readonly cells = new Map<string, Cell>();
  /** Unrounded, so that a third, shown to 15 digits, still makes 1 when it is tripled. */
  private readonly outcomes = new Map<string, Outcome>();

  constructor(
    readonly form: CompiledForm,
    answers: FormValues,
    readonly decimalMark: DecimalMark = '.',
  ) {
    for (const field of form.fields.values()) this.enter(field, answers[field.key] ?? null);
    for (const calculation of form.calculations) this.calculate(calculation);
  }

  cell(key: string): Cell {
    return this.cells.get(key) ?? BLANK;
  }

  /** Changes one answer, and gives the keys of the cells that changed with it. */
  set(key: string, answer: FormValue): string[] {
    const field = this.form.fields.get(key);
    if (!field || answer === this.cell(key).answer || !this.enter(field, answer)) return [];
    const changed = [key];
    const reached = new Set(changed);
    for (const calculation of this.form.calculations) {
      if (!calculation.keys.some((input) => reached.has(input))) continue;
      reached.add(calculation.key);
      if (this.calculate(calculation)) changed.push(calculation.key);
    }
    return changed;
  }

  /** False for a field that takes no answer. */
  private enter(field: FieldDef, answer: FormValue): boolean {
    if (!fieldRules[field.type].read) return false;
    const { value, problem } = readAnswer(field, answer, this.decimalMark);
    this.cells.set(field.key, { answer, value, problem });
    this.outcomes.delete(field.key);
    return true;
  }

  /** False if the cell shows what it showed before. */
  private calculate({ key, evaluate }: Calculation): boolean {
    const outcome = evaluate(this.outcomeOf);
    this.outcomes.set(key, outcome);
    const { value, warning } = resultOf(outcome);
    const before = this.cell(key);
    if (value === before.value && warning === before.warning) return false;
    this.cells.set(key, { answer: null, value, warning });
    return true;
  }

  private readonly outcomeOf = (key: string): Outcome => {
    let outcome = this.outcomes.get(key);
    if (outcome === undefined) {
      const { value } = this.cell(key);
      outcome = typeof value === 'number' ? bounded(new Big(value)) : null;
      this.outcomes.set(key, outcome);
    }
    return outcome;
  };
}
