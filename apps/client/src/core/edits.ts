import type { Collection } from '@safety/sync';
import { useState } from 'react';
import { useSync } from './sync-context';

/** What a form must send so that, left open, it cannot undo someone else's change. */
export function editedFields<Values extends object>(
  opened: Values,
  saved: Values,
): Partial<Values> {
  const edits = Object.entries(saved).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name as keyof Values]),
  );
  return Object.fromEntries(edits) as Partial<Values>;
}

/** For an endpoint that takes a whole record: returns a function that lays the edited fields over the latest. */
export function useOverLatest<Row extends { id: string }>(
  collection: Collection<Row>,
  record: Row | undefined,
): <Body extends object>(saved: Body) => Promise<Body> {
  const sync = useSync();
  const [opened] = useState(record);
  return async (saved) => {
    if (!opened) return saved;
    await sync.pull();
    const latest = sync.store.get(collection, opened.id);
    return { ...saved, ...latest, ...editedFields<object>(opened, saved) };
  };
}
