import { listDeletionRequests, type DeletionRequest } from '@safety/contract';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useApiList } from '../../core';
import {
  Empty,
  formatMoment,
  List,
  ListDetail,
  ListSection,
  Screen,
  useSelection,
  type RowContent,
} from '../../ui';
import { RequestDetail } from './request-detail';
import { REQUESTS, RequestState, STATE_LOOKS } from './request-state';
import { useStrings } from './strings';

export function RequestList(): ReactNode {
  const t = useStrings();
  const { selectedId, linkTo } = useSelection(REQUESTS);
  const waiting = useApiList(listDeletionRequests, { query: { status: 'open' } });
  const earlier = useApiList(listDeletionRequests, { query: { status: 'closed' } });
  const row = ({ id, name, requestedAt, state }: DeletionRequest): RowContent => ({
    title: name,
    stamp: formatMoment(requestedAt),
    tone: STATE_LOOKS[state].tone,
    badges: <RequestState state={state} />,
    ...linkTo(id),
  });

  const list = (
    <Screen kind="form" title={t('requests')} parent="/organization">
      <List
        label={t('open')}
        source={waiting}
        row={row}
        empty={<Empty icon={Eraser} title={t('noneWaiting')} message={t('noneWaitingMessage')} />}
      />
      <ListSection title={t('earlier')} source={earlier} row={row} />
    </Screen>
  );
  return <ListDetail list={list} detail={selectedId && <RequestDetail id={selectedId} />} />;
}
