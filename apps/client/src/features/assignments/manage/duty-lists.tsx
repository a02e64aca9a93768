import {
  listDutiesInPeriod,
  listDutiesOfPerson,
  type Assignment,
  type PersonDuty,
  type PersonTally,
} from '@safety/contract';
import type { Period } from '@safety/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useApiList } from '../../../core';
import { useLive } from '../../../core/live';
import { Badge, formatMoment, List, Text, type ListSource, type RowContent } from '../../../ui';
import { useDirectory } from '../../people';
import { useStrings } from '../strings';
import { useManageStrings } from './strings';
import { LOOKS } from './tally';
import { useWording } from './wording';

interface Props {
  assignment: Assignment;
}

interface ListProps extends Props {
  label: string;
  source: ListSource<PersonDuty>;
  titleOf: (duty: PersonDuty) => string;
}

export function Nobody(): ReactNode {
  const t = useManageStrings();
  return <Text color="muted">{t('nobody')}</Text>;
}

function DutyList({ assignment, titleOf, ...list }: ListProps): ReactNode {
  const t = useManageStrings();
  const words = useStrings();
  const people = useDirectory();

  function statusOf({ state, doneOn, period }: PersonDuty): ComponentProps<typeof Badge> {
    if (doneOn && doneOn > period.end) return { ...LOOKS.done, tone: 'warning', label: t('late') };
    if (state === 'done') return { ...LOOKS.done, label: words('done') };
    const stillOwed = state === 'missed' && assignment.repeat === 'once' && !assignment.endedOn;
    return { ...LOOKS[state], label: t(stillOwed ? 'overdue' : state) };
  }

  function rowOf(duty: PersonDuty): RowContent {
    const { submission } = duty;
    const status = statusOf(duty);
    const row = { title: titleOf(duty), tone: status.tone, badges: <Badge {...status} /> };
    if (!submission) return row;
    const name = people?.get(submission.userId)?.name ?? '';
    const remarks = [
      submission.userId !== duty.userId && t('signedOn', { name }),
      !submission.id && t('unreadable', { name }),
    ];
    return {
      ...row,
      subtitle: remarks.filter(Boolean).join(' · '),
      stamp: formatMoment(submission.submittedAt),
      href: submission.id ? `/review?id=${submission.id}` : undefined,
    };
  }

  return <List {...list} row={rowOf} empty={<Nobody />} />;
}

export function DutiesInPeriod({ assignment, period }: Props & { period: Period }): ReactNode {
  const wording = useWording();
  const params = { id: assignment.id, start: period.start };
  useLive(listDutiesInPeriod);
  return (
    <DutyList
      assignment={assignment}
      label={wording.period(assignment, period)}
      source={useApiList(listDutiesInPeriod, { params, query: {} })}
      titleOf={({ name }) => name}
    />
  );
}

export function DutiesOfPerson({ assignment, person }: Props & { person: PersonTally }): ReactNode {
  const wording = useWording();
  const params = { id: assignment.id, userId: person.id };
  useLive(listDutiesOfPerson);
  return (
    <DutyList
      assignment={assignment}
      label={person.name}
      source={useApiList(listDutiesOfPerson, { params, query: {} })}
      titleOf={({ period }) => wording.period(assignment, period)}
    />
  );
}
