import { listLoneSessions, type LoneSession } from '@safety/contract';
import { SECOND } from '@safety/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useApiList, useMe } from '../../../core';
import { useLive, useNow } from '../../../core/live';
import {
  Badge,
  Empty,
  formatMoment,
  List,
  ListDetail,
  Screen,
  Select,
  Text,
  useSelection,
  type InputBinding,
} from '../../../ui';
import { formatTime } from '../../../ui/format';
import { Tabs } from '../../../ui/navigation/tabs';
import { useDirectory, usePersonOptions } from '../../people';
import { useStrings } from '../strings';
import { useSessionStatus } from './session-status';
import { SessionSummary } from './session-summary';
import { SessionTimeline } from './session-timeline';

const PATH = '/lone-worker/sessions';
const STATUSES = ['running', 'past'] as const;
type Status = (typeof STATUSES)[number];

function Sessions({ status, userId }: { status: Status; userId?: string }): ReactNode {
  const t = useStrings();
  const { linkTo } = useSelection(PATH);
  const source = useApiList(listLoneSessions, { query: { status, userId } });
  useLive(listLoneSessions);
  const statusOf = useSessionStatus(useNow(5 * SECOND), Boolean(source.error));
  const past = status === 'past';
  const stamp = (at: string | null): ReactNode =>
    at && <Text variant="stamp">{formatMoment(at)}</Text>;
  const badge = (session: LoneSession): ReactNode => <Badge {...statusOf(session)} />;

  return (
    <List
      label={t(past ? 'past' : 'board')}
      source={source}
      row={(session) => ({
        title: session.userName,
        subtitle: session.note,
        stamp: past
          ? formatMoment(session.startedAt)
          : t('dueAt', { time: formatTime(session.dueAt) }),
        tone: statusOf(session).tone,
        badges: badge(session),
        ...linkTo(session.id),
      })}
      columns={[
        { title: t('person') },
        { title: t('status'), cell: badge },
        { title: t('note'), weight: 1.4, cell: ({ note }) => note },
        { title: t('startedAt'), cell: ({ startedAt }) => stamp(startedAt) },
        { title: t(past ? 'ended' : 'due'), cell: ({ endedAt, dueAt }) => stamp(endedAt ?? dueAt) },
      ]}
      empty={
        <Empty
          icon={ShieldCheck}
          title={t(`${status}EmptyTitle`)}
          message={t(`${status}EmptyMessage`)}
        />
      }
    />
  );
}

function PersonFilter(field: InputBinding<string | null>): ReactNode {
  const t = useStrings();
  const options = usePersonOptions(useDirectory()?.all, 'all');
  return <Select {...field} label={t('person')} mark="optional" options={options} />;
}

interface Props {
  /** A control that acts on what the filters show. */
  accessory: (filters: { status: Status; userId?: string }) => ReactNode;
  pdf: (sessionId: string) => ReactNode;
}

/** The live board, and past sessions. A worker has only their own past ones. */
export function SessionBoard({ accessory, pdf }: Props): ReactNode {
  const t = useStrings();
  const isWorker = useMe().role === 'worker';
  const { selectedId: id } = useSelection(PATH);
  const [status, setStatus] = useState<Status>(isWorker ? 'past' : 'running');
  const [person, setPerson] = useState<string | null>(null);
  const userId = status === 'past' && person ? person : undefined;

  const list = (
    <Screen
      title={t(isWorker ? 'myPast' : 'board')}
      parent="/lone-worker"
      accessory={accessory({ status, userId })}
    >
      {!isWorker && (
        <Tabs
          label={t('show')}
          options={STATUSES.map((value) => ({ value, label: t(value) }))}
          value={status}
          onChange={setStatus}
        />
      )}
      {!isWorker && status === 'past' && <PersonFilter value={person} onChange={setPerson} />}
      <Sessions key={`${status} ${userId}`} status={status} userId={userId} />
    </Screen>
  );
  const detail = id && (
    <Screen key={id} title={t('session')} parent={PATH} accessory={pdf(id)}>
      <SessionSummary id={id} linkToAlert />
      <SessionTimeline id={id} />
    </Screen>
  );
  return <ListDetail list={list} detail={detail} />;
}
