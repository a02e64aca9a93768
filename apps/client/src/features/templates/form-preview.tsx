import { compileForm, type CompiledForm, type FieldDef, type FormValues } from '@safety/domain';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { decimalMark } from '../../ui/language/current';
import type { FormFiles } from './fields/field-view';
import { FormFields } from './form-fields';
import { FormState } from './form-state';
import { MemoryKeeper } from './memory-keeper';

const NO_FIELDS: CompiledForm = { fields: new Map(), steps: new Map(), remembered: [] };
const files: FormFiles = {};

/** Leaves out each condition that is wrong, and each field or column with any other problem. */
function withoutFaults(
  fields: readonly FieldDef[],
  faults: Map<string, string>,
  at = 'fields',
): FieldDef[] {
  return fields.flatMap((field, index) => {
    const path = `${at}.${index}`;
    const fault = faults.get(path);
    if (fault) return fault === 'showIf' ? { ...field, showIf: null } : [];
    return field.type === 'group'
      ? { ...field, fields: withoutFaults(field.fields ?? [], faults, `${path}.fields`) }
      : field;
  });
}

function compileSoundFields(fields: readonly FieldDef[]): CompiledForm {
  const { form, problems } = compileForm(fields);
  if (form) return form;
  if (problems.fields) return NO_FIELDS;
  const faults = Object.keys(problems).map((path): [string, string] => {
    const dot = path.lastIndexOf('.');
    return [path.slice(0, dot), path.slice(dot + 1)];
  });
  return compileSoundFields(withoutFaults(fields, new Map(faults)));
}

const shapeOf = (field?: FieldDef): string =>
  [field?.key, field?.type, ...(field?.fields ?? []).map(shapeOf)].join();

/** Keeps what was tried in each field that can still hold it. A group opens with a row to look at. */
function carriedOver(answers: FormValues, before: CompiledForm, after: CompiledForm): FormValues {
  const values: FormValues = {};
  for (const [key, field] of after.fields) {
    const tried = shapeOf(before.fields.get(key)) === shapeOf(field) ? answers[key] : null;
    values[key] = tried ?? (field.type === 'group' ? [{}] : null);
  }
  return values;
}

interface Props {
  fields: readonly FieldDef[];
  /** The key of a field to scroll to. */
  reveal?: string;
}

/** A form that can be tried out while it is being written. Its answers are saved nowhere. */
export function FormPreview({ fields, reveal }: Props): ReactNode {
  const [kept] = useState(() => new MemoryKeeper({}));
  const [state] = useState(() => new FormState(NO_FIELDS, decimalMark(), kept));
  useLayoutEffect(() => {
    const form = compileSoundFields(fields);
    kept.edit((draft) => ({ ...draft, values: carriedOver(draft.values, state.form, form) }));
    state.replaceForm(form);
  }, [fields, kept, state]);
  return <FormFields state={state} files={files} reveal={reveal} />;
}
