/** State that lives outside React, in the shape that `useSyncExternalStore` reads. */
export class Watched<State extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(public state: State) {}

  readonly read = (): State => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  protected set(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
