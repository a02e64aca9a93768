import { listMatrix, PAGE_SIZE, type MatrixRow } from '@safety/contract';
import {
  isMet,
  type CalendarDate,
  type NamedQualification,
  type RequirementStanding,
} from '@safety/domain';
import { useQueries } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useSync } from '../../../core';
import { useDebounced } from '../../../core/debounce';
import type { Source } from '../../../ui';

/** Pages that are in view for less than this are being scrolled past, and are not fetched. */
const DWELL_MS = 60;

/** Undefined if the column is not required of the person. */
export function standingIn(
  { cells }: MatrixRow,
  column: NamedQualification,
): RequirementStanding | undefined {
  const cell = cells.find(({ targetId }) => targetId === column.targetId);
  return cell && { ...column, ...cell };
}

/** The names of what keeps a person from being ready. */
export function lackedBy(row: MatrixRow, columns: readonly NamedQualification[]): string {
  const unmet = new Set(row.cells.filter((cell) => !isMet(cell)).map(({ targetId }) => targetId));
  return columns
    .filter(({ targetId }) => unmet.has(targetId))
    .map(({ name }) => name)
    .join(', ');
}

interface RowsInView {
  rows: Map<string, MatrixRow>;
  failure?: Omit<Source<unknown>, 'data'>;
  show: (top: number, bottom: number) => void;
}

/** Fetches the rows around the ones that are shown. */
export function useRowsInView(userIds: readonly string[], date: CalendarDate): RowsInView {
  const { call } = useSync();
  const [first, setFirst] = useState(0);
  const [last, setLast] = useState(1);
  const inView = useMemo(() => ({ first, last }), [first, last]);
  const settled = useDebounced(inView, DWELL_MS);
  const show = useCallback((top: number, bottom: number) => {
    setFirst(Math.max(0, Math.round(top / PAGE_SIZE) - 1));
    setLast(Math.round(bottom / PAGE_SIZE));
  }, []);

  const queries = [];
  for (let page = settled.first; page <= settled.last; page++) {
    const query = { date, userIds: userIds.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE).join() };
    if (!query.userIds) break;
    queries.push({
      queryKey: [listMatrix.path, query],
      queryFn: () => call(listMatrix, { query }),
    });
  }
  const pages = useQueries({ queries });
  const failed = pages.filter(({ error }) => error);
  return {
    rows: new Map(pages.flatMap(({ data }) => data?.items ?? []).map((row) => [row.id, row])),
    failure: failed[0] && {
      error: failed[0].error,
      refetch: () => Promise.all(failed.map(({ refetch }) => refetch())),
    },
    show,
  };
}
