import { listMatrix, type MatrixRow, type MatrixTotals } from '@safety/contract';
import { isMet, type RequirementStanding } from '@safety/domain';
import type { ReactNode } from 'react';
import { useApiList } from '../../../core';
import { Badge, Button, Dialog, List, useOverlays } from '../../../ui';
import { usePeoplePath } from '../../people';
import { useEvidenceOpener } from '../evidence-dialog';
import { ReadinessBadge, STATE_LOOKS, StateBadge, STATUS_LOOKS } from '../badges';
import { useFilter } from './address';
import { lackedBy, standingIn } from './rows';
import { useStrings } from './strings';

interface Props {
  person: MatrixRow;
  standings: RequirementStanding[];
  close: () => void;
}

/** One row of the matrix, with what is lacking first. */
function PersonDialog({ person, standings, close }: Props): ReactNode {
  const t = useStrings();
  const opener = useEvidenceOpener();
  const data = standings
    .map((standing) => ({ ...standing, id: standing.targetId }))
    .sort((a, b) => Number(isMet(a)) - Number(isMet(b)));
  return (
    <Dialog
      title={person.name}
      actions={
        <>
          <Button grow label={t('close')} onPress={() => close()} />
          <Button grow label={t('openPerson')} href={`${usePeoplePath()}/${person.id}`} />
        </>
      }
    >
      <ReadinessBadge status={person.status} />
      <List
        label={t('requirements')}
        source={{ data }}
        row={(standing) => ({
          title: standing.name,
          tone: STATE_LOOKS[standing.state].tone,
          badges: <StateBadge standing={standing} />,
          ...opener(person, standing),
        })}
        empty={null}
      />
    </Dialog>
  );
}

/** The matrix on a phone. */
export function MatrixList({ columns }: MatrixTotals): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const source = useApiList(listMatrix, { query: useFilter() });
  return (
    <List
      label={t('title')}
      source={source}
      row={(person) => {
        const standings = columns.flatMap((column) => standingIn(person, column) ?? []);
        const names = lackedBy(person, columns);
        const lacks = names && t('lacks', { names });
        return {
          title: person.name,
          subtitle: [person.jobTitle, lacks].filter(Boolean).join('\n'),
          tone: STATUS_LOOKS[person.status].tone,
          badges: (
            <>
              <ReadinessBadge status={person.status} />
              {standings.some(({ state }) => state === 'expiring') && (
                <Badge label={t('expiring')} {...STATE_LOOKS.expiring} />
              )}
            </>
          ),
          onPress: () => void ask((close) => <PersonDialog {...{ person, standings, close }} />),
        };
      }}
      empty={null}
    />
  );
}
