interface Waiting<Item, Result> {
  item: Item;
  settle: (result: Promise<Result>) => void;
}

/**
 * Makes one call of those that come within `waitMs` of the first, or of the first `size`.
 * `sendAll` answers in the order of its items.
 */
export function inBatches<Item, Result>(
  { size, waitMs }: { size: number; waitMs: number },
  sendAll: (items: Item[]) => Promise<(Result | Promise<Result>)[]>,
): (item: Item) => Promise<Result> {
  const waiting: Waiting<Item, Result>[] = [];
  let timer: NodeJS.Timeout | undefined;

  function flush(): void {
    clearTimeout(timer);
    const batch = waiting.splice(0);
    const results = sendAll(batch.map(({ item }) => item));
    batch.forEach(({ settle }, n) => settle(results.then((all) => all[n] as Result)));
  }

  return (item) =>
    new Promise((settle) => {
      if (waiting.push({ item, settle }) === size) flush();
      else if (waiting.length === 1) timer = setTimeout(flush, waitMs);
    });
}
