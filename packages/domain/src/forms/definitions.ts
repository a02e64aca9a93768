import { testProblem } from './conditions';
import { COLUMN_TYPES, type FieldDef, type Problem } from './field';
import { fieldRules, isNumeric, limitsOf } from './field-rules';
import type { Formula } from './formula';
import { MAX_ROWS } from './readers';

export const MAX_COLUMNS = 50;

const KEY = /^[a-z_]\w{0,63}$/i;
/** Words that the formula parser does not read as a name. */
const RESERVED = ['true', 'false', 'null', 'this'];

export const isReservedKey = (key: string): boolean =>
  key in Object.prototype || RESERVED.includes(key);

/** A field or a column, and where it stands in its template. */
export interface Placed {
  field: FieldDef;
  /** As `fields.3.fields.1`. */
  path: string;
  position: number;
  /** The key of the group of which it is a column. */
  group?: string;
  /** The key of the group or section that it is hidden with. */
  parent?: string;
}

/** The first field that has each key. */
type ByKey = ReadonlyMap<string, Placed>;
type Found = Record<string, Problem | undefined>;

/** In reading order, with each group followed by its columns. */
export function placeFields(definitions: readonly FieldDef[]): Placed[] {
  const placed: Placed[] = [];
  let section: string | undefined;
  for (const [index, field] of definitions.entries()) {
    const { key, type } = field;
    const path = `fields.${index}`;
    const parent = type === 'section' ? undefined : section;
    placed.push({ field, path, position: placed.length, parent });
    if (type === 'section') section = key;
    if (type !== 'group') continue;
    for (const [n, column] of (field.fields ?? []).entries()) {
      const position = placed.length;
      placed.push({
        field: column,
        path: `${path}.fields.${n}`,
        position,
        group: key,
        parent: key,
      });
    }
  }
  return placed;
}

function keyProblem(placed: Placed, all: ByKey): Problem | undefined {
  const { key } = placed.field;
  if (!KEY.test(key)) {
    return { message: 'Use up to 64 letters, digits and underscores, with no digit first.' };
  }
  if (isReservedKey(key)) return { message: 'This key is reserved.' };
  return all.get(key) === placed ? undefined : { message: 'Another field has this key.' };
}

function conditionProblem({ field, position, group }: Placed, all: ByKey): Problem | undefined {
  if (!field.showIf) return undefined;
  const source = all.get(field.showIf.key);
  if (!source) return { message: 'The field that this depends on is not in the form.' };
  const values = { label: source.field.label };
  if (source.position >= position) {
    return { message: 'This depends on “{{label}}”, which must come before it.', values };
  }
  if (source.group && source.group !== group) {
    return { message: 'Only fields in the same group can depend on “{{label}}”.', values };
  }
  return testProblem(field.showIf, source.field);
}

function limitProblems({ type, options, min, max }: FieldDef): Found {
  const limits = limitsOf(type);
  if (!limits) return {};
  if ((min ?? -Infinity) > (max ?? Infinity)) {
    return { min: { message: 'The minimum is above the maximum.' } };
  }
  if (limits === 'value') return {};
  const outside = (count: number, least: number, most: number): Problem | undefined =>
    Number.isInteger(count) && count >= least && count <= most
      ? undefined
      : { message: 'Enter a whole number from {{least}} to {{most}}.', values: { least, most } };
  const most = type === 'multiselect' ? Math.max(options?.length ?? 0, 1) : MAX_ROWS;
  return { min: outside(min ?? 0, 0, most), max: outside(max ?? 1, 1, most) };
}

function groupProblems({ field: { type, fields }, group }: Placed): Found {
  if (group && !COLUMN_TYPES.some((allowed) => allowed === type)) {
    return { type: { message: 'A repeating group cannot hold this type of field.' } };
  }
  if (type !== 'group') return {};
  if (!fields?.length) return { fields: { message: 'Give the group at least one field.' } };
  const message = 'A group takes at most {{max}} fields.';
  return fields.length > MAX_COLUMNS ? { fields: { message, values: { max: MAX_COLUMNS } } } : {};
}

/** By the name of the property. The formula is checked apart, once it is compiled. */
export function definitionProblems(placed: Placed, all: ByKey): Found {
  return {
    ...fieldRules[placed.field.type].checkDefinition?.(placed.field),
    ...limitProblems(placed.field),
    ...groupProblems(placed),
    key: keyProblem(placed, all),
    showIf: conditionProblem(placed, all),
  };
}

export function inputProblem(formula: Formula, { group }: Placed, all: ByKey): Problem | undefined {
  for (const key of formula.keys) {
    const input = all.get(key);
    const values = { key };
    if (!input) return { message: 'No field has the key “{{key}}”.', values };
    if (!isNumeric(input.field.type))
      return { message: '“{{key}}” is not a number field.', values };
    if (input.group && input.group !== group && formula.bareKeys.has(key)) {
      return { message: '“{{key}}” has a value in each row. Use sum({{key}}).', values };
    }
  }
  return undefined;
}
