// What other systems write in their cells.
import type { ImportField } from '@safety/contract';
import { spellingKey } from '@safety/domain';
import { readDate } from './dates';

export const isDate = (text: string): boolean => typeof readDate(text) !== 'string';

const ACTIVE = /^(y|yes|true|1|a|active|current|employed|enabled|oui|vrai|actif|si|activo)$/;
const INACTIVE =
  /^(n|no|false|0|inactive|deactivated|disabled|left|former|resigned|retired|separated|laidoff|non|faux|inactif|(termine|congedie|retraite)e?|((in)?voluntarily)?terminated(forcause)?)$/;
const AWAY = /^((on|maternity|parental|medical|sick)?leave(ofabsence)?|loa|(en)?conge)$/;

/** Someone on leave stays as they were. */
export function activeIn(text: string, was = true): boolean | undefined {
  const word = spellingKey(text);
  if (AWAY.test(word)) return was;
  return ACTIVE.test(word) || (INACTIVE.test(word) ? false : undefined);
}

const EARNED =
  /^(y|yes|true|1|1000*|ok|good|indate|(successfully)?completed?(late|ontime|passed|achievedpassgrade)?|pass(ed)?|success(ful)?|done|finished|attended|achieved|(re)?certified|competent|qualified|compliant|verified|approved|issued|renewed|current|uptodate|acti(ve|f)|valide?e?|expir.*|duesoon|oui|vrai|(reussi|termine|complete|obtenu)e?|ajour|arenouveler)$/;
const UNEARNED =
  /^(fail(ed)?|not(yet)?(started|attempted|completed?|passed|competent)|inprogress|incomplete?|enrolled|registered|noshow|withdrawn|revoked|echec|echouee?|encours|non(commence|debute|reussi)e?|inscrite?)$/;

export const isEarned = (text: string): boolean =>
  EARNED.test(spellingKey(text)) && !/^(1 ?%|10?[.,])/.test(text);
export const isUnearned = (text: string): boolean => UNEARNED.test(spellingKey(text));

const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|m|mme|mlle|monsieur|madame)\.?$/i;

/** Whether cells are not what their heading suggests: "Title" over Mr, "Completed" over Yes. */
export function belies(field: ImportField, heading: string, cells: string[]): boolean {
  const mostly = (test: (cell: string) => boolean): boolean =>
    cells.filter(test).length > cells.length / 2;
  if (field === 'jobTitle') return mostly((cell) => HONORIFIC.test(cell));
  if (field === 'issuedOn') return cells.some(isEarned) && !cells.some(isDate);
  // Under "Status", 0 is a code that only the other system can read.
  const isCode = (cell: string): boolean => /^\d+$/.test(cell) && !/acti/i.test(heading);
  return field === 'active' && mostly((cell) => activeIn(cell) === undefined || isCode(cell));
}
