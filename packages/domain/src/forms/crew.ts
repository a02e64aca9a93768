import { capAt } from '../time/instants';
import type { CompiledForm } from './compile';
import { imagesIn } from './contents';
import type { FieldDef, FormValues, Signer } from './field';
import { isAnswered, rowsOf, signersOf, withAnswer } from './values';

export function mapSigners(
  { fields }: CompiledForm,
  values: FormValues,
  change: (signer: Signer) => Signer,
): FormValues {
  let changed = values;
  for (const { key, type } of fields.values()) {
    if (type === 'crew' && values[key])
      changed = { ...changed, [key]: signersOf(values[key]).map(change) };
  }
  return changed;
}

export function unsigned({ userId, name }: Pick<Signer, 'userId' | 'name'>): Signer {
  return { userId, name, signature: null, collectedBy: null, signedAt: null };
}

/** Keeps the names on each crew sign-on, for the same people to sign again. */
export function withoutSignatures(
  form: CompiledForm,
  answers: FormValues,
  fileKeys: readonly (string | null)[],
): FormValues {
  let left = mapSigners(form, answers, (signer) =>
    fileKeys.includes(signer.signature) ? unsigned(signer) : signer,
  );
  for (const [path, fileKey] of imagesIn(form, left, 'signature')) {
    if (fileKeys.includes(fileKey)) left = withAnswer(left, path, null);
  }
  return left;
}

export const isSigning = ({ type }: FieldDef): boolean => type === 'crew' || type === 'signature';

/** What a crew puts its names to: every answer but the signatures. */
export function signedContent(fields: Iterable<FieldDef>, values: FormValues): FormValues {
  const content: FormValues = {};
  for (const field of fields) {
    let value = values[field.key] ?? null;
    if (field.type === 'group')
      value = rowsOf(value).map((row) => signedContent(field.fields ?? [], row));
    if (!isSigning(field) && isAnswered(value)) content[field.key] = value;
  }
  return content;
}

/** What each signature field vouches for: the answers above it, but not those of other rows. */
export function signedAbove(
  fields: readonly FieldDef[],
  values: FormValues,
  outside: FormValues = {},
): [fileKey: string, content: FormValues][] {
  return fields.flatMap(({ key, type, fields: columns }, index) => {
    const value = values[key];
    if (!value || (type !== 'signature' && type !== 'group')) return [];
    const above = { ...outside, ...signedContent(fields.slice(0, index), values) };
    if (typeof value === 'string') return [[value, above]];
    return rowsOf(value).flatMap((row) => signedAbove(columns ?? [], row, above));
  });
}

interface Witness {
  collectedBy: string;
  /** No signature is later than this. */
  until: string;
  /** The directory's names, by user id. */
  names: ReadonlyMap<string, string>;
}

/** Puts what the server knows in place of what a device says of each crew signature. */
export function witnessed(
  form: CompiledForm,
  values: FormValues,
  { collectedBy, until, names }: Witness,
): FormValues {
  return mapSigners(form, values, (signer) => ({
    ...signer,
    name: names.get(signer.userId ?? '') ?? signer.name,
    collectedBy,
    signedAt: capAt(signer.signedAt ?? until, until),
  }));
}
