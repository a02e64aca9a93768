import { getDeletionRequest, type DeletionRequest } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core';
import {
  Button,
  Card,
  Facts,
  formatMoment,
  Loaded,
  Notice,
  Row,
  Screen,
  useOverlays,
} from '../../ui';
import { useDirectory } from '../people';
import { ApproveDialog, DeclineDialog } from './decision-dialogs';
import { REQUESTS, RequestState, STATE_LOOKS } from './request-state';
import { useStrings } from './strings';

function Summary({ request }: { request: DeletionRequest }): ReactNode {
  const t = useStrings();
  const directory = useDirectory();
  const { state, email, closedAt, records } = request;
  const facts = [
    { label: t('requestedAt'), value: formatMoment(request.requestedAt) },
    { label: t('requestedBy'), value: directory?.get(request.requestedBy)?.name },
    { label: t('closedAt'), value: closedAt && formatMoment(closedAt) },
    { label: t('closedBy'), value: directory?.get(request.closedBy)?.name },
    { label: t('email'), value: email },
    { label: t('reason'), value: request.reason },
    { label: t('answer'), value: request.answer },
    { label: t('records'), value: records && t(`${records}Done`) },
  ];
  return (
    <>
      <Card tone={STATE_LOOKS[state].tone}>
        <RequestState state={state} />
        <Facts facts={facts} />
        <Row>
          <Button label={t('openPerson')} href={`/people/${request.userId}`} />
        </Row>
      </Card>
      {state === 'open' && email === null && <Notice tone="muted" message={t('noAddress')} />}
    </>
  );
}

export function RequestDetail({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const source = useApiQuery(getDeletionRequest, { params: { id } });
  const { data } = source;

  async function decide(Decision: typeof ApproveDialog, request: DeletionRequest): Promise<void> {
    await ask((close) => <Decision request={request} close={close} />);
  }

  const actions = data?.state === 'open' && (
    <>
      <Button grow label={t('decline')} onPress={() => void decide(DeclineDialog, data)} />
      <Button
        grow
        variant="caution"
        label={t('approve')}
        onPress={() => void decide(ApproveDialog, data)}
      />
    </>
  );
  return (
    <Screen title={data?.name ?? t('request')} parent={REQUESTS} actions={actions}>
      <Loaded source={source}>{(request) => <Summary request={request} />}</Loaded>
    </Screen>
  );
}
