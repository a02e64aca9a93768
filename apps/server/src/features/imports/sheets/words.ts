// What other systems write in their cells.
import type { ImportField } from '@safety/contract';
import { spellingKey } from '@safety/domain';
import { languageOf, LANGUAGES, type Language } from '@safety/language';
import { readDate } from './dates';

export const isDate = (text: string): boolean => typeof readDate(text) !== 'string';

const ACTIVE =
  /^(y|yes|true|1|a|active|current|employed|enabled|oui|vrai|actif|enposte|si|verdadero|activ[oa]|alta|vigente)$/;
const INACTIVE =
  /^(n|no|false|0|inactive|deactivated|disabled|left|former|resigned|retired|separated|laidoff|non|faux|inactif|(termine|congedie|licencie|retraite|desactive|parti)e?|mise?apied|falso|baja|(inactiv|desactivad|despedid|retirad|jubilad|desvinculad|cesad|terminad)[oa]|((in)?voluntarily)?terminated(forcause)?)$/;
const AWAY =
  /^((on|maternity|parental|medical|sick)?leave(ofabsence)?|loa|(en)?conge(de)?(maternite|parental|maladie)?|(de|con|en)?(licencia|permiso|incapacidad|vacaciones)|(baja|licencia)medica)$/;

/** Someone on leave stays as they were. */
export function activeIn(text: string, heading = '', was = true): boolean | undefined {
  const word = spellingKey(text);
  if (AWAY.test(word)) return was;
  // Oui and sí. Under "Status", S may as well be suspended.
  if (/^[os]$/.test(word)) return /actif|activ[oa]/i.test(heading) || undefined;
  return ACTIVE.test(word) || (INACTIVE.test(word) ? false : undefined);
}

const LANGUAGE_WORDS: Record<Language, RegExp> = {
  en: /^(eng|anglais|ingles)/,
  fr: /^(fr[ae]$|french|franc)/,
  es: /^(spa|esp|castellano)/,
};

/** By its code, or by its name in any of the three. */
export function languageIn(text: string): Language | undefined {
  const named = LANGUAGES.find((language) => LANGUAGE_WORDS[language].test(spellingKey(text)));
  return named ?? languageOf(text.replace('_', '-'));
}

const EARNED =
  /^(y|yes|true|1|1000*|ok|good|indate|(successfully)?completed?(late|ontime|passed|achievedpassgrade)?|pass(ed)?|success(ful)?|done|finished|attended|achieved|(re)?certified|competent|qualified|compliant|verified|approved|issued|renewed|current|uptodate|acti(ve|f)|valide?e?|expir.*|duesoon|oui|vrai|(reussi|termine|complete|acheve|obtenu|certifie|echu)e?|ajour|envigueur|conforme|arenouveler|si|verdadero|vigente|aldia|porvencer|(aprobad|acreditad|certificad|complet(ad)?|terminad|finalizad|realizad|apt|activ|valid|vencid|caducad)[oa])$/;
const UNEARNED =
  /^(fail(ed)?|not(yet)?(started|attempted|completed?|passed|competent)|inprogress|incomplete?|enrolled|registered|noshow|withdrawn|revoked|echec|echouee?|encours|(non|pas)(commence|debute|termine|reussi)e?|inscrit[eoa]?|encurso|enprogreso|suspenso|(reprobad|desaprobad|incomplet|no(aprobad|acreditad|apt|iniciad|completad|finalizad))[oa])$/;

export const isEarned = (text: string): boolean =>
  EARNED.test(spellingKey(text)) && !/^(1 ?%|10?[.,])/.test(text);
export const isUnearned = (text: string): boolean => UNEARNED.test(spellingKey(text));

const OUT_OF_USE =
  /^(outof(service|order)|notinservice|oos|(tagged|locked)out|redtag(ged)?|donotuse|quarantined?|defective|(in|under)repair|retired|scrapped|decommissioned|hors(service|dusage)|defectueu(x|se)|enreparation|(declasse|retire)e?|fueradeservicio|defectuos[oa]|enreparacion|(dad[oa])?debaja)$/;

export const isOutOfUse = (text: string): boolean =>
  text.length < 30 && OUT_OF_USE.test(spellingKey(text));

const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|m|mme|mlle|monsieur|madame)\.?$/i;

/** Whether cells are not what their heading suggests: "Title" over Mr, "Completed" over Yes. */
export function contradictsHeading(field: ImportField, heading: string, cells: string[]): boolean {
  const mostly = (test: (cell: string) => boolean): boolean =>
    cells.filter(test).length > cells.length / 2;
  if (field === 'jobTitle') return mostly((cell) => HONORIFIC.test(cell));
  if (field === 'issuedOn') return cells.some(isEarned) && !cells.some(isDate);
  // Under "Status", 0 is a code that only the other system can read.
  const isCode = (cell: string): boolean => /^\d+$/.test(cell) && !/acti/i.test(heading);
  return (
    field === 'active' && mostly((cell) => activeIn(cell, heading) === undefined || isCode(cell))
  );
}
