import type { ReactNode } from 'react';
import { useMe } from '../../core';
import { Button, List, Section } from '../../ui';
import { useActionRow } from './action-row';
import { ACTIONS } from './addresses';
import { useHeldActions, type ShownAction } from './data';
import { LateCompletions } from './late-completions';
import { RefusedCompletion } from './refused-completion';
import { useRowStrings } from './strings';

const SHOWN_ON_HOME = 5;

interface Props {
  title: string;
  actions: ShownAction[];
  /** The query that shows them all in the list. */
  filter: string;
}

function MostUrgent({ title, actions, filter }: Props): ReactNode {
  const t = useRowStrings();
  const row = useActionRow();
  const count = actions.length;
  if (count === 0) return null;
  const data = actions.slice(0, SHOWN_ON_HOME);
  return (
    <Section title={title}>
      <List label={title} source={{ data }} row={row} empty={null} />
      {count > data.length && <Button label={t('seeAll', { count })} href={ACTIONS + filter} />}
    </Section>
  );
}

/** For Home: what this person has to do or has yet to send, and what waits for them to close it. */
export function MyActions(): ReactNode {
  const t = useRowStrings();
  const { id } = useMe();
  const { held = [] } = useHeldActions();
  const toDo = held.filter(({ state, entry }) => entry ?? state === 'open');
  const toClose = held.filter(
    ({ state, entry, supervisorId }) => state === 'completed' && !entry && supervisorId === id,
  );
  return (
    <>
      {toDo.map(({ entry }) => entry && <RefusedCompletion key={entry.id} entry={entry} />)}
      <LateCompletions />
      <MostUrgent title={t('mine')} actions={toDo} filter={`?state=open&ownerId=${id}`} />
      <MostUrgent title={t('toClose')} actions={toClose} filter="?state=completed" />
    </>
  );
}
