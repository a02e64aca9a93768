import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ExportEndpoint, ExportFormat } from '@safety/contract';
import type { Sentence } from '@safety/language';
import type { Cell } from '../../../core/cells';
import type { CallerContext } from '../../../core/context';
import { csvOf } from '../../../core/csv';
import { recordHistory } from '../../../core/history';
import { invalid } from '../../../core/http/refusals';
import { route, type Route } from '../../../core/http/route';
import { xlsxOf } from '../../../core/xlsx/xlsx';
import type { Column } from './columns';

const CELLS_IN_A_TURN = 20_000;
const MAX_XLSX_COLUMNS = 16_384;

interface Table<Row> {
  columns: readonly Column<Row>[];
  batches: AsyncIterable<readonly Row[]>;
}

export function table<Row>(
  batches: Table<Row>['batches'],
  columns: NoInfer<Column<Row>[]>,
): Table<Row> {
  return { batches, columns };
}

/** Numbers the headings that would otherwise repeat. */
function headingsOf<Row>(columns: readonly Column<Row>[]): string[] {
  const taken = new Set<string>();
  const counts = new Map<string, number>();
  for (const [heading] of columns) {
    let [free, count] = [heading, counts.get(heading) ?? 1];
    while (taken.has(free)) free = `${heading} (${++count})`;
    counts.set(heading, count);
    taken.add(free);
  }
  return [...taken];
}

async function* cellsOf<Row>(
  { log, t }: CallerContext,
  { columns, batches }: Table<Row>,
): AsyncIterable<Cell[][]> {
  let rows: Cell[][] = [headingsOf(columns)];
  try {
    for await (const batch of batches) {
      for (const row of batch) {
        const count = rows.push(columns.map(([, cell]) => cell(row)));
        if (count * columns.length < CELLS_IN_A_TURN && row !== batch.at(-1)) continue;
        yield rows;
        rows = [];
        await nextTurn();
      }
    }
  } catch (err) {
    log.error({ err }, 'export failed');
    // The connection is cut too, but a script or a proxy may keep what it has.
    yield [...rows, [t('THIS FILE IS INCOMPLETE: the export failed. Export it again.')]];
    await nextTurn();
    throw err;
  }
  yield rows;
}

/** Serves one export in both formats, and puts each use of it in the history. */
export function exportRoute<Filters extends object, Row>(
  endpoint: ExportEndpoint<Filters>,
  name: Sentence,
  tableOf: (context: CallerContext, filters: Filters) => Table<Row> | Promise<Table<Row>>,
): Route {
  return route<ExportEndpoint<object>>(endpoint, async (context, { query }) => {
    const asked = query as Filters & { format: ExportFormat; search?: string };
    const { format, search, ...filters } = asked;
    const table = await tableOf(context, asked);
    if (format === 'xlsx' && table.columns.length > MAX_XLSX_COLUMNS) {
      throw invalid({ format: 'An XLSX file holds at most 16,384 columns. Choose CSV.' });
    }
    await recordHistory(context, {
      kind: 'export',
      recordId: randomUUID(),
      action: 'exported',
      // What was searched for may be a name, which an erasure would not find here.
      data: { name, format, filters: { ...filters, ...(search && { searched: true }) } },
    });
    const { t } = context;
    const cells = cellsOf(context, table);
    return format === 'csv' ? csvOf(cells, t.decimalMark()) : xlsxOf(t, name, cells);
  });
}
