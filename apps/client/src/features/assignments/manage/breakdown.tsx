import {
  listAssignees,
  listAssignmentPeriods,
  type AssignmentProgress,
  type PeriodTally,
  type PersonTally,
} from '@safety/contract';
import type { DutyTally } from '@safety/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import { useApiList } from '../../../core';
import { useLive } from '../../../core/live';
import { Button, Column, List, Section, Text, type ListSource } from '../../../ui';
import { Tabs } from '../../../ui/navigation/tabs';
import { DutiesInPeriod, DutiesOfPerson, Nobody } from './duty-lists';
import { useManageStrings } from './strings';
import { AssignmentStatus, lookOf, TallyBadge } from './tally';
import { useWording } from './wording';

const VIEWS = ['latest', 'byPeriod', 'byPerson'] as const;

interface Props {
  assignment: AssignmentProgress;
}

interface TalliesProps<Tally> {
  label: string;
  source: ListSource<Tally>;
  titleOf: (tally: Tally) => string;
  /** The duties behind one of them. */
  opened: (tally: Tally) => ReactNode;
}

function Tallies<Tally extends DutyTally & { id: string }>({
  label,
  source,
  titleOf,
  opened,
}: TalliesProps<Tally>): ReactNode {
  const t = useManageStrings();
  const [chosen, choose] = useState<Tally>();
  if (chosen) {
    const back = <Button label={label} icon={ArrowLeft} onPress={() => choose(undefined)} />;
    return (
      <Section title={titleOf(chosen)} action={back}>
        {opened(chosen)}
      </Section>
    );
  }
  return (
    <List
      label={label}
      source={source}
      row={(tally) => ({
        title: titleOf(tally),
        tone: lookOf(tally).tone,
        badges: (
          <>
            <TallyBadge tally={tally} />
            {tally.missed > 0 && (
              <Text variant="small" color="muted">
                {t('missedCount', { count: tally.missed })}
              </Text>
            )}
          </>
        ),
        onPress: tally.due > 0 ? () => choose(tally) : undefined,
      })}
      empty={<Nobody />}
    />
  );
}

function ByPeriod({ assignment }: Props): ReactNode {
  const t = useManageStrings();
  const wording = useWording();
  useLive(listAssignmentPeriods);
  return (
    <Tallies<PeriodTally>
      label={t('allPeriods')}
      source={useApiList(listAssignmentPeriods, { params: { id: assignment.id }, query: {} })}
      titleOf={({ period }) => wording.period(assignment, period)}
      opened={({ period }) => <DutiesInPeriod assignment={assignment} period={period} />}
    />
  );
}

function ByPerson({ assignment }: Props): ReactNode {
  const t = useManageStrings();
  useLive(listAssignees);
  return (
    <Tallies<PersonTally>
      label={t('allPeople')}
      source={useApiList(listAssignees, { params: { id: assignment.id }, query: {} })}
      titleOf={({ name }) => name}
      opened={(person) => <DutiesOfPerson assignment={assignment} person={person} />}
    />
  );
}

/** Done against due: person by person in the latest period, or over all periods. */
export function Breakdown({ assignment }: Props): ReactNode {
  const t = useManageStrings();
  const wording = useWording();
  const { latest, repeat } = assignment;
  const repeats = repeat !== 'once';
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    repeats && latest?.due === 0 ? 'byPeriod' : 'latest',
  );
  if (!latest) return <AssignmentStatus of={assignment} />;
  return (
    <Column gap="lg">
      {repeats && (
        <Tabs
          label={t('view')}
          options={VIEWS.map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'latest' && (
        <Section title={wording.period(assignment, latest.period)}>
          <DutiesInPeriod assignment={assignment} period={latest.period} />
        </Section>
      )}
      {view === 'byPeriod' && <ByPeriod assignment={assignment} />}
      {view === 'byPerson' && <ByPerson assignment={assignment} />}
      <Text variant="small" color="muted">
        {t('unsynced')}
      </Text>
    </Column>
  );
}
