import { listAssignments, type AssignmentProgress, type PeriodTally } from '@safety/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useApiList } from '../../../core';
import { useLive } from '../../../core/live';
import { Button, Column, Empty, List, ListDetail, Screen, Text, useSelection } from '../../../ui';
import { Tabs } from '../../../ui/navigation/tabs';
import { ASSIGNMENTS, DUE } from '../addresses';
import { AssignmentDetail } from './assignment-detail';
import { useManageStrings } from './strings';
import { AssignmentStatus, lookOf } from './tally';
import { useWording } from './wording';

const STATUSES = ['current', 'past'] as const;
type Status = (typeof STATUSES)[number];
const NAMES_IN_A_ROW = 2;

const liveTally = ({ endedOn, retired, latest }: AssignmentProgress): PeriodTally | undefined =>
  (endedOn ?? retired) ? undefined : (latest ?? undefined);

function Assignments({ status }: { status: Status }): ReactNode {
  const t = useManageStrings();
  const wording = useWording();
  const source = useApiList(listAssignments, { query: { status } });
  useLive(listAssignments);
  const { linkTo } = useSelection(ASSIGNMENTS);
  const assignees = (one: AssignmentProgress): string => wording.assignees(one, NAMES_IN_A_ROW);

  function standing(one: AssignmentProgress): ReactNode {
    const tally = liveTally(one);
    const overdue = tally?.missed ? t('overdueCount', { count: tally.missed }) : undefined;
    const remark = one.repeat === 'once' ? overdue : tally && wording.period(one, tally.period);
    return (
      <>
        <AssignmentStatus of={one} />
        {remark !== undefined && (
          <Text variant="small" color="muted">
            {remark}
          </Text>
        )}
      </>
    );
  }

  return (
    <List
      label={t('title')}
      source={source}
      row={(one) => {
        const tally = liveTally(one);
        return {
          title: one.title,
          subtitle: `${assignees(one)} · ${wording.schedule(one)}`,
          tone: tally && lookOf(tally).tone,
          badges: standing(one),
          ...linkTo(one.id),
        };
      }}
      columns={[
        { title: t('form'), weight: 1.3 },
        { title: t('assignedTo'), cell: assignees },
        { title: t('schedule'), cell: wording.schedule },
        { title: t('latestPeriod'), weight: 1.2, cell: standing },
      ]}
      empty={
        <Empty
          icon={CalendarCheck}
          title={t(`${status}Empty`)}
          message={t(`${status}EmptyMessage`)}
        />
      }
    />
  );
}

export function AssignmentList(): ReactNode {
  const t = useManageStrings();
  const [status, setStatus] = useState<Status>('current');
  const { selectedId } = useSelection(ASSIGNMENTS);
  const actions = (
    <>
      <Button grow label={t('formsDue')} href={DUE} />
      <Button grow variant="primary" label={t('assignForm')} icon={Plus} href="/assignments/new" />
    </>
  );
  return (
    <ListDetail
      list={
        <Screen title={t('title')} actions={actions}>
          <Column>
            <Tabs
              label={t('show')}
              options={STATUSES.map((value) => ({ value, label: t(value) }))}
              value={status}
              onChange={setStatus}
            />
            <Assignments key={status} status={status} />
          </Column>
        </Screen>
      }
      detail={selectedId && <AssignmentDetail key={selectedId} id={selectedId} />}
    />
  );
}
