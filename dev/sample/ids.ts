import { getChanges } from '@safety/contract';
import type { Actor } from '../act-as';

/** Returns a function that finds, by its feed and name, what a device of this person would hold. */
export async function idFinder(person: Actor): Promise<(feed: string, name: string) => string> {
  const ids = new Map<string, string>();
  for (let cursor = '', more = true; more;) {
    const page = await person.call(getChanges, { query: { cursor } });
    for (const { feed, id, row } of page.changes)
      ids.set([feed, row?.name ?? row?.title].join(), id);
    ({ cursor, more } = page);
  }
  return (feed, name) => {
    const id = ids.get([feed, name].join());
    if (!id) throw new Error(`The sample's ${feed} have none named ${name}.`);
    return id;
  };
}
