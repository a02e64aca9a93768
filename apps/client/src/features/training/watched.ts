import { useSyncExternalStore } from 'react';

/** State of work that goes on outside React. */
export class Watched<State extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(public state: State) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  protected update(change: Partial<State>): void {
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener();
  }
}

export function useWatched<State extends object>(watched: Watched<State>): State {
  return useSyncExternalStore(watched.subscribe, () => watched.state);
}
