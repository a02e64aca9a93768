import {
  certificatesFeed,
  enrollmentsFeed,
  requirementsFeed,
  signOffsFeed,
  type Certificate,
  type Enrollment,
  type SignOff,
} from '@safety/contract';
import type { Evidence } from '@safety/domain';
import { feedCollection } from '@safety/sync';

// The pulled rows, with no outbox laid over them: only what the server has confirmed counts.
export const requirements = feedCollection(requirementsFeed);
export const certificates = feedCollection(certificatesFeed);
export const enrollments = feedCollection(enrollmentsFeed);
export const signOffs = feedCollection(signOffsFeed);

interface Owned {
  userId: string;
}

// Each row of a team's list asks for one person's records, so they share one index.
const indexes = new WeakMap<readonly Owned[], Map<string, Owned[]>>();

function rowsOf<Row extends Owned>(userId: string, rows: readonly Row[]): Row[] {
  let index = indexes.get(rows);
  if (!index) {
    index = new Map();
    for (const row of rows) index.set(row.userId, [...(index.get(row.userId) ?? []), row]);
    indexes.set(rows, index);
  }
  return (index.get(userId) ?? []) as Row[];
}

interface Tables {
  certificates: readonly Certificate[] | undefined;
  enrollments: readonly Enrollment[] | undefined;
  signOffs: readonly SignOff[] | undefined;
}

/** Undefined until each table has been read. */
export function evidenceIn(tables: Tables, userId: string): Evidence | undefined {
  if (!tables.certificates || !tables.enrollments || !tables.signOffs) return undefined;
  return {
    certificates: rowsOf(userId, tables.certificates),
    enrollments: rowsOf(userId, tables.enrollments),
    signOffs: rowsOf(userId, tables.signOffs),
  };
}
