import type { MenuAction } from '../../../ui/overlays/menu';

/** How an admin changes one thing in a folder. Each call sends only what it changes. */
export interface Filing {
  rename: (name: string) => Promise<unknown>;
  /** Only a folder is ever given the top level, which is null. */
  file: (change: { folderId?: string | null; archived?: boolean }) => Promise<unknown>;
  /** What archiving it will do. */
  archiveMessage: string;
  renameHint?: string;
  /** What else can be done with a thing of its kind. */
  actions?: readonly MenuAction[];
}
