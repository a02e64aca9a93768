import type { RuleSentence } from '@safety/language';
import type { FieldDef, FormValue, FormValues, Signer } from './field';
import { formatNumber, type DecimalMark } from './numbers';
import { checkOf, choicesOf, rowsOf, signersOf } from './values';

/**
 * A stored answer in plain words, empty if there is none. A group has a line for each row, a date
 * stays `YYYY-MM-DD`, and no file key or id shows. It is not escaped for any format.
 */
export type AnswerAsText = (field: FieldDef, value: FormValue | undefined) => string;

/** For one reader. The words are looked up once, since an export has millions of answers. */
export function answerWriter(t: (words: RuleSentence) => string, mark: DecimalMark): AnswerAsText {
  const results = { pass: t('Pass'), fail: t('Fail'), na: t('N/A') };
  const files = { signature: t('Signed'), photo: t('Photo attached') };
  const [yes, no, colon] = [t('Yes'), t('No'), t(':')];
  const [guest, withPhoto] = [t('(guest)'), t('(photo attached)')];

  const signerAsText = ({ userId, name }: Signer): string => (userId ? name : `${name} ${guest}`);

  function rowAsText(columns: readonly FieldDef[], row: FormValues): string {
    return columns
      .flatMap((column) => {
        const text = answerAsText(column, row[column.key]);
        return text ? [`${column.label}${colon} ${text}`] : [];
      })
      .join('; ');
  }

  function answerAsText({ type, fields }: FieldDef, value: FormValue | undefined): string {
    if (value === null || value === undefined) return '';
    if (type === 'signature' || type === 'photo') return files[type];
    if (typeof value === 'string') return value;
    if (typeof value === 'number') return formatNumber(value, mark);
    if (typeof value === 'boolean') return value ? yes : no;
    if (type === 'crew') return signersOf(value).map(signerAsText).join('; ');
    if (type === 'group') {
      return rowsOf(value)
        .map((row, index) => `${index + 1}. ${rowAsText(fields ?? [], row)}`)
        .join('\n');
    }
    const check = checkOf(value);
    if (!check) return choicesOf(value).join('; ');
    const { result, note, photo } = check;
    return results[result] + (note ? `${colon} ${note}` : '') + (photo ? ` ${withPhoto}` : '');
  }
  return answerAsText;
}
