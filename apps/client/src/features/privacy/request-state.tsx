import { listDeletionRequests, type DeletionRequest } from '@safety/contract';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core';
import { Badge, Button, Notice, type RowContent } from '../../ui';
import { useStrings } from './strings';

export const REQUESTS = '/organization/deletion-requests';

export const STATE_LOOKS = {
  open: { icon: Clock, tone: 'warning' },
  withdrawn: { icon: Undo2, tone: 'muted' },
  declined: { icon: Ban, tone: 'muted' },
  approved: { icon: Eraser, tone: 'primary' },
} as const;

export function RequestState({ state }: Pick<DeletionRequest, 'state'>): ReactNode {
  const t = useStrings();
  return <Badge label={t(state)} {...STATE_LOOKS[state]} />;
}

function useAnyWaiting(): boolean {
  const { data } = useApiQuery(listDeletionRequests, { query: { status: 'open' } });
  return Boolean(data?.items.length);
}

/** The row that leads to the requests from Organization. */
export function useRequestsLink(): RowContent {
  const t = useStrings();
  const waiting = useAnyWaiting();
  return {
    title: t('requests'),
    subtitle: t('requestsDetail'),
    icon: Eraser,
    badges: waiting && <RequestState state="open" />,
    href: REQUESTS,
  };
}

export function WaitingRequestsNotice(): ReactNode {
  const t = useStrings();
  const waiting = useAnyWaiting();
  return (
    waiting && (
      <Notice tone="warning" message={t('someWaiting')}>
        <Button label={t('review')} href={REQUESTS} />
      </Notice>
    )
  );
}
