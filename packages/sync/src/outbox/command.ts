import type { Answer, Input, JsonEndpoint } from '@safety/contract';
import { MINUTE, SECOND } from '@safety/domain';
import type { Change } from '../store/collection';
import type { DeviceStore } from '../store/device-store';

/** Entries in one lane leave one at a time, in order. Lanes never wait for each other. */
export interface Lane {
  name: string;
  /** The wait after a first failure. It doubles each time, up to `longestWaitMs`. */
  firstWaitMs: number;
  longestWaitMs: number;
  timeoutMs: number;
  /** Keeps trying even after a refusal, instead of marking the entry as failed. */
  neverFails?: boolean;
}

const recordsLane: Lane = {
  name: 'records',
  firstWaitMs: 2 * SECOND,
  longestWaitMs: 5 * MINUTE,
  timeoutMs: 30 * SECOND,
};

/** A write that can be made offline. Its endpoint must be safe to repeat. */
export interface Command<E extends JsonEndpoint = JsonEndpoint> {
  /** Stored with each entry, as is `version`. Raise that when the input's shape changes. */
  name: string;
  version: number;
  endpoint: E;
  lane: Lane;
  /** The id of the record that it writes. An entry that is stuck holds back later ones for it. */
  record(input: Input<E>): string;
  /** The ids of other records whose earlier entries in this lane must arrive first. */
  needs?(input: Input<E>): string[];
  /** The keys of files that the server must have first. */
  files?(input: Input<E>): string[];
  /** The input is the whole record, so a new entry takes the place of one that has failed. */
  replacesFailed?: boolean;
  /**
   * Whether a confirmed entry is sent again to a database that was restored from a backup. The
   * store still has the rows from before the restore.
   */
  againAfterRestore?(input: Input<E>, store: DeviceStore): boolean | Promise<boolean>;
  /** Only a record's last confirmed entry is kept for that, since it holds all the earlier ones. */
  lastSuffices?: boolean;
  /** What to store from the server's answer, in the transaction that removes the entry. */
  settle?(answer: Answer<E>, input: Input<E>): Change[];
}

export function command<E extends JsonEndpoint>(
  declaration: Omit<Command<E>, 'lane'> & { lane?: Lane },
): Command<E> {
  return { lane: recordsLane, ...declaration };
}
