import type { MatrixRow, MatrixTotals } from '@safety/contract';
import type { RequirementStanding } from '@safety/domain';
import { useCallback, type ReactNode } from 'react';
import { Failed, formatDate } from '../../../ui';
import { Grid, type GridRow } from '../../../ui/grid/grid';
import type { GridCell } from '../../../ui/grid/grid-box';
import { useDirectory } from '../../people';
import { useEvidenceOpener } from '../evidence';
import { STATE_LOOKS, STATUS_LOOKS, useStateText } from '../wording';
import { setFilter, useFilter } from './address';
import { standingsOf, usePeoplePath, useRowsInView } from './rows';
import { useStrings } from './strings';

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
      function cellOf(standing: RequirementStanding): GridCell {
        const state = stateText(standing);
        const until = standing.state === 'valid' && standing.goodThrough;
        return {
          label: t('cell', { person: name, name: standing.name, state }),
          text: until ? formatDate(until) : state,
          ...STATE_LOOKS[standing.state],
          ...opener({ id, name }, standing),
        };
      }
      const note = row && t(row.status);
      return {
        heading: {
          title: name,
          note,
          detail: jobTitle ?? undefined,
          tone: row && STATUS_LOOKS[row.status].tone,
          href: `${peoplePath}/${id}`,
        },
        cells: row && standingsOf(row, columns).map((standing) => standing && cellOf(standing)),
      };
    },
    [t, stateText, opener, directory, peoplePath, columns],
  );
}

export function MatrixGrid({ columns, people, date, userIds = [] }: MatrixTotals): ReactNode {
  const t = useStrings();
  const { lacking } = useFilter();
  const { rows, failure, show } = useRowsInView(userIds, date);
  return (
    <>
      {failure && <Failed {...failure} />}
      <Grid
        label={t('title')}
        corner={{ title: t('people', { count: people }), detail: t('blank') }}
        columns={columns.map(({ targetId, name, met, required }) => {
          const selected = targetId === lacking;
          return {
            label: t(selected ? 'columnChosen' : 'column', { name, met, required }),
            title: name,
            note: t('total', { met, required }),
            tone: met === required ? 'valid' : 'danger',
            selected,
            onPress: () => setFilter({ lacking: selected ? undefined : targetId }),
          };
        })}
        ids={userIds}
        items={rows}
        describe={useDescribe(columns)}
        onRows={show}
      />
    </>
  );
}
