import type { ImportField, Role } from '@safety/contract';
import type { Sentence } from '@safety/language';

/** `date` is a day, `YYYY-MM-DD`, or a wall clock's `YYYY-MM-DD hh:mm:ss`. Neither is ever shifted. */
export type Cell = string | number | { date: string } | null | undefined;

type Rows = readonly (readonly Cell[])[];

/** A table, some rows at a time. The next are asked for only as the reader takes the last. */
export type RowBatches = Iterable<Rows> | AsyncIterable<Rows>;

/** An export writes these and the words below in its reader's language, so an import knows them in all. */
export const FIELD_HEADINGS = {
  person: 'Name',
  email: 'E-mail',
  employeeNumber: 'Employee number',
  jobTitle: 'Job title',
  phone: 'Phone',
  site: 'Site',
  teams: 'Teams',
  role: 'Role',
  active: 'Active',
  personId: 'Person record ID',
  certificate: 'Certificate',
  issuer: 'Issuer',
  issuedOn: 'Issued',
  expiresOn: 'Expires',
  asset: 'Name',
  tag: 'Asset tag',
  serial: 'Serial number',
  parent: 'Parent',
  assetId: 'Asset record ID',
  parentId: 'Parent record ID',
} satisfies Partial<Record<ImportField, Sentence>>;

/** Heads the `person` of an asset. */
export const ASSIGNED_TO = 'Assigned to';

export const ROLE_WORDS: Record<Role, Sentence> = {
  worker: 'worker',
  supervisor: 'supervisor',
  admin: 'admin',
};

export const NO_EXPIRY = 'No expiry';

/** Ends the heading of a column that an export gives for information only. */
export const NOT_IMPORTED = '(not imported)';

/** Ends the heading of an asset's field whose name alone would be taken for something else. */
export const OWN_FIELD = '(field)';

export function letterOf(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : letterOf(Math.floor(index / 26) - 1) + last;
}
