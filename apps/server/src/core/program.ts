/** A problem that the operator can fix. Its message is one sentence that says how. */
export class StartupError extends Error {}

/** Runs a program's main function, printing a StartupError without a stack trace. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Finishes the work under way before leaving. A terminal may deliver the signal more than once. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= runProgram(stop).then(() => process.exit(0));
    });
  }
}
