import {
  exportSubmissions,
  type SubmissionFilters,
  type SubmissionSummary,
} from '@safety/contract';
import { failedChecks, type FormValues } from '@safety/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../../../core/context';
import { filterSubmissions } from '../../../submissions';
import { publishedForm } from '../../../templates';
import { inPages, mapBatches } from '../batches';
import { nameOf, timeColumn } from '../columns';
import { exportRoute, table } from '../export-route';
import { answerColumns, notes, type Answered } from './answers';
import { questionsOf } from './questions';

/** Fewer than of other records, since one may hold a thousand answers. */
const AT_ONCE = 250;

type Row = Pick<SubmissionSummary, 'id' | 'templateId' | 'title'> &
  Record<'sent' | 'received', string> &
  Record<'person' | 'site' | 'asset', string | null> &
  Answered;

/** The form that was chosen, or else the only one that the other filters leave. */
async function onlyForm(
  context: CallerContext,
  filters: SubmissionFilters,
): Promise<{ id: string; version: number } | undefined> {
  const used = filterSubmissions(context, filters).where(sql<boolean>`template_id = templates.id`);
  const [form, another] = await context.db
    .selectFrom('templates')
    .select(['id', 'version'])
    .where('orgId', '=', context.orgId)
    .where((eb) => (filters.templateId ? eb('id', '=', filters.templateId) : eb.exists(used)))
    .limit(2)
    .execute();
  return another ? undefined : form;
}

async function correctedFields(
  context: CallerContext,
  filters: SubmissionFilters,
): Promise<Set<string | null>> {
  const found = await context.db
    .selectFrom('submissionNotes')
    .select('field')
    .distinct()
    .where('orgId', '=', context.orgId)
    .where('submissionId', 'in', filterSubmissions(context, filters).clearSelect().select('id'))
    .execute();
  return new Set(found.map(({ field }) => field));
}

async function withForms(context: CallerContext, batch: Omit<Row, 'form'>[]): Promise<Row[]> {
  const rows = [];
  for (const row of batch) {
    const published = await publishedForm(context, row.templateId, row.templateVersion);
    if (!published) throw new Error(`Submission ${row.id} has no template version.`);
    rows.push(Object.assign(row, { form: published.form }));
  }
  return rows;
}

export const submissions = exportRoute(
  exportSubmissions,
  'Submissions',
  async (context, filters) => {
    const { t } = context;
    const form = await onlyForm(context, filters);
    let chosen = filterSubmissions(context, filters)
      .clearSelect()
      .select(['id', 'templateId', 'templateVersion', 'title'])
      // As JSON they arrive in ISO form, which spares parsing each twice.
      .select(sql<string>`to_json(submitted_at)`.as('sent'))
      .select(sql<string>`to_json(received_at)`.as('received'))
      .select([sql<FormValues>`answers`.as('values'), notes.as('notes')])
      .select(nameOf(context, 'assets', 'submissions.assetId').as('asset'))
      .select(nameOf(context, 'users', 'submissions.userId').as('person'))
      .select(nameOf(context, 'sites', 'submissions.siteId').as('site'));
    // What arrives during the export, of another form or a newer version, would have no columns.
    if (form) {
      chosen = chosen
        .where('templateId', '=', form.id)
        .where('templateVersion', '<=', form.version);
    }
    const layout = form && {
      questions: await questionsOf(context, form),
      corrected: await correctedFields(context, filters),
    };
    const pages = inPages(chosen, { by: sql`submitted_at`, id: 'id', direction: 'desc' }, AT_ONCE);
    return table<Row>(
      mapBatches(pages, (batch) => withForms(context, batch)),
      [
        [t('Form'), (row) => row.title],
        [t('Form version'), (row) => row.templateVersion],
        [t('Submitted by'), (row) => row.person],
        timeColumn(context, 'Submitted ({{zone}})', (row) => row.sent),
        timeColumn(context, 'Received ({{zone}})', (row) => row.received),
        [t('For site'), (row) => row.site],
        [t('For asset'), (row) => row.asset],
        [t('Failed checks'), (row) => failedChecks(row.form, row.values).length],
        ...answerColumns(context, layout),
        [t('Submission record ID'), (row) => row.id],
      ],
    );
  },
);
