import type { ImportKind } from '@safety/contract';
import { foldText } from '@safety/domain';
import type { SheetRow } from './header-row';
import { isDate } from './words';

const TOTAL =
  /^(grand |report |sub-?|sous-)?totals?( (employees|employes|records|count|general|for .*))? ?(:[\d ,]*)?$/;
const NOTE = /^((notes?|key|source|remarques?) ?:|legende? ?(:|$)|page \d+( (of|de|sur) \d+)?$)/;
const STAMP =
  /^(report |rapport )?(generated|printed|exported|prepared|last updated|genere|imprime|mis a jour)( ?:| (on|by|at|le|par) | \d)/;
const FOOTNOTE = /^(\*+ |©|confidenti[ae]l$)|\b(count|number of|nombre|records)\b.*: ?[\d,]+$/;
const VALIDITY = /^(valid for|validity|validite|frequency|frequence|(renewal|refresher) period)\b/;

export const isLone = ({ cells }: SheetRow): boolean =>
  cells.findIndex(Boolean) === cells.findLastIndex(Boolean);

/** A total, a note, a legend or the like, which is written among the records but is none. */
export function isAside(kind: ImportKind, row: SheetRow): boolean {
  const first = foldText(row.cells.find(Boolean)?.slice(0, 100) ?? '');
  if (TOTAL.test(first) || NOTE.test(first) || STAMP.test(first)) return true;
  if (FOOTNOTE.test(first)) return isLone(row);
  return kind === 'certificates' && VALIDITY.test(first) && !row.cells.some(isDate);
}
