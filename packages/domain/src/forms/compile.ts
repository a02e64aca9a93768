import { definitionProblems, inputProblem, placeFields, type Placed } from './definitions';
import type { FieldDef, Problem } from './field';
import { isRemembered } from './field-rules';
import { compileFormula, type Formula } from './formula';
import { MAX_ROWS } from './readers';

/** Columns count. */
export const MAX_FIELDS = 1000;
// These two bound the work that one template, and one submission, can ask of the server.
const MAX_LENGTH_OF_ALL_FORMULAS = 100_000;
const MAX_OPERATIONS = 100_000;

/** One field or column, with what it is worked out from. */
export interface Step extends Omit<Placed, 'position'> {
  formula?: Formula;
  /** The keys that its formula, its condition and its parent have: outside its row, and in it. */
  needs: readonly string[];
  needsInRow: readonly string[];
}

/** A template version, ready to be filled in. It holds no answers, so any number may share it. */
export interface CompiledForm {
  /** By key, in the template's order. Columns are inside their groups. */
  fields: ReadonlyMap<string, FieldDef>;
  /** Every field and column by key, each after those that it needs. */
  steps: ReadonlyMap<string, Step>;
  /** The fields that open with the person's last answer. */
  remembered: readonly FieldDef[];
}

export type Compiled =
  | { form: CompiledForm; problems?: undefined }
  | { form?: undefined; problems: Record<string, Problem> };

/** Puts each step after those that it needs, and names a calculation in each circle. */
function sortByNeed(all: ReadonlyMap<string, Step>): {
  sorted: Map<string, Step>;
  circular: Step[];
} {
  const entered = new Set<Step>();
  const sorted = new Map<string, Step>();
  const circular: Step[] = [];
  // A condition looks only backwards, so every circle passes through the latest formula.
  function visit(key: string, latestFormula?: Step): void {
    const step = all.get(key);
    if (!step || sorted.has(key)) return;
    const calculation = step.formula ? step : latestFormula;
    if (entered.has(step)) return void (calculation && circular.push(calculation));
    entered.add(step);
    for (const need of [...step.needs, ...step.needsInRow]) visit(need, calculation);
    sorted.set(key, step);
  }
  for (const key of all.keys()) visit(key);
  return { sorted, circular };
}

/** Leaves out what decides whether a check is shown: the last truck's "Electric" would hide this one's propane check. */
function rememberedFields(sorted: ReadonlyMap<string, Step>): FieldDef[] {
  const deciding = new Set<string>();
  const fields: FieldDef[] = [];
  for (const { field, group, needs, needsInRow } of [...sorted.values()].reverse()) {
    if (field.type === 'check' || deciding.has(field.key)) {
      for (const need of [...needs, ...needsInRow]) deciding.add(need);
    } else if (!group && isRemembered(field.type) && field.remember !== false) {
      fields.push(field);
    }
  }
  return fields;
}

const formulaText = ({ type, formula }: FieldDef): string | undefined =>
  type === 'calc' ? (formula ?? '') : undefined;

function sizeProblem(placed: readonly Placed[]): Problem | undefined {
  if (placed.length > MAX_FIELDS) {
    const message = 'A form takes at most {{max}} fields, counting those in groups.';
    return { message, values: { max: MAX_FIELDS } };
  }
  const length = placed.reduce((sum, { field }) => sum + (formulaText(field)?.length ?? 0), 0);
  const max = MAX_LENGTH_OF_ALL_FORMULAS;
  const message = 'Use at most {{max}} characters in all formulas together.';
  return length > max ? { message, values: { max } } : undefined;
}

/** Checks a template's fields and compiles its formulas. Problems are by path, as `fields.3.formula`. */
export function compileForm(definitions: readonly FieldDef[]): Compiled {
  const everyField = placeFields(definitions);
  const tooLarge = sizeProblem(everyField);
  if (tooLarge) return { problems: { fields: tooLarge } };

  const all = new Map([...everyField].reverse().map((placed) => [placed.field.key, placed]));
  const problems: Record<string, Problem> = {};
  const steps = new Map<string, Step>();
  let operations = 0;
  for (const placed of everyField) {
    const { field, path, group, parent } = placed;
    const found = definitionProblems(placed, all);
    const text = formulaText(field);
    const compiled = text === undefined ? undefined : compileFormula(text);
    const formula = compiled && 'evaluate' in compiled ? compiled : undefined;
    if (compiled)
      found.formula = 'message' in compiled ? compiled : inputProblem(compiled, placed, all);
    for (const [name, problem] of Object.entries(found)) {
      if (problem) problems[`${path}.${name}`] = problem;
    }
    const condition = found.showIf ? undefined : field.showIf;
    const keys = [parent, condition?.key, ...(formula?.keys ?? [])].filter(
      (key) => key !== undefined,
    );
    const inRow = (key: string): boolean => group !== undefined && all.get(key)?.group === group;
    const needs = keys.filter((key) => !inRow(key));
    // Spelled out, since a spread would give each step a shape of its own and slow every keystroke.
    steps.set(field.key, {
      field,
      path,
      group,
      parent,
      formula,
      needs,
      needsInRow: keys.filter(inRow),
    });
    operations += (formula?.operations ?? 0) * (group ? MAX_ROWS : 1);
  }
  if (operations > MAX_OPERATIONS) {
    problems.fields = {
      message: 'The formulas in repeating groups are too long. Shorten or remove some.',
    };
  }

  const { sorted, circular } = sortByNeed(steps);
  for (const { path } of circular) {
    problems[`${path}.formula`] ??= { message: 'This formula depends on its own result.' };
  }
  if (Object.keys(problems).length > 0) return { problems };
  const fields = new Map(definitions.map((field) => [field.key, field]));
  return { form: { fields, steps: sorted, remembered: rememberedFields(sorted) } };
}

/** For a published version, which was checked before it was stored. */
export function compilePublished(definitions: readonly FieldDef[]): CompiledForm {
  const { form, problems } = compileForm(definitions);
  if (!form) throw new Error(`A published form does not compile: ${JSON.stringify(problems)}`);
  return form;
}
