import type { FieldDef, Problem } from './field';
import { fieldRules } from './field-rules';
import { compileFormula, type Formula } from './formula';

export const MAX_FIELDS = 1000;
/** Bounds the work that one submission can ask of the server. */
const MAX_LENGTH_OF_ALL_FORMULAS = 100_000;

const KEY = /^[a-z_]\w{0,63}$/i;
/** Words that the formula parser does not read as a name. */
const RESERVED = ['true', 'false', 'null', 'this'];

export interface Calculation extends Formula {
  key: string;
}

/** A template version, ready to be filled in. It holds no answers, so any number may share it. */
export interface CompiledForm {
  /** By key, in the template's order. */
  fields: ReadonlyMap<string, FieldDef>;
  /** Each comes after those that it uses. */
  calculations: readonly Calculation[];
}

export type Compiled =
  | { form: CompiledForm; problems?: undefined }
  | { form?: undefined; problems: Record<string, Problem> };

function keyProblem(key: string, earlier: CompiledForm['fields']): string | undefined {
  if (!KEY.test(key)) return 'Use up to 64 letters, digits and underscores, with no digit first.';
  if (key in Object.prototype || RESERVED.includes(key)) return 'This key is reserved.';
  return earlier.has(key) ? 'Another field has this key.' : undefined;
}

function inputProblem({ keys }: Formula, fields: CompiledForm['fields']): Problem | undefined {
  for (const key of keys) {
    const type = fields.get(key)?.type;
    if (!type) return { message: 'No field has the key “{{key}}”.', values: { key } };
    if (!fieldRules[type].numeric) {
      return { message: '“{{key}}” is not a number field.', values: { key } };
    }
  }
  return undefined;
}

/** Puts each calculation after its inputs, and names those at which a circle closes. */
function sortByNeed(all: ReadonlyMap<string, Calculation>): {
  sorted: Calculation[];
  circular: Set<string>;
} {
  const entered = new Set<string>();
  const sorted = new Set<Calculation>();
  const circular = new Set<string>();
  function visit(key: string): void {
    const calculation = all.get(key);
    if (!calculation || sorted.has(calculation)) return;
    if (entered.has(key)) return void circular.add(key);
    entered.add(key);
    for (const input of calculation.keys) visit(input);
    sorted.add(calculation);
  }
  for (const key of all.keys()) visit(key);
  return { sorted: [...sorted], circular };
}

/** Checks a template's fields and compiles its formulas. Problems are by path, as `fields.3.formula`. */
export function compileForm(definitions: readonly FieldDef[]): Compiled {
  const problems: Record<string, Problem> = {};
  const fields = new Map<string, FieldDef>();
  for (const [index, field] of definitions.entries()) {
    const message = keyProblem(field.key, fields);
    const found = { ...fieldRules[field.type].checkDefinition?.(field) };
    if (message) found.key = { message };
    for (const [name, problem] of Object.entries(found)) {
      problems[`fields.${index}.${name}`] = problem;
    }
    fields.set(field.key, field);
  }

  const calculated = [...definitions.entries()].filter(([, { type }]) => type === 'calc');
  const length = calculated.reduce((sum, [, { formula }]) => sum + (formula?.length ?? 0), 0);
  if (length > MAX_LENGTH_OF_ALL_FORMULAS) {
    const message = 'Use at most {{max}} characters in all formulas together.';
    return {
      problems: { ...problems, fields: { message, values: { max: MAX_LENGTH_OF_ALL_FORMULAS } } },
    };
  }

  const calculations = new Map<string, Calculation>();
  for (const [index, { key, formula: text }] of calculated) {
    const formula = compileFormula(text ?? '');
    const problem = 'message' in formula ? formula : inputProblem(formula, fields);
    if (problem) problems[`fields.${index}.formula`] = problem;
    if ('evaluate' in formula) calculations.set(key, { ...formula, key });
  }
  const { sorted, circular } = sortByNeed(calculations);
  for (const [index] of calculated.filter(([, { key }]) => circular.has(key))) {
    problems[`fields.${index}.formula`] ??= { message: 'This formula depends on its own result.' };
  }
  return Object.keys(problems).length > 0
    ? { problems }
    : { form: { fields, calculations: sorted } };
}

/** For a published version, which was checked before it was stored. */
export function compilePublished(definitions: readonly FieldDef[]): CompiledForm {
  const { form, problems } = compileForm(definitions);
  if (!form) throw new Error(`A published form does not compile: ${JSON.stringify(problems)}`);
  return form;
}
