import { label, type CertificateType } from '@safety/contract';
import { addMonths, type CalendarDate } from '@safety/domain';
import { phrase } from '@safety/language';
import type { ImportJob } from '../importer';
import { checked, Rejection } from '../ledger';
import { NO_VALUE } from '../roster';
import type { SheetRow } from '../sheets/header-row';
import type { Column } from '../table';
import type { Calendar } from './calendar';
import type { Slot } from './layout';
import { checkEarned } from './results';

const NEVER_EXPIRES =
  /^(never( expires)?|no expir(y|ation)( date)?|does not expire|non.?expiring|lifetime|permanente?|jamais|[àa] vie|illimit[ée]e?|n['’]expire pas|(sans |aucune |pas d['’])(date d['’])?(expiration|[ée]ch[ée]ance)|nunca|de por vida|(indefinid|vitalici)[oa]|no (vence|caduca|expira)|sin (fecha de )?(vencimiento|caducidad))$/i;
const NOT_AN_EXPIRY = 'Write a whole date, like 2027-03-14, or “No expiry” if it never expires.';
const NOT_NEEDED =
  /^(n\/r|not (required|applicable|needed)|s[./] ?o\.?|non (requise?|applicable)|no (requerid[oa]|requiere))$/i;

/** "Not available", in French and Spanish. Beside an issue date it must not pass for no expiry. */
const NOT_KNOWN = /^n\/d$/i;

/** What a row says of one certificate. What it leaves open is undefined. */
export interface Given {
  name: string;
  issuer: string;
  issuedOn?: CalendarDate;
  expiresOn?: CalendarDate | null;
}

/** Undefined where a matrix has no certificate. */
export function givenIn(
  { table, today }: ImportJob,
  { dateAt }: Calendar,
  row: SheetRow,
  slot: Slot,
): Given | undefined {
  const textAt = (column?: Column): string => (column && row.cells[column.index]) ?? '';
  const filled = (column?: Column): Column | undefined => {
    const text = textAt(column);
    return !text || (slot.name && (NO_VALUE.test(text) || NOT_NEEDED.test(text)))
      ? undefined
      : column;
  };
  const issued = filled(slot.issuedOn);
  const isUnknown = issued && NOT_KNOWN.test(textAt(slot.expiresOn));
  const expires = isUnknown ? slot.expiresOn : filled(slot.expiresOn);
  const dated = issued ?? expires;
  if (slot.name && !dated) return undefined;
  checkEarned(row, slot);

  const name = checked(
    label,
    slot.name ?? table.text(row, 'certificate'),
    slot.name && dated ? dated : 'certificate',
  );
  if (!dated) throw new Rejection(slot.issuedOn ?? 'expiresOn', 'Give an issue or expiry date.');
  const issuer = table.text(row, 'issuer');
  const issuedOn = issued && dateAt(row, issued);
  if (issuedOn && issuedOn > today && !table.isExported(row)) {
    throw new Rejection(dated, 'This issue date is still to come. Import it once it is done.');
  }
  return {
    name,
    issuer: issuer && checked(label, issuer, 'issuer'),
    issuedOn,
    expiresOn:
      expires && (NEVER_EXPIRES.test(textAt(expires)) ? null : dateAt(row, expires, NOT_AN_EXPIRY)),
  };
}

/** The expiry of a new certificate for which the file gives none. */
export function usualExpiry(
  { name, issuedOn }: Given,
  type: CertificateType | undefined,
  slot: Slot,
): CalendarDate | null {
  if (issuedOn && type?.validMonths) return addMonths(issuedOn, type.validMonths);
  // An empty cell under "Expires" says that there is none. A file of completion dates says nothing.
  if (type || slot.expiresOn) return null;
  const reason =
    'It is not known how long {{name}} lasts. Add it under Organization, Certificate types.';
  throw new Rejection(slot.issuedOn ?? 'issuedOn', phrase(reason, { name }));
}
