import { endAssignment, getAssignment, type AssignmentProgress } from '@safety/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useApiQuery, useApiWrite, useMe } from '../../../core';
import { useLive } from '../../../core/live';
import {
  Button,
  Card,
  Facts,
  formatDate,
  Loaded,
  Notice,
  Progress,
  Screen,
  useConfirm,
  useOverlays,
} from '../../../ui';
import { useDirectory } from '../../people';
import { ASSIGNMENTS } from '../addresses';
import { Breakdown } from './breakdown';
import { useManageStrings } from './strings';
import { lookOf } from './tally';
import { useWording } from './wording';

const NAMES_IN_DETAIL = 12;

function EndButton({ id }: { id: string }): ReactNode {
  const t = useManageStrings();
  const write = useApiWrite();
  const confirm = useConfirm();
  const { toast } = useOverlays();

  async function end(): Promise<void> {
    const question = { title: t('endQuestion'), message: t('endMessage'), confirmLabel: t('end') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await write(endAssignment, { params: { id } });
    toast(t('hasEnded'));
  }

  return <Button variant="caution" label={t('end')} icon={CalendarX} onPress={end} />;
}

function Summary({ assignment }: { assignment: AssignmentProgress }): ReactNode {
  const t = useManageStrings();
  const wording = useWording();
  const { latest, startsOn, endedOn, assignedBy } = assignment;
  const assigner = useDirectory()?.get(assignedBy);
  const tally = latest?.due ? latest : undefined;
  return (
    <Card tone={tally && lookOf(tally).tone}>
      {tally && (
        <Progress
          label={t('tallyIn', { ...tally, period: wording.period(assignment, tally.period) })}
          fraction={tally.done / tally.due}
        />
      )}
      <Facts
        facts={[
          { label: t('assignedTo'), value: wording.assignees(assignment, NAMES_IN_DETAIL) },
          { label: t('schedule'), value: wording.schedule(assignment) },
          { label: t('assignedBy'), value: assigner?.name },
          { label: t('startsOn'), value: formatDate(startsOn) },
          { label: t('ended'), value: endedOn && formatDate(endedOn) },
        ]}
      />
    </Card>
  );
}

export function AssignmentDetail({ id }: { id: string }): ReactNode {
  const t = useManageStrings();
  const me = useMe();
  const source = useApiQuery(getAssignment, { params: { id } });
  useLive(getAssignment);
  const { data } = source;
  const mayEnd = data?.endedOn === null && (me.role === 'admin' || data.assignedBy === me.id);
  return (
    <Screen title={data?.title ?? t('assignment')} parent={ASSIGNMENTS}>
      <Loaded source={source}>
        {(assignment) => (
          <>
            {assignment.retired && !assignment.endedOn && (
              <Notice tone="muted" message={t('retiredMessage')} />
            )}
            <Summary assignment={assignment} />
            <Breakdown assignment={assignment} />
            {mayEnd && <EndButton id={id} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
