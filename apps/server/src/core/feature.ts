import type { User } from '@safety/contract';
import type { FeedSource } from './changes/feed-source';
import type { OrgContext, Services } from './context';
import type { DB } from './database/tables';
import type { FileRule } from './files/attachments';
import type { Route } from './http/route';
import type { JobHandler } from './jobs';

export interface PersonChange {
  /** Null for a new person. */
  before: User | null;
  after: User;
}

export interface Erasure {
  userId: string;
  /** Whether training and signed safety records stay under the person's name. */
  records: 'named' | 'anonymous';
}

/** `kept` is for a table that holds nothing of a person beyond their id and the record itself. */
type ErasureRule = 'kept' | ((context: OrgContext, erasure: Erasure) => Promise<unknown>);

/** What a feature gives the server. `create-server.ts` lists the features. */
export interface Feature {
  routes?: readonly Route[];
  jobs?: readonly JobHandler[];
  feeds?: readonly FeedSource[];
  fileRules?: readonly FileRule[];
  /** Starts what the feature runs beside the API, and answers a function that stops it. */
  start?: (services: Services) => Promise<() => Promise<void>>;
  /** Runs in the transaction that adds or changes the person. */
  onPersonChanged?: (context: OrgContext, change: PersonChange) => Promise<void>;
  /** What an approved deletion request does to each of the feature's tables that refers to people. */
  erase?: Partial<Record<keyof DB, ErasureRule>>;
}
