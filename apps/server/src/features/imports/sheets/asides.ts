import type { ImportKind } from '@safety/contract';
import { foldText } from '@safety/domain';
import type { SheetRow } from './header-row';
import { isDate } from './words';

const TOTAL =
  /^(grand |report |sub-?|sous-)?tota(ls?|les|ux)( (des? |d['’])?(employees|employes|empleados|records|registros|count|general|for .*))? ?(:[\d ,]*)?$/;
const NOTE =
  /^((not[ea]s?|key|source|remarques?|fuente|observaciones) ?:|(legende?|leyenda) ?(:|$)|(page|pagina) \d+( (of|de|sur) \d+)?$)/;
const STAMP =
  /^(reporte? |rapport |informe )?(generated|printed|exported|prepared|last updated|genere|imprime|exporte|prepare|mise? a jour|generado|impreso|exportado|elaborado|actualizado)( ?:| (on|by|at|le|par|el|por) | \d)/;
const FOOTNOTE = /^(\*+ |©|confiden[ct]i[ae]l$)|\b(count|number of|nombre|records)\b.*: ?[\d,]+$/;
const VALIDITY =
  /^(valid for|validity|validite|validez|vigencia|frequency|frequence|frecuencia|(renewal|refresher) period)\b/;

export const isLone = ({ cells }: SheetRow): boolean =>
  cells.findIndex(Boolean) === cells.findLastIndex(Boolean);

/** A total, a note, a legend or the like, which is written among the records but is none. */
export function isAside(kind: ImportKind, row: SheetRow): boolean {
  const first = foldText(row.cells.find(Boolean)?.slice(0, 100) ?? '');
  if (TOTAL.test(first) || NOTE.test(first) || STAMP.test(first)) return true;
  if (FOOTNOTE.test(first)) return isLone(row);
  return kind === 'certificates' && VALIDITY.test(first) && !row.cells.some(isDate);
}
