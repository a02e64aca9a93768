import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Services } from '../context';

/**
 * Lets requests that arrive together share one statement, and gives each its whole result. The
 * statement starts after the last of them, and a request that comes alone does not wait.
 */
export function gathered<Item, Result>(
  run: (services: Services, items: Item[]) => Promise<Result>,
): (services: Services, item: Item) => Promise<Result> {
  const gathering = new WeakMap<Pool, { items: Item[]; result: Promise<Result> }>();
  return (services, item) => {
    let batch = gathering.get(services.pool);
    if (!batch) {
      const items: Item[] = [];
      const result = endOfTurn().then(() => {
        gathering.delete(services.pool);
        return run(services, items);
      });
      batch = { items, result };
      gathering.set(services.pool, batch);
    }
    batch.items.push(item);
    return batch.result;
  };
}
