import type { listScans, Page, QrScan } from '@safety/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { inTransaction, type CallerContext } from '../../../core/context';
import { readPage } from '../../../core/database/paging';
import type { Feature } from '../../../core/feature';
import { recordHistory } from '../../../core/history';

/** An id that is already in the log adds nothing. */
export function logScan(outer: CallerContext, scan: Omit<QrScan, 'scannerId'>): Promise<void> {
  return inTransaction(outer, async (context) => {
    const added = await context.db
      .insertInto('qrScans')
      .values({ ...scan, orgId: context.orgId, scannerId: context.caller.id })
      .onConflict((row) => row.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) return;
    await recordHistory(context, {
      kind: 'scan',
      recordId: scan.id,
      subjectId: scan.userId ?? undefined,
      action: 'created',
      data: { outcome: scan.outcome },
    });
  });
}

export function readScans(
  { db, orgId, caller }: CallerContext,
  { userId, cursor }: z.output<typeof listScans.query>,
): Promise<Page<QrScan>> {
  const scannerId = caller.role === 'admin' ? undefined : caller.id;
  const scans = db
    .selectFrom('qrScans')
    .selectAll()
    .where((eb) => eb.and({ orgId, scannerId, userId }))
    .$narrowType<Pick<QrScan, 'outcome'>>();
  return readPage(scans, { by: sql`at`, id: 'id', direction: 'desc' }, cursor);
}

export const eraseScans: Feature['erase'] = {
  // Where someone was each morning is enough to tell who is meant.
  async qrScans({ db, orgId }, { userId, records }) {
    if (records === 'named') return;
    await db
      .updateTable('qrScans')
      .set({ siteId: null })
      .where('orgId', '=', orgId)
      .where((eb) => eb.or({ userId, scannerId: userId }))
      .execute();
  },
};
