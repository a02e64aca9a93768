import type { Lane } from './command';

/** A wait that doubles with each failure. It runs on a timer, which a changed clock cannot upset. */
export class Backoff {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly lane: Lane,
    private readonly onDue: () => void,
  ) {}

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  start(): void {
    const { firstWaitMs, longestWaitMs } = this.lane;
    const waitMs = Math.min(firstWaitMs * 2 ** this.failures++, longestWaitMs);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.onDue();
    }, waitMs);
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.failures = 0;
  }
}
