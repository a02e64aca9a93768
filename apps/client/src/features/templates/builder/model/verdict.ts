import {
  check,
  templateWriteSchema,
  type DraftContent,
  type DraftField,
  type TemplateWrite,
} from '@safety/contract';
import { compileForm, limitsOf, readNumber, type DecimalMark, type Problem } from '@safety/domain';
import { definitionsOf } from './convert';

/** By the name of the property. */
export type Faults = Partial<Record<string, Problem & { blank?: boolean }>>;

/** Leaves out what is only not filled in yet. */
export const mistakesIn = (faults: Faults): Faults =>
  Object.fromEntries(Object.entries(faults).filter(([, fault]) => !fault?.blank));

export interface Verdict {
  /** What to publish, if nothing is wrong. */
  write?: TemplateWrite;
  ofForm: Faults;
  /** By the field's id, in reading order. */
  ofFields: ReadonlyMap<string, Faults>;
}

const OWNER_AND_PROPERTY = /^((?:fields\.\d+\.)*)(\w*)/;

/** Marks the faults of blank inputs, and adds those of limits that are not numbers. */
function faultsOf(field: DraftField, found: Faults | undefined, mark: DecimalMark): Faults {
  const faults = { ...found };
  const { label, formula } = field;
  const given = {
    label,
    formula,
    options: field.options.some(({ text }) => text),
    fields: field.fields?.length,
  };
  for (const [name, filled] of Object.entries(given)) {
    if (faults[name] && !filled) faults[name] = { ...faults[name], blank: true };
  }
  for (const name of limitsOf(field.type) ? (['min', 'max'] as const) : []) {
    const problem = field[name].trim() && readNumber(field[name], mark).problem;
    if (problem) faults[name] = problem;
  }
  return faults;
}

/** Judges a draft by the server's own rules. */
export function judge(content: DraftContent, mark: DecimalMark): Verdict {
  const fields = definitionsOf(content.fields, mark);
  const { value, problems } = check(templateWriteSchema, { ...content, fields });
  const byOwner = new Map<string, Faults>();
  for (const [path, problem] of Object.entries({ ...problems, ...compileForm(fields).problems })) {
    const [, owner = '', property = ''] = OWNER_AND_PROPERTY.exec(path) ?? [];
    // A key is made from the label, so that is where it is mended.
    byOwner.set(owner, {
      ...byOwner.get(owner),
      [property === 'key' ? 'label' : property]: problem,
    });
  }

  const ofFields = new Map<string, Faults>();
  function collect(list: readonly DraftField[], prefix: string): void {
    for (const [index, field] of list.entries()) {
      const owner = `${prefix}fields.${index}.`;
      const faults = faultsOf(field, byOwner.get(owner), mark);
      if (Object.keys(faults).length > 0) ofFields.set(field.id, faults);
      collect(field.fields ?? [], owner);
    }
  }
  collect(content.fields, '');
  const ofForm = byOwner.get('');
  return { write: ofForm || ofFields.size > 0 ? undefined : value, ofForm: ofForm ?? {}, ofFields };
}

/** Each input that needs mending, from the top of the screen down. */
export function placesOfFaults({ ofForm, ofFields }: Verdict): { id?: string; property: string }[] {
  return [
    ...['title', 'folderId', 'language', 'fields']
      .filter((property) => property in ofForm)
      .map((property) => ({ property })),
    ...[...ofFields].flatMap(([id, faults]) =>
      Object.keys(faults).map((property) => ({ id, property })),
    ),
  ];
}
