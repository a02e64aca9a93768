/** The files that have been chosen for a form and are not in it yet. A photo can take seconds. */
export class IncomingFiles {
  private readonly outcomes = new Set<Promise<boolean>>();

  readonly onAdding = (adding: Promise<void>): void => {
    const outcome = adding.then(
      () => true,
      () => false,
    );
    this.outcomes.add(outcome);
    void outcome.then(() => this.outcomes.delete(outcome));
  };

  /** False if one is refused meanwhile, since the person believed it to be attached. */
  async allArrive(): Promise<boolean> {
    return (await Promise.all([...this.outcomes])).every(Boolean);
  }
}
