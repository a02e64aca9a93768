import {
  ApiError,
  getWorkbench,
  saveTemplateDraft,
  type DraftContent,
  type DraftSave,
  type Workbench,
} from '@safety/contract';
import type { DecimalMark } from '@safety/domain';
import { coalesce, put, remove, type Sync } from '@safety/sync';
import { v4 as uuid } from 'uuid';
import { ObservableState } from '../../../../core/observable';
import { stateOf, type SaveState } from './save-state';
import { unsentWork, type Unsent } from './unsent';

const PAUSE_MS = 800;
export const RETRY_MS = 3000;

/** Keeps one template's draft on the server as it is edited. */
export class DraftSaver extends ObservableState<SaveState> {
  /** Sent again as it is until it is answered, so that a lost answer never looks like a clash. */
  private request?: DraftSave;
  /** For the next request. */
  private mode: DraftSave['mode'] = 'continue';
  private mustCompare = false;
  private closedId?: string | null;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly rowId: string;

  constructor(
    private readonly sync: Pick<Sync, 'call' | 'store'>,
    readonly id: string,
    private readonly mark: DecimalMark,
    start: { bench: Workbench; unsent?: Unsent },
  ) {
    super(stateOf(start.bench, mark, 0));
    this.rowId = start.unsent?.id ?? uuid();
    if (!start.unsent) return;
    const { request, content } = start.unsent;
    // A choice made back then says nothing about what others have saved since.
    this.request = { ...request, mode: 'continue' };
    const { after: draftId, baseVersion } = request;
    this.update({ content, draftId, baseVersion, status: 'saving', edited: true });
  }

  change(content: DraftContent): void {
    const { status } = this.state;
    this.update({ content, edited: true, status: status === 'saved' ? 'saving' : status });
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.flush(), PAUSE_MS);
  }

  /** Ends a clash. The draft that is not kept is set aside. */
  resolve(keep: 'mine' | 'theirs'): Promise<void> {
    this.mode = keep === 'mine' ? 'replace' : 'aside';
    this.update({ status: 'saving', edited: keep === 'mine' });
    return this.refresh();
  }

  /** Makes earlier work the draft, and sets the present one aside. */
  restore(content: DraftContent): Promise<void> {
    const { bench, loads } = this.state;
    this.update({ content, baseVersion: bench.published?.version ?? 0, loads: loads + 1 });
    return this.resolve('mine');
  }

  /** Waits for a call that publishes or discards the draft, and then shows the outcome. */
  async close<T>(call: Promise<T>): Promise<T> {
    this.closedId = this.state.draftId;
    return call.finally(() => this.refresh());
  }

  /** Saves, and then sees what others have done. */
  refresh(): Promise<void> {
    this.mustCompare = true;
    return this.flush();
  }

  /** Whether the server's draft is what is on screen. Rejects if it could not be saved. */
  async settle(): Promise<boolean> {
    await this.refresh();
    if (this.state.status === 'failed') throw this.state.error;
    return this.state.status === 'saved';
  }

  /** Never rejects: the state says how it went. */
  readonly flush = coalesce(async () => {
    clearTimeout(this.timer);
    try {
      if (this.state.status !== 'saved') await this.send();
      if (this.mustCompare) await this.compare();
    } catch (error) {
      if (['saving', 'failed'].includes(this.state.status))
        this.update({ status: 'failed', error });
    }
  });

  /** Keeps trying while a save is unanswered. Returns a function that stops, after one last try. */
  start(): () => void {
    const retries = setInterval(() => this.request && void this.flush(), RETRY_MS);
    return () => {
      clearInterval(retries);
      void this.flush();
    };
  }

  private async send(): Promise<void> {
    const { sync, id, rowId, mode } = this;
    const { content, draftId: after, baseVersion, status } = this.state;
    const request = this.request ?? { draftId: uuid(), after, mode, baseVersion, content };
    const copy = put(unsentWork, { id: rowId, templateId: id, request, content });
    // A full disk must not keep the work from the server.
    const [written] = await Promise.allSettled([sync.store.write([copy])]);
    if (written.status === 'fulfilled') this.update({ kept: content });
    if (status === 'clash') return;
    try {
      this.request = request;
      await sync.call(saveTemplateDraft, { params: { id }, body: request });
    } catch (error) {
      if (error instanceof ApiError && error.status === 409) return void (this.mustCompare = true);
      if (error instanceof ApiError && !error.isTemporary) this.request = undefined;
      throw error;
    }
    this.request = undefined;
    if (this.mode === request.mode) this.mode = 'continue';
    const behind = request.content !== this.state.content || this.mode !== 'continue';
    this.update({ draftId: request.draftId, status: behind ? 'saving' : 'saved', kept: undefined });
    await (behind ? this.send() : sync.store.write([remove(unsentWork, rowId)]));
  }

  private async compare(): Promise<void> {
    const bench = await this.sync.call(getWorkbench, { params: { id: this.id } });
    this.mustCompare = false;
    const { draftId, baseVersion, status, edited, loads } = this.state;
    const rival = bench.draft !== null && bench.draft.id !== draftId;
    const closed =
      !bench.draft && (draftId !== null || baseVersion !== (bench.published?.version ?? 0));
    if (status === 'saved' && (closed || (rival && !edited))) {
      const closedElsewhere = closed && draftId !== null && draftId !== this.closedId;
      return this.update({ ...stateOf(bench, this.mark, loads + 1), closedElsewhere });
    }
    if (rival) this.request = undefined;
    this.update({ bench, status: rival ? 'clash' : status === 'clash' ? 'saving' : status });
    if (this.state.status !== 'saved') await this.send();
  }
}
