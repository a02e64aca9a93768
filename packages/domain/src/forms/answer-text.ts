import type { CheckResult, FieldDef, FormValue, FormValues, Signer } from './field';
import { formatNumber } from './numbers';
import { checkOf, choicesOf, rowsOf, signersOf } from './values';

const RESULTS: Record<CheckResult, string> = { pass: 'Pass', fail: 'Fail', na: 'N/A' };

function rowAsText(columns: readonly FieldDef[], row: FormValues): string {
  return columns
    .flatMap((column) => {
      const text = answerAsText(column, row[column.key]);
      return text ? [`${column.label}: ${text}`] : [];
    })
    .join('; ');
}

const signerAsText = ({ userId, name }: Signer): string => (userId ? name : `${name} (guest)`);

/**
 * A stored answer in plain English, empty if there is none. A group has a line for each row, a date
 * stays `YYYY-MM-DD`, and no file key or id shows. It is not escaped for any format.
 */
export function answerAsText({ type, fields }: FieldDef, value: FormValue | undefined): string {
  if (value === null || value === undefined) return '';
  if (type === 'signature') return 'Signed';
  if (type === 'photo') return 'Photo attached';
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return formatNumber(value, '.');
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (type === 'crew') return signersOf(value).map(signerAsText).join('; ');
  if (type === 'group') {
    return rowsOf(value)
      .map((row, index) => `${index + 1}. ${rowAsText(fields ?? [], row)}`)
      .join('\n');
  }
  const check = checkOf(value);
  if (!check) return choicesOf(value).join('; ');
  const { result, note, photo } = check;
  return RESULTS[result] + (note ? `: ${note}` : '') + (photo ? ' (photo attached)' : '');
}
