import { listActionEvents, type ActionEvent } from '@safety/contract';
import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useApiList, useIsOffline } from '../../../core';
import {
  formatDate,
  formatMoment,
  IconButton,
  List,
  Section,
  Text,
  type RowContent,
} from '../../../ui';
import { useDirectory } from '../../people';
import { photoHref } from '../addresses';
import { useFollowed } from '../data';
import { useStrings } from './strings';

const WORDS = {
  opened: 'onOpened',
  assigned: 'onAssigned',
  rescheduled: 'onRescheduled',
  completed: 'onCompleted',
  overtaken: 'onOvertaken',
  reopened: 'onReopened',
  closed: 'onClosed',
  chased: 'onChased',
  escalated: 'onEscalated',
  transferred: 'onTransferred',
} as const;

export function Timeline({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const people = useDirectory();
  const offline = useIsOffline();
  const source = useApiList(listActionEvents, { params: { id }, query: {} });
  useFollowed(listActionEvents);
  const nameOf = (userId?: string | null): string => people?.get(userId)?.name ?? '';

  function row({ kind, at, doneAt = at, dueOn, photoKey, ...event }: ActionEvent): RowContent {
    const [done, received] = [formatMoment(doneAt), formatMoment(at)];
    return {
      title: t(WORDS[kind], {
        name: nameOf(event.userId),
        owner: nameOf(event.ownerId),
        supervisor: nameOf(event.supervisorId),
        date: dueOn ? formatDate(dueOn) : '',
      }),
      subtitle: event.note,
      stamp: done === received ? received : t('doneAt', { done, received }),
      accessory: photoKey && (
        <IconButton label={t('viewPhoto')} icon={Image} href={photoHref(photoKey)} />
      ),
    };
  }
  return (
    <Section title={t('timeline')}>
      {offline ? (
        <Text color="muted">{t('timelineOffline')}</Text>
      ) : (
        <List label={t('timeline')} source={source} row={row} empty={null} />
      )}
    </Section>
  );
}
