import { useSyncExternalStore } from 'react';

/** Work that goes on outside React, which screens follow with `useSyncExternalStore`. */
export class Observable {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  protected notify(): void {
    for (const listener of this.listeners) listener();
  }
}

export class ObservableState<State extends object> extends Observable {
  constructor(public state: State) {
    super();
  }

  protected update(change: Partial<State>): void {
    this.state = { ...this.state, ...change };
    this.notify();
  }
}

export function useStateOf<State extends object>(source: ObservableState<State>): State {
  return useSyncExternalStore(source.subscribe, () => source.state);
}
