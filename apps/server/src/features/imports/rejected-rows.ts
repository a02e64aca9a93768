import { randomUUID } from 'node:crypto';
import { NOT_IMPORTED } from '../../core/cells';
import type { OrgContext } from '../../core/context';
import { csvOf } from '../../core/csv';
import type { Ledger } from './ledger';
import type { Table } from './table';

function* rowsOf({ columns, t }: Table, { reasons }: Ledger): Iterable<string[][]> {
  yield [[`${t('Problem')} ${t(NOT_IMPORTED)}`, ...columns.map(({ heading }) => heading)]];
  for (const [row, reason] of [...reasons].sort(([a], [b]) => a.number - b.number)) {
    yield [[`${t('Row')} ${row.number}, ${reason}`, ...row.cells]];
  }
}

/** Keeps the rejected rows as a file of the admin's own, and answers its key. */
export async function storeRejectedRows(
  { db, files, orgId, actorId, now }: OrgContext,
  table: Table,
  ledger: Ledger,
): Promise<string | null> {
  if (!actorId || ledger.reasons.size === 0) return null;
  const { stream } = csvOf(rowsOf(table, ledger), table.t.decimalMark());
  const file = await files.write(
    { orgId, key: randomUUID() },
    { stream, declaredSize: NaN },
    Infinity,
  );
  await db
    .insertInto('files')
    .values({ ...file, type: 'text/csv', uploaderId: actorId, createdAt: now })
    .execute();
  return file.key;
}
