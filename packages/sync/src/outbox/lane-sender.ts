import { ApiError, FILE_MISSING, getHealth, NoConnection, type Call } from '@safety/contract';
import type { Instant } from '@safety/domain';
import { coalesce } from '../coalesce';
import type { DeviceFiles } from '../files/device-files';
import { put, remove, type Change } from '../store/collection';
import type { DeviceStore } from '../store/device-store';
import type { Peers } from '../store/disk';
import { Backoff } from './backoff';
import type { Command, Lane } from './command';
import { keepDelivered } from './delivered';
import { isFor, oldestFirst, outbox, type Entry } from './entries';

interface Surroundings {
  store: DeviceStore;
  files: DeviceFiles;
  peers: Peers;
  call: Call;
  now(): Instant;
  onSending(entryId: string | undefined): void;
  onConnection(online: boolean): void;
  /** The server has changed, so there may be something to pull. */
  onDelivered(): void;
  onTokenRefused(): void;
}

/** Either the entry's fate, to be stored, or who has to wait before the next try. */
type Outcome = { delivered: Change[] } | { failed: Change } | { waits: 'entry' | 'lane' };

/** Sends one lane's entries. An entry leaves the outbox only when the server has confirmed it. */
export class LaneSender {
  private readonly laneBackoff: Backoff;
  private readonly entryBackoffs = new Map<string, Backoff>();
  private stopped = false;

  constructor(
    private readonly lane: Lane,
    private readonly commands: readonly Command[],
    private readonly around: Surroundings,
  ) {
    this.laneBackoff = this.newBackoff();
  }

  /** Resolves when every entry that can be tried now has been. Never rejects. */
  readonly drain = coalesce(async () => {
    const wentThrough = await this.around.peers
      .exclusively(`lane ${this.lane.name}`, () => this.pass())
      .catch(() => false);
    if (wentThrough) this.laneBackoff.reset();
    else this.laneBackoff.start();
    if (this.stopped) this.forgetBackoff();
  });

  get isBackingOff(): boolean {
    return this.laneBackoff.isWaiting;
  }

  forgetBackoff(): void {
    for (const backoff of [this.laneBackoff, ...this.entryBackoffs.values()]) backoff.reset();
    this.entryBackoffs.clear();
  }

  stop(): void {
    this.stopped = true;
    this.forgetBackoff();
  }

  private newBackoff(): Backoff {
    return new Backoff(this.lane, () => void this.drain());
  }

  /** Tries each entry once. False if the lane itself has to wait. */
  private async pass(): Promise<boolean> {
    const { store } = this.around;
    await store.refresh(outbox);
    const stuck = new Set<string>();
    // The next request does not wait for the disk. If a write is lost, its entry is sent again.
    const writes: Promise<boolean>[] = [];
    const save = (changes: Change[]): void => {
      writes.push(
        store.write(changes).then(
          () => true,
          () => false,
        ),
      );
    };
    let open = true;

    for (const entry of oldestFirst(await store.read(outbox))) {
      if (this.stopped || !open) break;
      const command = this.commands.find((candidate) => isFor(entry, candidate));
      if (!command || !store.get(outbox, entry.id)) continue;
      const backoff = this.entryBackoffs.get(entry.id) ?? this.newBackoff();
      const heldBack = [entry.record, ...(command.needs?.(entry.input) ?? [])].some((id) =>
        stuck.has(id),
      );
      stuck.add(entry.record);
      if (entry.failure || heldBack || backoff.isWaiting) continue;

      this.around.onSending(entry.id);
      const outcome = await this.attempt(entry, command);
      if ('delivered' in outcome) {
        stuck.delete(entry.record);
        this.entryBackoffs.delete(entry.id);
        save(outcome.delivered);
      } else if ('failed' in outcome) {
        save([outcome.failed]);
      } else if (outcome.waits === 'entry') {
        this.entryBackoffs.set(entry.id, backoff);
        backoff.start();
      } else {
        open = false;
      }
    }

    const allSaved = (await Promise.all(writes)).every(Boolean);
    this.around.onSending(undefined);
    if (writes.length > 0) this.around.onDelivered();
    return open && allSaved;
  }

  private async attempt(entry: Entry, command: Command): Promise<Outcome> {
    try {
      const answer = await this.send(entry, command, false).catch((error: unknown) => {
        if (error instanceof ApiError && error.code === FILE_MISSING)
          return this.send(entry, command, true);
        throw error;
      });
      this.around.onConnection(true);
      return {
        delivered: [
          remove(outbox, entry.id),
          ...(command.settle?.(answer, entry.input) ?? []),
          ...(command.againAfterRestore ? [keepDelivered(command, entry, this.around.now())] : []),
        ],
      };
    } catch (error) {
      return this.judge(entry, error);
    }
  }

  private async send({ input }: Entry, command: Command, missing: boolean): Promise<unknown> {
    for (const key of command.files?.(input) ?? []) await this.around.files.send(key, { missing });
    return this.around.call(command.endpoint, input, { timeoutMs: this.lane.timeoutMs });
  }

  private async judge(entry: Entry, error: unknown): Promise<Outcome> {
    if (error instanceof ApiError) {
      this.around.onConnection(true);
      if (error.status === 401) this.around.onTokenRefused();
      if (error.status === 401 || error.status === 429) return { waits: 'lane' };
      if (!error.isTemporary && !this.lane.neverFails) {
        const failure = { code: error.code, message: error.message, fields: error.fields };
        return { failed: { ...put(outbox, { ...entry, failure }), onlyIf: Boolean } };
      }
    }
    // If the server is well, the trouble is this entry's own, and must not hold up the others.
    try {
      await this.around.call(getHealth, {}, { timeoutMs: this.lane.timeoutMs });
      this.around.onConnection(true);
      return { waits: 'entry' };
    } catch (unwell) {
      this.around.onConnection(!(unwell instanceof NoConnection));
      return { waits: 'lane' };
    }
  }
}
