import {
  ApiError,
  createClient,
  NoConnection,
  type Call,
  type Connection,
  type Input,
  type JsonEndpoint,
} from '@safety/contract';
import { toInstant, type Instant } from '@safety/domain';
import { v4 as uuid } from 'uuid';
import { coalesce } from './coalesce';
import { deviceFiles, DeviceFiles, type FileStorage } from './files/device-files';
import type { Command, Lane } from './outbox/command';
import { forgetOldDeliveries, queueAgain } from './outbox/delivered';
import { entriesOf, outbox } from './outbox/entries';
import { LaneSender } from './outbox/lane-sender';
import { createPull, pullState } from './pull';
import { put, remove, type Change } from './store/collection';
import { DeviceStore } from './store/device-store';
import type { Disk, Peers } from './store/disk';

/** What a feature does offline. */
export interface OfflineFeature {
  commands?: readonly Command[];
  /** The keys of the server's files that the device should hold, so that they open offline. */
  keptFiles?(store: DeviceStore, userId: string): Promise<string[]>;
  /** After each pull, fetches what goes stale with time alone, which no feed would send. */
  renew?(store: DeviceStore, call: Call, now: Instant): Promise<void>;
  /** Clears what the feature keeps for the account outside its store and files. */
  onSignOut?(userId: string): Promise<void>;
}

export interface SyncOptions {
  userId: string;
  disk: Disk;
  fileStorage: FileStorage;
  peers: Peers;
  connection: Connection;
  features: readonly OfflineFeature[];
  onTokenRefused(): void;
}

export interface SyncStatus {
  /** By whether our server answered the last time it was asked, not by what the system reports. */
  connection: 'unknown' | 'online' | 'offline';
  /** The id of the entry that each lane is sending now. */
  sending: Readonly<Record<string, string | undefined>>;
  /** The last pull did not finish, so the device's copy may be behind. */
  pullFailed: boolean;
}

interface EnqueueOptions<A extends JsonEndpoint> {
  id?: string;
  along?: readonly Change[];
  /** It may be another feature's, and so is named by its endpoint. */
  ahead?: { endpoint: A; input: Input<A> };
}

/** One account's store, files, outbox and pull, working together. */
export class Sync {
  readonly files: DeviceFiles;
  status: SyncStatus = { connection: 'unknown', sending: {}, pullFailed: false };

  private readonly listeners = new Set<() => void>();
  private readonly senders = new Map<Lane, LaneSender>();
  private readonly commands: readonly Command[];
  private readonly plainCall: Call;
  private readonly pullChanges: () => Promise<void>;
  private lastSequence = 0;
  private closed = false;

  private constructor(
    readonly store: DeviceStore,
    private readonly options: SyncOptions,
  ) {
    const { fileStorage, peers, connection, features } = options;
    this.plainCall = createClient(connection);
    this.files = new DeviceFiles(store, fileStorage, connection, this.call);
    this.pullChanges = createPull(store, this.call, () => this.sendAgain());
    this.commands = features.flatMap((feature) => feature.commands ?? []);
    for (const lane of new Set(this.commands.map((command) => command.lane))) {
      const sender = new LaneSender(
        lane,
        this.commands.filter((command) => command.lane === lane),
        {
          store,
          peers,
          files: this.files,
          call: this.plainCall,
          now: () => this.now(),
          onSending: (id) => this.update({ sending: { ...this.status.sending, [lane.name]: id } }),
          onConnection: (online) => this.update({ connection: online ? 'online' : 'offline' }),
          onDelivered: () => void this.pull(),
          onTokenRefused: () => options.onTokenRefused(),
        },
      );
      this.senders.set(lane, sender);
    }
  }

  /** Nothing is sent or pulled until `syncNow` or `enqueue` is called. */
  static async open(options: SyncOptions): Promise<Sync> {
    const store = await DeviceStore.open(options.disk, options.peers);
    await Promise.all([store.read(outbox), store.read(deviceFiles), store.read(pullState)]);
    return new Sync(store, options);
  }

  get userId(): string {
    return this.options.userId;
  }

  /**
   * The time by the server's clock, as far as the device knows it. It is never before the last
   * pull, so a clock that is set back cannot make an expired certificate valid.
   */
  now(): Instant {
    const pulled = this.store.get(pullState, 'pull');
    if (!pulled) return toInstant(Date.now());
    return toInstant(Math.max(Date.now() + pulled.clockOffsetMs, Date.parse(pulled.pulledAt)));
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Calls the API directly, and learns from the outcome whether the device is online and signed in. */
  readonly call: Call = async (endpoint, input, options) => {
    try {
      const answer = await this.plainCall(endpoint, input, options);
      if (this.status.connection === 'offline') void this.drain();
      this.update({ connection: 'online' });
      return answer;
    } catch (error) {
      if (error instanceof NoConnection) this.update({ connection: 'offline' });
      if (error instanceof ApiError && error.status === 401) this.options.onTokenRefused();
      throw error;
    }
  };

  /**
   * Queues a write, in one disk transaction with the changes made `along` with it and with a write
   * that goes `ahead` of it. A second call with the `id` of an entry that is still waiting adds nothing.
   */
  async enqueue<E extends JsonEndpoint, A extends JsonEndpoint>(
    command: Command<E>,
    input: Input<E>,
    { id = uuid(), along = [], ahead }: EnqueueOptions<A> = {},
  ): Promise<void> {
    const first = ahead && this.commandFor(ahead.endpoint);
    await this.store.write([
      ...(first ? this.entryFor(first, ahead.input, `ahead of ${id}`) : []),
      ...this.entryFor(command, input, id),
      ...along,
    ]);
    if (first) void this.senders.get(first.lane)?.drain();
    void this.senders.get(command.lane)?.drain();
  }

  /** Queues a failed entry again. */
  async retry(entryId: string): Promise<void> {
    const entry = this.store.get(outbox, entryId);
    if (entry)
      await this.store.write([{ ...put(outbox, { ...entry, failure: null }), onlyIf: Boolean }]);
    void this.drain();
  }

  /** Gives up a failed entry, in one transaction with whatever keeps its content. */
  async discard(entryId: string, along: readonly Change[] = []): Promise<void> {
    await this.store.write([remove(outbox, entryId), ...along]);
    void this.drain();
  }

  /** Forgets any backoff, sends what is queued and pulls. Never rejects: `status` tells how it went. */
  async syncNow(): Promise<void> {
    await Promise.all([this.drain(), this.pull()]);
  }

  /** Pulls, and sends what nothing is waiting to send, such as the entries of a tab that was closed. */
  async poll(): Promise<void> {
    const idle = [...this.senders.values()].filter((sender) => !sender.isBackingOff);
    await Promise.all([this.pull(), ...idle.map((sender) => sender.drain())]);
  }

  readonly pull = coalesce(async () => {
    try {
      await this.options.peers.exclusively('pull', this.pullChanges);
      this.update({ pullFailed: false });
      void this.fetchKeptFiles();
      await Promise.allSettled([
        forgetOldDeliveries(this.store, this.now()),
        ...this.options.features.map(async (feature) =>
          feature.renew?.(this.store, this.plainCall, this.now()),
        ),
      ]);
    } catch {
      this.update({ pullFailed: true });
    }
  });

  /** Downloads the files that features want on the device. What fails is tried after the next pull. */
  readonly fetchKeptFiles = coalesce(async () => {
    const { features, userId } = this.options;
    try {
      const lists = features.map(
        async (feature) => (await feature.keptFiles?.(this.store, userId)) ?? [],
      );
      const wanted = (await Promise.all(lists)).flat();
      await this.files.tidy(wanted);
      for (const key of wanted) {
        if (this.closed || this.status.connection === 'offline') return;
        if (!this.store.get(deviceFiles, key)) await this.files.fetch(key).catch(() => undefined);
      }
    } catch {
      // Screens show a file as available only once it is on the device.
    }
  });

  /** Stops all work. A sign-out keeps only drafts, unsent work and their files. */
  async close(keep: 'everything' | 'own work'): Promise<void> {
    this.closed = true;
    for (const sender of this.senders.values()) sender.stop();
    try {
      if (keep === 'own work') {
        const { features, userId } = this.options;
        await Promise.allSettled(features.map(async (feature) => feature.onSignOut?.(userId)));
        await this.files.tidy([], 0);
      }
    } finally {
      await this.store.close(keep);
    }
  }

  private async sendAgain(): Promise<void> {
    await queueAgain(this.store, this.commands);
    void this.drain();
  }

  private commandFor(endpoint: JsonEndpoint): Command {
    const command = this.commands.find((candidate) => candidate.endpoint === endpoint);
    if (!command) throw new Error(`No command for ${endpoint.path} was handed in.`);
    return command;
  }

  private entryFor<E extends JsonEndpoint>(
    command: Command<E>,
    input: Input<E>,
    id: string,
  ): Change[] {
    if (!this.commands.includes(command)) {
      throw new Error(`The command ${command.name} was not handed in, so it would never be sent.`);
    }
    const entries = this.store.rows(outbox) ?? [];
    const record = command.record(input);
    const earlier = entriesOf(
      command,
      entries.filter((entry) => entry.record === record),
    );
    const replaced =
      command.replacesFailed && earlier.some(({ failure }) => failure) ? earlier : [];
    this.lastSequence =
      1 + entries.reduce((last, entry) => Math.max(last, entry.sequence), this.lastSequence);
    const entry = put(outbox, {
      id,
      sequence: this.lastSequence,
      command: command.name,
      version: command.version,
      record,
      input,
      queuedAt: this.now(),
      failure: null,
    });
    return [
      ...replaced.map((old) => remove(outbox, old.id)),
      { ...entry, onlyIf: (stored) => !stored },
    ];
  }

  private async drain(): Promise<void> {
    const senders = [...this.senders.values()];
    for (const sender of senders) sender.forgetBackoff();
    await Promise.all(senders.map((sender) => sender.drain()));
  }

  private update(change: Partial<SyncStatus>): void {
    const keys = Object.keys(change) as (keyof SyncStatus)[];
    if (keys.every((key) => change[key] === this.status[key])) return;
    this.status = { ...this.status, ...change };
    for (const listener of this.listeners) listener();
  }
}
