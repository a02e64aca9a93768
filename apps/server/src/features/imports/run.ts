import { randomUUID } from 'node:crypto';
import { type ImportChoices, type ImportKind, type ImportResult } from '@safety/contract';
import { dateIn, hasPaidFeatures } from '@safety/domain';
import { inTransaction, type OrgContext } from '../../core/context';
import { planRequired, Refusal } from '../../core/http/refusals';
import { remembering, type Translate } from '../../core/language';
import { assetImporter } from './assets/importer';
import { certificateImporter } from './certificates/importer';
import { chooseSheet, findTable } from './find-table';
import type { Importer, ImportJob } from './importer';
import { Ledger } from './ledger';
import { peopleImporter } from './people/importer';
import { withProgress, type Progress } from './progress';
import { OpenQuestions } from './question';
import { storeRejectedRows } from './rejected-rows';
import { readSheets } from './sheets/read-sheets';
import { BadFile } from './sheets/bad-file';
import { Table } from './table';

const RECORDS_AT_ONCE = 2000;

export const importers: Record<ImportKind, Importer> = {
  people: peopleImporter,
  certificates: certificateImporter,
  assets: assetImporter,
};

export interface ImportRequest extends ImportChoices {
  id?: string;
  kind: ImportKind;
  path: string;
  fileName?: string;
  dryRun: boolean;
}

type ImportContext = OrgContext & { t: Translate };

const NOTHING = {
  created: 0,
  updated: 0,
  unchanged: 0,
  rejectedCount: 0,
  rejected: [],
  notes: [],
  changes: [],
  rejectedFileKey: null,
};

async function importFile(
  context: ImportContext,
  { kind, path, dryRun, ...choices }: ImportRequest,
  { report, finish }: Progress,
  today: ImportJob['today'],
): Promise<ImportResult> {
  const importer = importers[kind];
  const t = remembering(context.t);
  const inBatches: ImportJob['inBatches'] = async (records, store) => {
    for (let start = 0; start < records.length; start += RECORDS_AT_ONCE) {
      report('storing', start / records.length);
      await store(records.slice(start, start + RECORDS_AT_ONCE));
    }
  };

  let describeColumns = (): ImportResult['columns'] => [];
  try {
    const sheet = chooseSheet(t, kind, await readSheets(kind, path), choices.sheet);
    const table = new Table(kind, findTable(kind, sheet), t, choices.columns);
    describeColumns = () =>
      table.columns.map((one) => ({ ...one, example: table.sample(one)[0]?.slice(0, 200) ?? '' }));
    importer.arrange(table, choices);

    report('checking', 0);
    const ledger = new Ledger(table);
    const job = { t, table, ledger, choices, today, inBatches };
    async function carryOut(tx: OrgContext): Promise<ImportResult> {
      if (!dryRun) await importer.lock(tx);
      const store = await importer.plan({ ...job, context: tx });
      const rejectedFileKey = await storeRejectedRows(tx, table, ledger);
      if (!dryRun) await store().then(() => finish(tx, ledger.counts));
      const columns = describeColumns();
      return { ...ledger.counts, ...ledger.lists(), questions: [], columns, rejectedFileKey };
    }
    return await (dryRun ? carryOut(context) : inTransaction(context, carryOut));
  } catch (error) {
    if (error instanceof OpenQuestions) {
      return { ...NOTHING, questions: error.questions, columns: describeColumns() };
    }
    if (!(error instanceof BadFile)) throw error;
    const [status, code] = error.tooLarge ? [413, 'too_large'] : [422, 'unreadable_file'];
    throw new Refusal(status, code, error.words);
  }
}

/** A process holds one file in memory at a time. */
let latest: Promise<unknown> = Promise.resolve();

/** Stores all of a file's accepted rows or none, or with `dryRun` says what that would do. */
export async function runImport(
  context: ImportContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const { id = randomUUID(), kind, fileName = '', dryRun } = request;
  const organization = await context.db
    .selectFrom('organizations')
    .select(['timeZone', 'plan', 'planActive'])
    .where('id', '=', context.orgId)
    .executeTakeFirstOrThrow();
  if (kind === 'assets' && !hasPaidFeatures(organization)) throw planRequired();
  const today = dateIn(organization.timeZone, context.now);

  return withProgress(context, { id, kind, fileName, dryRun }, (progress) => {
    const result = latest.then(() => importFile(context, request, progress, today));
    latest = result.then(Boolean, Boolean);
    return result;
  });
}
