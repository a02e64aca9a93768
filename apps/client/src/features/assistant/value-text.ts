import {
  checkOf,
  choicesOf,
  formatNumber,
  rowsOf,
  type DecimalMark,
  type FieldDef,
  type FormValue,
} from '@safety/domain';
import { formatDate } from '../../ui';
import { useStrings } from './strings';

/** Puts an answer into the panel's language. A blank one is empty. */
export function useValueText(mark: DecimalMark): (field: FieldDef, value: FormValue) => string {
  const t = useStrings();
  return function textOf({ type, fields }, value): string {
    if (type === 'checkbox') return t(value ? 'ticked' : 'unticked');
    if (typeof value === 'number') return formatNumber(value, mark);
    if (typeof value === 'string') {
      return type === 'date' && !Number.isNaN(Date.parse(value)) ? formatDate(value) : value.trim();
    }
    const check = checkOf(value);
    if (check) {
      const { result, note: text } = check;
      return result === 'fail' && text ? t('labelled', { label: t(result), text }) : t(result);
    }
    if (type !== 'group') return choicesOf(value).join('\n');
    const [row = {}] = rowsOf(value);
    return (fields ?? [])
      .flatMap((column) => {
        const cell = row[column.key];
        return cell === undefined
          ? []
          : t('labelled', { label: column.label, text: textOf(column, cell) });
      })
      .join('\n');
  };
}
