import type { CheckValue, FormValue, FormValues, Signer } from './field';

type Given = FormValue | undefined;

export function isRecord(value: unknown): value is Record<string, Given> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

const listIn = (value: Given): unknown[] => (Array.isArray(value) ? value : []);

// Only a field's type tells what its answer is, so these are for callers that know the type.
export const choicesOf = (value: Given): string[] =>
  listIn(value).filter((item) => typeof item === 'string');
export const rowsOf = (value: Given): FormValues[] => listIn(value) as FormValues[];
export const signersOf = (value: Given): Signer[] => listIn(value) as Signer[];
export const checkOf = (value: Given): CheckValue | undefined =>
  typeof value === 'object' && value !== null && 'result' in value ? value : undefined;

export function isBlank(value: Given): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return Array.isArray(value) ? value.length === 0 : value === null || value === undefined;
}

/** An unticked checkbox is stored as false, but answers nothing. */
export function isAnswered(value: Given): boolean {
  return value !== false && !isBlank(value);
}

export function sameValue(a: Given | FormValues, b: Given | FormValues): boolean {
  if (a === b) return true;
  return typeof a === 'object' && a !== null && JSON.stringify(a) === JSON.stringify(b);
}

/** `path` is a field's key, or a cell of a row that exists, as `tasks.2.hazard`. */
export function withAnswer(answers: FormValues, path: string, answer: FormValue): FormValues {
  const [key = '', index, column] = path.split('.');
  if (column === undefined) return { ...answers, [key]: answer };
  const rows = rowsOf(answers[key]).map((row, n) =>
    n === Number(index) ? { ...row, [column]: answer } : row,
  );
  return { ...answers, [key]: rows };
}
