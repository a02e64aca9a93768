import type { FormTemplate } from '@safety/contract';
import type { Say } from '@safety/language';
import {
  NotSaved,
  put,
  remove,
  serialQueue,
  type Change,
  type Peers,
  type Sync,
} from '@safety/sync';
import { v4 as uuid } from 'uuid';
import { Observable } from '../../../core/observable';
import type { QueuedForm } from '../offline';
import { queueForm } from './queue-form';
import { drafts, keptVersions, versionId, type Draft } from './stored-drafts';

/** A change to a draft. Making it twice must be the same as making it once. */
type Edit = (draft: Draft) => Draft;

/** `gone` is submitted or deleted somewhere else; `closed` is either of them done here. */
type Standing = 'new' | 'stored' | 'gone' | 'closed';

/**
 * Keeps one open draft on the disk. What it shows is the stored draft with the unsaved edits laid
 * over it, so two tabs that have it open keep each other's answers.
 */
export class DraftKeeper extends Observable {
  draft: Draft;
  standing: Standing = 'new';
  /** The last attempt to write failed. */
  failed = false;

  private edits: Edit[] = [];
  private readonly queue = serialQueue();

  constructor(
    readonly sync: Sync,
    private readonly tabs: Pick<Peers, 'exclusively'>,
    readonly template: FormTemplate,
    private base: Draft,
  ) {
    super();
    this.draft = base;
    this.follow();
  }

  get hasUnsavedEdits(): boolean {
    return this.edits.length > 0;
  }

  /** Shows what other tabs and screens do to the draft, until the returned function is called. */
  watch(): () => void {
    this.follow();
    return this.sync.store.subscribe(drafts, () => this.follow());
  }

  /** Shows the edit at once, and saves it as soon as the disk is free. */
  edit(edit: Edit): void {
    if (this.standing === 'closed') return;
    this.edits.push(edit);
    this.draft = edit(this.draft);
    this.notify();
    this.queue(async () => this.hasUnsavedEdits && this.withLatest(() => this.write())).catch(
      () => undefined,
    );
  }

  /** False if the draft is gone. */
  async save(): Promise<boolean> {
    return (await this.inTurn(() => this.write())) ?? false;
  }

  /** Queues what `prepare` makes of the latest draft, if anything, and removes the draft with it. */
  async submit(prepare: () => QueuedForm | undefined, say: Say): Promise<boolean> {
    const { id, refusedId } = this.draft;
    await this.inTurn(async () => {
      const form = prepare();
      const along = [remove(drafts, id), ...this.version()];
      if (!form) return;
      await this.close(() => queueForm(this.sync, this.template, form, say, along, refusedId));
    });
    return this.standing === 'closed';
  }

  async discard(): Promise<void> {
    await this.inTurn(() =>
      this.close(() => this.sync.store.write([remove(drafts, this.draft.id)])),
    );
  }

  /** Saves what is on screen under a new id, which it answers. The old id may have been submitted. */
  async saveAsNew(): Promise<string> {
    const copy = { ...this.draft, id: uuid(), updatedAt: this.sync.now() };
    await this.close(() => this.sync.store.write([put(drafts, copy), ...this.version()]));
    return copy.id;
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T | undefined> {
    return this.queue(() => this.withLatest(work));
  }

  /** Another tab's news may still be on its way, so the disk is read while no other tab can write. */
  private async withLatest<T>(work: () => Promise<T>): Promise<T | undefined> {
    const { store } = this.sync;
    try {
      return await this.tabs.exclusively(this.draft.id, async () => {
        await Promise.all([store.load(drafts), store.load(keptVersions)]);
        await store.refresh(drafts, [this.draft.id]);
        this.follow();
        return this.standing === 'gone' || this.standing === 'closed' ? undefined : work();
      });
    } catch (error) {
      this.failed = true;
      throw error instanceof NotSaved ? error : new NotSaved(error);
    } finally {
      this.notify();
    }
  }

  private async write(): Promise<true> {
    const written = this.edits.length;
    const draft = { ...this.draft, updatedAt: this.sync.now() };
    await this.sync.store.write([put(drafts, draft), ...this.version()]);
    this.edits.splice(0, written);
    this.failed = false;
    this.follow();
    return true;
  }

  private async close(write: () => Promise<void>): Promise<void> {
    const { standing } = this;
    // Set first, so that the draft's removal is not taken for another tab's doing.
    this.standing = 'closed';
    try {
      await write();
      this.edits = [];
      this.failed = false;
    } catch (error) {
      this.standing = standing;
      throw error;
    } finally {
      this.notify();
    }
  }

  private version(): Change[] {
    const version = { id: versionId(this.draft), template: this.template };
    return this.sync.store.get(keptVersions, version.id) ? [] : [put(keptVersions, version)];
  }

  private follow(): void {
    if (this.standing === 'closed') return;
    const stored = this.sync.store.get(drafts, this.draft.id);
    if (stored && stored !== this.base) {
      this.base = stored;
      this.draft = this.edits.reduce((draft, edit) => edit(draft), stored);
    }
    if (stored) this.standing = 'stored';
    else if (this.standing === 'stored') this.standing = 'gone';
    this.notify();
  }
}
