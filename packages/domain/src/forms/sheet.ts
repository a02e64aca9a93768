import Big from 'big.js';
import { addSkippingBlanks, bounded, resultOf, type Outcome } from './arithmetic';
import type { CompiledForm, Step } from './compile';
import { meets } from './conditions';
import type { FieldDef, FormValue, FormValues, Problem } from './field';
import { readAnswer, unmetDemand } from './field-rules';
import type { DecimalMark } from './numbers';
import { readRows } from './readers';
import { BLANK, Scope, type Cell } from './scope';
import { isAnswered, rowsOf, sameValue, withAnswer } from './values';

interface Group {
  field: FieldDef;
  rows: Scope[];
  /** Why the answer is not a list of its rows. */
  problem?: Problem;
  hidden?: true;
}

const answerTo = ({ key, type }: FieldDef, answers: FormValues): FormValue =>
  type === 'calc' || type === 'section' ? null : (answers[key] ?? null);

/** A form with answers in it. Like a spreadsheet, it recomputes only what a change reaches. */
export class Sheet {
  private readonly top = new Scope();
  private readonly groups = new Map<string, Group>();
  private changed: string[] = [];

  constructor(
    readonly form: CompiledForm,
    answers: FormValues,
    readonly decimalMark: DecimalMark = '.',
  ) {
    this.update(answers);
  }

  /** `path` is a field's key, or a cell of a group, as `tasks.2.hazard`. */
  cell(path: string): Cell {
    if (!path.includes('.')) return this.top.cell(path);
    const [key = '', index, column = ''] = path.split('.');
    return this.rows(key)[Number(index)]?.cell(column) ?? BLANK;
  }

  set(path: string, answer: FormValue): string[] {
    return this.update(withAnswer(this.top.answers, path, answer));
  }

  /** Takes the answers as they are now, and gives the paths of the cells that changed. */
  update(answers: FormValues): string[] {
    const { top } = this;
    this.changed = [];
    top.answers = answers;
    top.reached.clear();
    for (const step of this.form.steps.values()) {
      const shown = this.isShown(step);
      if (step.group) for (const row of this.rows(step.group)) this.refresh(step, row, shown);
      else if (step.field.type === 'group') this.layOutRows(step.field, shown);
      else this.refresh(step, top, shown);
    }
    top.stale = false;
    for (const { field, rows, hidden, problem: misshapen } of this.groups.values()) {
      const filled = this.filledRows(field).map((row) => row.answers);
      const problem = hidden
        ? undefined
        : (misshapen ?? unmetDemand(field, filled, this.decimalMark));
      this.put(top, field.key, { ...BLANK, rowCount: rows.length, problem, hidden });
    }
    return this.changed;
  }

  /** What would be stored: without blank answers, hidden fields and empty rows. */
  values(): FormValues {
    return this.valuesIn(this.top, this.form.fields.values());
  }

  /** In the form's order. */
  *problems(): Generator<[path: string, problem: Problem]> {
    for (const { key, fields } of this.form.fields.values()) {
      const { problem } = this.top.cell(key);
      if (problem) yield [key, problem];
      for (const row of this.rows(key)) {
        for (const column of fields ?? []) {
          const inRow = row.cell(column.key).problem;
          if (inRow) yield [row.prefix + column.key, inRow];
        }
      }
    }
  }

  private valuesIn(scope: Scope, fields: Iterable<FieldDef>): FormValues {
    const values: FormValues = {};
    for (const field of fields) {
      const { value, hidden } = scope.cell(field.key);
      if (field.type === 'group') {
        const rows = this.filledRows(field).map((row) => this.valuesIn(row, field.fields ?? []));
        if (rows.length > 0) values[field.key] = rows;
      } else if (value !== null || (field.type === 'calc' && !hidden)) values[field.key] = value;
    }
    return values;
  }

  private rows(key: string): Scope[] {
    return this.groups.get(key)?.rows ?? [];
  }

  private filledRows({ key, fields }: FieldDef): Scope[] {
    const isFilled = ({ answer, hidden }: Cell): boolean => !hidden && isAnswered(answer);
    return this.rows(key).filter((row) => fields?.some((column) => isFilled(row.cell(column.key))));
  }

  /** As far as it can be told outside a row. */
  private isShown({ field: { showIf }, parent, group, needsInRow }: Step): boolean {
    if (parent && !group && this.top.cell(parent).hidden) return false;
    return (
      !showIf || needsInRow.includes(showIf.key) || meets(showIf, this.top.cell(showIf.key).value)
    );
  }

  private layOutRows(field: FieldDef, shown: boolean): void {
    const { key, fields: columns } = field;
    const { value, problem } = readRows(shown ? (this.top.answers[key] ?? []) : [], field);
    const before = this.rows(key);
    const rows = rowsOf(value).map((answers, index) => {
      const row = before[index] ?? new Scope(`${key}.${index}.`);
      const empty = !columns?.some((column) => isAnswered(answerTo(column, answers)));
      row.reached.clear();
      return Object.assign(row, { answers, empty, stale: !before[index] || empty !== row.empty });
    });
    if (rows.length !== before.length)
      for (const column of columns ?? []) this.reach(this.top, column.key);
    this.groups.set(key, { field, rows, problem, hidden: shown ? undefined : true });
  }

  private refresh(step: Step, scope: Scope, shownOutside: boolean): void {
    const { field, formula, needs, needsInRow } = step;
    const { key, showIf } = field;
    const answer = answerTo(field, scope.answers);
    const untouched =
      !scope.stale &&
      sameValue(answer, scope.cell(key).answer) &&
      !needs.some((need) => this.top.reached.has(need)) &&
      !needsInRow.some((need) => scope.reached.has(need));
    if (untouched) return;

    this.reach(scope, key);
    if (scope !== this.top) this.reach(this.top, key);
    const inRow = showIf && needsInRow.includes(showIf.key);
    if (!shownOutside || (inRow && !meets(showIf, scope.cell(showIf.key).value))) {
      this.put(scope, key, { answer, value: null, hidden: true });
    } else if (scope.empty) {
      this.put(scope, key, { answer, value: null });
    } else if (formula) {
      const outcome = formula.evaluate((input) =>
        this.outcomeOf(needsInRow.includes(input) ? scope : this.top, input),
      );
      scope.outcomes.set(key, outcome);
      const { value, warning } = resultOf(outcome);
      this.put(scope, key, { answer, value, warning });
    } else {
      const { value, problem } = readAnswer(field, answer, this.decimalMark);
      this.put(scope, key, { answer, value, problem });
    }
  }

  private reach(scope: Scope, key: string): void {
    scope.reached.add(key);
    scope.outcomes.delete(key);
  }

  private put(scope: Scope, key: string, cell: Cell): void {
    if (scope.put(key, cell)) this.changed.push(scope.prefix + key);
  }

  /** Outside its row, a column stands for its total. */
  private outcomeOf(scope: Scope, key: string): Outcome {
    let outcome = scope.outcomes.get(key);
    if (outcome !== undefined) return outcome;
    const group = scope === this.top && this.form.steps.get(key)?.group;
    const { value } = scope.cell(key);
    if (group) {
      outcome = this.rows(group)
        .map((row) => this.outcomeOf(row, key))
        .reduce(addSkippingBlanks, null);
    } else outcome = typeof value === 'number' ? bounded(new Big(value)) : null;
    scope.outcomes.set(key, outcome);
    return outcome;
  }
}
