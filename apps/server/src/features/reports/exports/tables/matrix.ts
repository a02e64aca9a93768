import { exportMatrix, type MatrixRow, type MatrixTotals } from '@safety/contract';
import type { Translate } from '../../../../core/language';
import { matrixBatches, matrixTotals } from '../../../qualifications';
import { READINESS_WORDS, STATE_WORDS } from '../../state-words';
import { day, translated, type Column } from '../columns';
import { exportRoute, table } from '../export-route';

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
