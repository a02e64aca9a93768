import type { ImportRun } from '@safety/contract';
import { later, MINUTE, SECOND } from '@safety/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { OrgContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import { conflict } from '../../core/http/refusals';
import type { Ledger } from './ledger';

const REPORT_EVERY_MS = SECOND / 2;
const SILENT_FOR_MS = 2 * MINUTE;

export function selectRuns({
  db,
  orgId,
  now,
}: OrgContext): SelectQueryBuilder<DB, 'imports', ImportRun> {
  const stage = sql<ImportRun['stage']>`case
    when stage <> 'done' and heard_at < ${later(now, -SILENT_FOR_MS)} then 'stopped' else stage end`;
  return db
    .selectFrom('imports')
    .select(['id', 'kind', 'fileName', 'userId', 'startedAt', 'fraction', stage.as('stage')])
    .select(['created', 'updated', 'unchanged', 'rejectedCount'])
    .where('orgId', '=', orgId);
}

export interface Progress {
  report: (stage: ImportRun['stage'], fraction: number) => void;
  /** Call it in the transaction that stores the records, so that "done" is true exactly if they are. */
  finish: (tx: OrgContext, counts: Ledger['counts']) => Promise<unknown>;
}

/** Runs `work`, and keeps a row up to date from which any server can tell how far it has come. */
export async function withProgress<T>(
  context: OrgContext,
  run: Pick<ImportRun, 'id' | 'kind' | 'fileName'> & { dryRun: boolean },
  work: (progress: Progress) => Promise<T>,
): Promise<T> {
  const { db, orgId, actorId, now, clock, log } = context;
  const key = { orgId, id: run.id };
  await db
    .insertInto('imports')
    .values({ ...run, orgId, userId: actorId, startedAt: now, heardAt: now })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('Another import has this id.'));
  const update = (on: OrgContext, values: Partial<ImportRun>): Promise<unknown> =>
    on.db
      .updateTable('imports')
      .set({ ...values, heardAt: clock() })
      .where((eb) => eb.and(key))
      .where('stage', 'not in', ['done', 'stopped'])
      .execute();
  const unheard = (err: unknown): void => log.warn({ err }, 'progress was not recorded');

  let state: Partial<ImportRun> = {};
  let writing: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    writing ??= update(context, state)
      .catch(unheard)
      .finally(() => (writing = undefined));
  }, REPORT_EVERY_MS);
  try {
    return await work({
      report: (stage, fraction) => void (state = { stage, fraction }),
      finish: (tx, counts) => update(tx, { ...counts, stage: 'done', fraction: 1 }),
    });
  } finally {
    clearInterval(timer);
    const removal = db.deleteFrom('imports').where((eb) => eb.and(key));
    await (run.dryRun ? removal.execute() : update(context, { stage: 'stopped' })).catch(unheard);
  }
}
