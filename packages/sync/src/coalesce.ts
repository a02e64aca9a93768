/** Runs `work` one at a time. Calls made during a run lead to one more run, and wait for it. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let asked = 0;
  return () => {
    asked++;
    running ??= Promise.resolve().then(async () => {
      try {
        for (let served = -1; served !== asked;) {
          served = asked;
          await work();
        }
      } finally {
        running = undefined;
      }
    });
    return running;
  };
}
