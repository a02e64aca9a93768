import type { User } from '@safety/contract';
import type { FeedSource } from './changes/feed-source';
import type { OrgContext, Services } from './context';
import type { DB } from './database/tables';
import type { FileRule } from './files/attachments';
import type { Route } from './http/route';
import type { JobHandler } from './jobs';
import type { Translate } from './language';

export interface PersonChange {
  /** Null for a new person. */
  before: User | null;
  after: User;
  /** A new address gets no invitation. */
  uninvited?: boolean;
}

export interface Erasure {
  userId: string;
  /** Whether training and signed safety records stay under the person's name. */
  records: 'named' | 'anonymous';
  /** What anonymous records show in place of the name. */
  anonymousName: string;
}

/** `kept` is for a table that holds nothing of a person beyond their id and the record itself. */
type ErasureRule = 'kept' | ((context: OrgContext, erasure: Erasure) => Promise<unknown>);

type SetArchived = (
  context: OrgContext,
  ids: readonly string[],
  archived: boolean,
) => Promise<void>;

/** A kind of alert, declared by the feature that raises it. Its hooks run in the response's transaction. */
export interface AlertKind {
  name: string;
  /** An urgent alert sounds, goes by SMS too, escalates, and is repeated until it is closed. */
  urgent: boolean;
  /** The paragraphs about the record that go in a mail. */
  describe(context: OrgContext, recordId: string, t: Translate): Promise<string[]>;
  onAcknowledged?(context: OrgContext, recordId: string): Promise<void>;
  onClosed?(context: OrgContext, recordId: string, choice: { resume: boolean }): Promise<void>;
}

/** What a feature gives the server. `create-server.ts` lists the features. */
export interface Feature {
  routes?: readonly Route[];
  jobs?: readonly JobHandler[];
  feeds?: readonly FeedSource[];
  fileRules?: readonly FileRule[];
  alertKinds?: readonly AlertKind[];
  /** Starts what the feature runs beside the API, and answers a function that stops it. */
  start?: (services: Services) => Promise<() => Promise<void>>;
  /** Runs in the transaction that adds or changes the person. */
  onPersonChanged?: (context: OrgContext, change: PersonChange) => Promise<void>;
  /** Runs in the transaction that creates, changes or deletes the team. */
  onTeamChanged?: (context: OrgContext, teamId: string, userIds: string[]) => Promise<void>;
  /** Runs in the transaction that retires the form or brings it back. */
  onRetirementChanged?: (context: OrgContext, templateId: string) => Promise<void>;
  /** Runs in the transaction that brings back retired courses or archived documents. */
  onRestored?: (context: OrgContext, recordIds: readonly string[]) => Promise<void>;
  /** Archives or restores what the feature keeps in folders, in the transaction that does so to a folder. */
  setArchived?: Partial<Record<'document' | 'template', SetArchived>>;
  /** What an approved deletion request does to each of the feature's tables that refers to people. */
  erase?: Partial<Record<keyof DB, ErasureRule>>;
}
