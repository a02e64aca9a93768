import { exportMatrix, type MatrixRow, type MatrixTotals } from '@safety/contract';
import type { QualificationKind, QualificationState } from '@safety/domain';
import type { Sentence } from '@safety/language';
import type { Translate } from '../../../../core/language';
import { matrixBatches, matrixTotals } from '../../../qualifications';
import { day, STATUS_WORDS, translated, type Column } from '../columns';
import { exportRoute, table } from '../export-route';

const READINESS_WORDS = {
  ready: 'Ready',
  notReady: 'Not ready',
  unset: 'No requirements set',
} as const;

const certificate = {
  ...STATUS_WORDS,
  upcoming: 'Not issued yet',
  unverified: 'Awaiting verification',
  rejected: 'Rejected',
  revised: 'New revision not signed',
  missing: 'Missing',
} as const;
const STATE_WORDS: Record<QualificationKind, Record<QualificationState, Sentence>> = {
  certificate,
  course: { ...certificate, valid: 'Passed', missing: 'Not passed' },
  procedure: { ...certificate, valid: 'Signed', missing: 'Not signed' },
};

function columnsFor(
  t: Translate,
  { kind, targetId, name }: MatrixTotals['columns'][number],
): Column<MatrixRow>[] {
  const cellOf = ({ cells }: MatrixRow): MatrixRow['cells'][number] | undefined =>
    cells.find((cell) => cell.targetId === targetId);
  const states = translated(t, { ...STATE_WORDS[kind], none: 'Not required' });
  const stateOf = (row: MatrixRow): string => states[cellOf(row)?.state ?? 'none'];
  if (kind === 'procedure') return [[name, stateOf]];
  return [
    [name, stateOf],
    [t('{{name}}: expires', { name }), (row) => day(cellOf(row)?.goodThrough)],
  ];
}

export const matrix = exportRoute(exportMatrix, 'Training matrix', async (context, filter) => {
  const { db, orgId, t } = context;
  const readiness = translated(t, READINESS_WORDS);
  const totals = await matrixTotals(context, filter);
  const sites = await db.selectFrom('sites').selectAll().where('orgId', '=', orgId).execute();
  const siteNames = new Map(sites.map(({ id, name }) => [id, name]));
  return table(matrixBatches(context, totals), [
    [t('Name'), (row) => row.name],
    [t('Employee number'), (row) => row.employeeNumber],
    [t('Job title'), (row) => row.jobTitle],
    [t('Site'), (row) => row.siteId && siteNames.get(row.siteId)],
    [t('Readiness on {{date}}', { date: totals.date }), (row) => readiness[row.status]],
    ...totals.columns.flatMap((column) => columnsFor(t, column)),
  ]);
});
