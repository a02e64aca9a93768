import type { MatrixRow, MatrixTotals } from '@safety/contract';
import { useCallback, useMemo, type ReactNode } from 'react';
import { Failed, formatDate } from '../../../ui';
import type { GridCell, GridHeading, GridRow } from '../../../ui/grid/box-props';
import { Grid } from '../../../ui/grid/grid';
import { useDirectory, usePeoplePath } from '../../people';
import { useEvidenceOpener } from '../evidence-dialog';
import { STATE_LOOKS, STATUS_LOOKS, useStateText } from '../badges';
import { setFilter, useFilter } from './address';
import { lackedBy, standingIn, useRowsInView } from './rows';
import { useStrings } from './strings';

const NO_BREAK_SPACE = '\u00a0';
const GLYPHS = [...new Set(Object.values(STATE_LOOKS).map(({ icon }) => icon))];

type Describe = (id: string, row: MatrixRow | undefined) => GridRow;

/** The directory names a person whose row has yet to arrive. */
function useDescribe(columns: MatrixTotals['columns']): Describe {
  const t = useStrings();
  const stateText = useStateText();
  const opener = useEvidenceOpener();
  const directory = useDirectory();
  const peoplePath = usePeoplePath();
  return useCallback<Describe>(
    (id, row) => {
      const { name = '', jobTitle } = row ?? directory?.get(id) ?? {};
      function cellAt(at: number): GridCell | undefined {
        const standing = row && columns[at] && standingIn(row, columns[at]);
        if (!standing) return undefined;
        const state = stateText(standing);
        const date = standing.goodThrough ? formatDate(standing.goodThrough) : '';
        const text = standing.state === 'valid' && date ? date : state;
        return {
          label: t('cell', { person: name, name: standing.name, state }),
          text: text.replace(date, date.replaceAll(' ', NO_BREAK_SPACE)),
          ...STATE_LOOKS[standing.state],
          ...opener({ id, name }, standing),
        };
      }
      // The columns that say why may be out of view.
      const names = row && lackedBy(row, columns);
      const note = names ? t('notReadyFor', { names }) : row && t(row.status);
      return {
        heading: {
          title: name,
          note,
          detail: jobTitle ?? undefined,
          tone: row && STATUS_LOOKS[row.status].tone,
          href: `${peoplePath}/${id}`,
        },
        cellAt,
      };
    },
    [t, stateText, opener, directory, peoplePath, columns],
  );
}

export function MatrixGrid({ columns, people, date, userIds = [] }: MatrixTotals): ReactNode {
  const t = useStrings();
  const { lacking } = useFilter();
  const { rows, failure, show } = useRowsInView(userIds, date);
  const headings = useMemo<GridHeading[]>(
    () =>
      columns.map(({ targetId, name, met, required }) => {
        const selected = targetId === lacking;
        return {
          label: t(selected ? 'columnChosen' : 'column', { name, met, required }),
          title: name,
          note: t('total', { met, required }),
          tone: met === required ? 'valid' : 'danger',
          selected,
          onPress: () => setFilter({ lacking: selected ? undefined : targetId }),
        };
      }),
    [t, columns, lacking],
  );
  return (
    <>
      {failure && <Failed {...failure} />}
      <Grid
        label={t('title')}
        glyphs={GLYPHS}
        corner={{ title: t('people', { count: people }), detail: t('blank') }}
        columns={headings}
        ids={userIds}
        items={rows}
        describe={useDescribe(columns)}
        onRows={show}
      />
    </>
  );
}
