import type { ReactNode } from 'react';
import { useIsOffline } from '../../core';
import { hrefOf } from '../../core/href';
import { Button, List, Row, Section, Text } from '../../ui';
import { useDirectory } from '../people';
import { useActionRow } from './action-row';
import { ACTIONS } from './addresses';
import { useActions } from './data';
import { useRowStrings } from './strings';

interface Props {
  of: { assetId: string } | { submissionId: string };
  /** With this button, the section is drawn even when it has no actions. */
  button?: ReactNode;
}

/** An asset's or a submission's actions, as far as this person may read them. */
export function RelatedActions({ of, button }: Props): ReactNode {
  const t = useRowStrings();
  const source = useActions(of);
  const offline = useIsOffline();
  const people = useDirectory();
  const rowOf = useActionRow();
  if (!button && !source.error && !source.data?.length) return null;
  // An asset gathers closed ones for years. They come last, so no further page has any other.
  const hasPast = 'assetId' in of && source.data?.some(({ state }) => state === 'closed');
  const shown = hasPast
    ? {
        ...source,
        data: source.data?.filter(({ state }) => state !== 'closed'),
        fetchMore: undefined,
      }
    : source;
  const past = hasPast && (
    <Button grow label={t('seeClosed')} href={hrefOf(ACTIONS, { ...of, state: 'closed' })} />
  );
  return (
    <Section title={t('related')}>
      <List
        label={t('related')}
        source={shown}
        row={(action) => ({ ...rowOf(action), subtitle: people?.get(action.ownerId)?.name })}
        empty={null}
      />
      {offline && (
        <Text variant="small" color="muted">
          {t('onlyOwn')}
        </Text>
      )}
      {past || button ? (
        <Row gap="sm" wrap>
          {past}
          {button}
        </Row>
      ) : null}
    </Section>
  );
}
