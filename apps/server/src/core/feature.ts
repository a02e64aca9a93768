import type { User } from '@safety/contract';
import type { FeedSource } from './changes/feed-source';
import type { OrgContext } from './context';
import type { FileRule } from './files/attachments';
import type { Route } from './http/route';
import type { JobHandler } from './jobs';

export interface PersonChange {
  /** Null for a new person. */
  before: User | null;
  after: User;
}

/** What a feature gives the server. `create-server.ts` lists the features. */
export interface Feature {
  routes?: readonly Route[];
  jobs?: readonly JobHandler[];
  feeds?: readonly FeedSource[];
  fileRules?: readonly FileRule[];
  /** Runs in the transaction that adds or changes the person. */
  onPersonChanged?: (context: OrgContext, change: PersonChange) => Promise<void>;
}
