import type { CompiledForm } from './compile';
import type { FieldDef, FieldType, FormValue, FormValues, Signer } from './field';
import { checkOf, rowsOf, signersOf } from './values';

// These read values that `checkAnswers` or a sheet gave, in which nothing is hidden.

interface Answered {
  field: FieldDef;
  value: FormValue;
  /** As `brakes` or `tyres.2.tread`. */
  path: string;
  /** A column's says which row it is in. */
  label: string;
}

const WITH_EVIDENCE = new Set<FieldType>(['photo', 'signature', 'check', 'crew', 'group']);

/** The answers that may hold an image or a check. */
function answersIn({ fields }: CompiledForm, values: FormValues): Answered[] {
  const found: Answered[] = [];
  for (const field of fields.values()) {
    const value = values[field.key];
    if (!value || !WITH_EVIDENCE.has(field.type)) continue;
    found.push({ field, value, path: field.key, label: field.label });
    if (field.type !== 'group') continue;
    for (const [index, row] of rowsOf(value).entries()) {
      for (const column of field.fields ?? []) {
        const cell = row[column.key];
        if (!cell || !WITH_EVIDENCE.has(column.type)) continue;
        const label = `${field.label} ${index + 1}: ${column.label}`;
        found.push({
          field: column,
          value: cell,
          path: `${field.key}.${index}.${column.key}`,
          label,
        });
      }
    }
  }
  return found;
}

interface FormImage {
  path: string;
  fileKey: string;
  kind: 'photo' | 'signature';
}

function imagesOf({ field: { type }, value, path }: Answered): FormImage[] {
  if (type === 'crew') {
    return signersOf(value).flatMap(({ signature: fileKey }, index) =>
      fileKey ? [{ path: `${path}.${index}.signature`, fileKey, kind: 'signature' }] : [],
    );
  }
  const photo = checkOf(value)?.photo;
  if (photo) return [{ path: `${path}.photo`, fileKey: photo, kind: 'photo' }];
  const isImage = (type === 'photo' || type === 'signature') && typeof value === 'string';
  return isImage ? [{ path, fileKey: value, kind: type }] : [];
}

/** The file key of each photo and signature, or of one kind of them, by its path among the values. */
export function imagesIn(
  form: CompiledForm,
  values: FormValues,
  only?: FormImage['kind'],
): Map<string, string> {
  const images = new Map<string, string>();
  for (const answered of answersIn(form, values)) {
    for (const { path, fileKey, kind } of imagesOf(answered)) {
      if (!only || kind === only) images.set(path, fileKey);
    }
  }
  return images;
}

/** Everyone on the form's crew sign-ons. `path` is as `crew.2`. */
export function signersIn(
  { fields }: CompiledForm,
  values: FormValues,
): (Signer & { path: string })[] {
  return [...fields.values()]
    .filter(({ type }) => type === 'crew')
    .flatMap(({ key }) =>
      signersOf(values[key]).map((signer, index) => ({ ...signer, path: `${key}.${index}` })),
    );
}

export interface FailedCheck {
  path: string;
  label: string;
  note: string;
  photo: string | null;
  critical: boolean;
}

export function failedChecks(form: CompiledForm, values: FormValues): FailedCheck[] {
  return answersIn(form, values)
    .filter(({ value }) => checkOf(value)?.result === 'fail')
    .map(({ field, value, path, label }) => {
      const { note, photo } = checkOf(value) ?? {};
      return {
        path,
        label,
        note: note ?? '',
        photo: photo ?? null,
        critical: field.critical ?? false,
      };
    });
}
