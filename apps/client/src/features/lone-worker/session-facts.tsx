import type { LoneSession } from '@safety/contract';
import type { ReactNode } from 'react';
import { Facts, formatMoment } from '../../ui';
import { useStrings } from './strings';

export function SessionFacts({ session }: { session: LoneSession }): ReactNode {
  const t = useStrings();
  const { note, intervalMin, startedAt, lastCheckIn, dueAt, endsAt, finishedAt, endedAt } = session;
  const moment = (at: string | null): string => (at ? formatMoment(at) : '');
  const facts = [
    { label: t('note'), value: note },
    { label: t('lastCheckIn'), value: lastCheckIn === startedAt ? t('none') : moment(lastCheckIn) },
    { label: t(endedAt ? 'ended' : 'due'), value: moment(endedAt ?? dueAt) },
    { label: t('finishedAt'), value: moment(finishedAt) },
    { label: t('startedAt'), value: moment(startedAt) },
    { label: t('endsAt'), value: moment(endsAt) },
    { label: t('interval'), value: t('minutes', { count: intervalMin }) },
  ];
  return <Facts facts={facts} />;
}
