import { assetTitle } from '@safety/domain';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { Button, Failed, Loading, Notice, Row, Screen, type Source } from '../../../ui';
import { ReturnButton, useRegister } from '../../assets';
import { ActionBadges, assetOf, useActionTitle } from '../action-row';
import { ACTIONS, completionHref } from '../addresses';
import { useAction, type ShownAction } from '../data';
import { LateCompletions } from '../late-completions';
import { RefusedCompletion } from '../refused-completion';
import { ActionFacts, Origins } from './action-facts';
import { Statements } from './statements';
import { useStrings } from './strings';
import { AssignButton, VerdictButton } from './supervisor-buttons';
import { Timeline } from './timeline';

function StillStopped({ assetId }: { assetId: string }): ReactNode {
  const t = useStrings();
  const supervises = useMe().role !== 'worker';
  const register = useRegister();
  const asset = register?.get(assetId);
  const stops = register?.stopsOf(assetId);
  if (!asset || !stops?.length) return null;
  const title = t('stillStopped', { name: assetTitle(asset) });
  return (
    <Notice tone="warning" icon={OctagonX} title={title} message={t('stillStoppedMessage')}>
      {supervises && <ReturnButton id={assetId} stops={stops} />}
    </Notice>
  );
}

function Detail({ action }: { action: ShownAction }): ReactNode {
  const t = useStrings();
  const me = useMe();
  const title = useActionTitle()(action);
  const { id, state, entry, assetId, sentBackReason } = action;
  const supervises = me.role !== 'worker';
  const isOpen = state === 'open' && !entry;
  const awaitsClosing = state === 'completed' && !entry;
  const buttons = isOpen
    ? (supervises || action.ownerId === me.id) && (
        <>
          {supervises && <AssignButton action={action} />}
          <Button grow variant="primary" label={t('complete')} href={completionHref(id)} />
        </>
      )
    : awaitsClosing &&
      supervises && (
        <>
          <VerdictButton action={action} verdict="sendBack" />
          <VerdictButton action={action} verdict="close" />
        </>
      );
  return (
    <Screen title={title} subtitle={assetOf(action)} parent={ACTIONS} actions={buttons}>
      <Row gap="sm" wrap>
        <ActionBadges action={action} />
      </Row>
      <RefusedCompletion entry={entry} />
      <LateCompletions actionId={id} />
      {entry && !entry.failure && <Notice tone="primary" message={t('unsent')} />}
      {awaitsClosing && !supervises && <Notice tone="primary" message={t('awaitsClosing')} />}
      {state === 'open' && sentBackReason !== null && (
        <Notice tone="warning" title={t('sentBack')} message={sentBackReason} />
      )}
      {state !== 'open' && assetId !== null && <StillStopped assetId={assetId} />}
      <Statements action={action} />
      <ActionFacts action={action} />
      <Origins action={action} />
      {isOpen && supervises && (
        <Row>
          <VerdictButton action={action} verdict="closeUndone" />
        </Row>
      )}
      <Timeline id={id} />
    </Screen>
  );
}

export function AwaitedAction({ id, error, refetch }: Source<unknown> & { id: string }): ReactNode {
  const t = useStrings();
  return (
    <Screen kind="form" title={t('action')} parent={ACTIONS}>
      <LateCompletions actionId={id} />
      {error ? <Failed error={error} refetch={refetch} /> : <Loading />}
    </Screen>
  );
}

export function ActionDetail({ id }: { id: string }): ReactNode {
  const source = useAction(id);
  return source.data ? <Detail action={source.data} /> : <AwaitedAction id={id} {...source} />;
}
