import type { ReactNode } from 'react';
import { useIsOffline } from '../../core';
import { List, Section, Text } from '../../ui';
import { useDirectory } from '../people';
import { useActionRow } from './action-row';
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
  return (
    <Section title={t('related')}>
      <List
        label={t('related')}
        source={source}
        row={(action) => ({ ...rowOf(action), subtitle: people?.get(action.ownerId)?.name })}
        empty={null}
      />
      {offline && (
        <Text variant="small" color="muted">
          {t('onlyOwn')}
        </Text>
      )}
      {button}
    </Section>
  );
}
