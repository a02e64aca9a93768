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

/** An edited list keeps what someone else has added to it meanwhile. */
function withOthersItems(edited: unknown, opened: unknown, latest: unknown): unknown {
  if (!Array.isArray(edited) || !Array.isArray(opened) || !Array.isArray(latest)) return edited;
  return [...new Set<unknown>(edited.concat(latest.filter((item) => !opened.includes(item))))];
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
    const edits = Object.entries(editedFields<object>(opened, saved)).map(
      ([name, value]) =>
        [
          name,
          withOthersItems(value, opened[name as keyof Row], latest?.[name as keyof Row]),
        ] as const,
    );
    return { ...saved, ...latest, ...Object.fromEntries(edits) };
  };
}
