import { assetTitle, type Instant } from '@safety/domain';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import { FileCard, useMe } from '../../../core';
import {
  Button,
  Card,
  Failed,
  formatMoment,
  Loading,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  type Source,
} from '../../../ui';
import { useRegister } from '../../assets';
import { useDirectory } from '../../people';
import { assetOf } from '../action-row';
import { ACTIONS, completionHref, photoHref } from '../addresses';
import { useAction, type ShownAction } from '../data';
import { RefusedCompletion } from '../refused-completion';
import { ActionFacts, Origins } from './action-facts';
import { useStrings } from './strings';
import { AssignButton, VerdictButton } from './supervisor-buttons';
import { Timeline } from './timeline';

interface StatementProps {
  title: string;
  userId: string | null;
  at: Instant | null;
  note: string | null;
  photoKey?: string | null;
}

function Statement({ title, userId, at, note, photoKey }: StatementProps): ReactNode {
  const t = useStrings();
  const name = useDirectory()?.get(userId)?.name ?? '';
  if (!at) return null;
  return (
    <Section title={title}>
      <Card>
        {note ? <Text selectable>{note}</Text> : null}
        <Text variant="small" color="muted">
          {t('by', { name, time: formatMoment(at) })}
        </Text>
      </Card>
      {photoKey ? <FileCard fileKey={photoKey} href={photoHref(photoKey)} /> : null}
    </Section>
  );
}

function StillStopped({ assetId }: { assetId: string }): ReactNode {
  const t = useStrings();
  const register = useRegister();
  const asset = register?.get(assetId);
  if (!asset || !register?.stopsOf(assetId).length) return null;
  const title = t('stillStopped', { name: assetTitle(asset) });
  return <Notice tone="warning" icon={OctagonX} title={title} message={t('stillStoppedMessage')} />;
}

function Detail({ action }: { action: ShownAction }): ReactNode {
  const t = useStrings();
  const me = useMe();
  const { id, state, entry, assetId, sentBackReason } = action;
  const supervises = me.role !== 'worker';
  const isOpen = state === 'open' && !entry;
  const awaitsClosing = state === 'completed' && !entry;
  const buttons = isOpen
    ? (supervises || action.ownerId === me.id) && (
        <Button grow variant="primary" label={t('complete')} href={completionHref(id)} />
      )
    : awaitsClosing &&
      supervises && (
        <>
          <VerdictButton action={action} verdict="sendBack" />
          <VerdictButton action={action} verdict="close" />
        </>
      );
  return (
    <Screen title={action.title} subtitle={assetOf(action)} parent={ACTIONS} actions={buttons}>
      <RefusedCompletion entry={entry} />
      {entry && !entry.failure && <Notice tone="primary" message={t('unsent')} />}
      {awaitsClosing && !supervises && <Notice tone="primary" message={t('awaitsClosing')} />}
      {state === 'open' && sentBackReason !== null && (
        <Notice tone="warning" title={t('sentBack')} message={sentBackReason} />
      )}
      {state !== 'open' && assetId !== null && <StillStopped assetId={assetId} />}
      <ActionFacts action={action} />
      {isOpen && supervises && (
        <Row gap="sm" wrap>
          <AssignButton action={action} />
          <VerdictButton action={action} verdict="closeUndone" />
        </Row>
      )}
      <Statement
        title={t('found')}
        userId={action.openedBy}
        at={action.openedAt}
        note={action.note}
        photoKey={action.photoKey}
      />
      <Origins action={action} />
      <Statement
        title={t('done')}
        userId={action.completedBy}
        at={action.completedAt}
        note={action.completionNote}
        photoKey={action.completionPhotoKey}
      />
      <Statement
        title={t('closing')}
        userId={action.closedBy}
        at={action.closedAt}
        note={action.closingNote}
      />
      <Timeline id={id} />
    </Screen>
  );
}

export function AwaitedAction({ error, refetch }: Source<unknown>): ReactNode {
  const t = useStrings();
  return (
    <Screen kind="form" title={t('action')} parent={ACTIONS}>
      {error ? <Failed error={error} refetch={refetch} /> : <Loading />}
    </Screen>
  );
}

export function ActionDetail({ id }: { id: string }): ReactNode {
  const source = useAction(id);
  return source.data ? <Detail action={source.data} /> : <AwaitedAction {...source} />;
}
