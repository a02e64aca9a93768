import { exportMatrix, type MatrixRow, type MatrixTotals } from '@safety/contract';
import type { QualificationKind, QualificationState } from '@safety/domain';
import { matrixBatches, matrixTotals } from '../../../qualifications';
import { day, STATUS_WORDS, type Column } from '../columns';
import { exportRoute, table } from '../export-route';

const READINESS_WORDS = { ready: 'Ready', notReady: 'Not ready', unset: 'No requirements set' };

const certificate = {
  ...STATUS_WORDS,
  upcoming: 'Not issued yet',
  unverified: 'Awaiting verification',
  rejected: 'Rejected',
  revised: 'New revision not signed',
  missing: 'Missing',
};
const STATE_WORDS: Record<QualificationKind, Record<QualificationState, string>> = {
  certificate,
  course: { ...certificate, valid: 'Passed', missing: 'Not passed' },
  procedure: { ...certificate, valid: 'Signed', missing: 'Not signed' },
};

function columnsFor({
  kind,
  targetId,
  name,
}: MatrixTotals['columns'][number]): Column<MatrixRow>[] {
  const cellOf = ({ cells }: MatrixRow): MatrixRow['cells'][number] | undefined =>
    cells.find((cell) => cell.targetId === targetId);
  function stateOf(row: MatrixRow): string {
    const cell = cellOf(row);
    return cell ? STATE_WORDS[kind][cell.state] : 'Not required';
  }
  if (kind === 'procedure') return [[name, stateOf]];
  return [
    [name, stateOf],
    [`${name}: expires`, (row) => day(cellOf(row)?.goodThrough)],
  ];
}

export const matrix = exportRoute(exportMatrix, 'Training matrix', async (context, filter) => {
  const { db, orgId } = context;
  const totals = await matrixTotals(context, filter);
  const sites = await db.selectFrom('sites').selectAll().where('orgId', '=', orgId).execute();
  const siteNames = new Map(sites.map(({ id, name }) => [id, name]));
  return table(matrixBatches(context, totals), [
    ['Name', (row) => row.name],
    ['Employee number', (row) => row.employeeNumber],
    ['Job title', (row) => row.jobTitle],
    ['Site', (row) => row.siteId && siteNames.get(row.siteId)],
    [`Readiness on ${totals.date}`, (row) => READINESS_WORDS[row.status]],
    ...totals.columns.flatMap(columnsFor),
  ]);
});
