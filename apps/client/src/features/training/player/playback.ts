import {
  messageFromHostSchema,
  type CourseLaunch,
  type CoursePackage,
  type CourseSource,
  type MessageToHost,
} from '@safety/contract';
import { SECOND, type ItemProgress, type ScormData } from '@safety/domain';
import { coalesce } from '@safety/sync';
import { v4 as uuid } from 'uuid';
import { ObservableState } from '../../../core/observable';
import { currentLanguage } from '../../../ui/language/current';
import type { LaunchReport } from '../attempts';

/** A course that hangs must not keep the learner on its screen. */
const CLOSE_PATIENCE_MS = 4 * SECOND;

export interface PlaybackOptions {
  contents: CoursePackage;
  learner: CourseLaunch['learner'];
  progress: ReadonlyMap<number, ItemProgress>;
  save: (report: LaunchReport) => Promise<void>;
}

interface PlaybackState {
  phase: 'starting' | 'playing' | 'closed' | 'failed';
  item: number;
  /** The item has ended its own session. */
  finished: boolean;
  /** The course has asked for the player to be closed. */
  exited: boolean;
  notSaved: boolean;
}

/** The app's side of the talk with the host page. It decides what plays, and what a report is about. */
export class Playback extends ObservableState<PlaybackState> {
  private readonly latestData = new Map<number, ScormData>();
  private readonly unsaved = new Map<string, LaunchReport>();
  private host?: { source: CourseSource; send: (message: MessageToHost) => void };
  private launch?: { launchId: string; item: number };
  private onClosed?: () => void;
  private inSight = true;

  constructor(private readonly options: PlaybackOptions) {
    super({ phase: 'starting', item: 0, finished: false, exited: false, notSaved: false });
    this.resumeFrom(options.progress);
  }

  receive(raw: unknown, host: NonNullable<Playback['host']>): void {
    const message = messageFromHostSchema.safeParse(raw).data;
    if (message?.type === 'ready') {
      this.host = host;
      this.launchItem();
    }
    if (message?.type === 'unreachable') this.fail();
    if (message?.type === 'closed') this.onClosed?.();
    if (!message || !('launchId' in message) || message.launchId !== this.launch?.launchId) return;
    if (message.type === 'navigate') return this.navigate(message.request);
    const { data, finished } = message;
    this.latestData.set(this.launch.item, data);
    this.unsaved.set(message.launchId, { ...this.launch, data, finished });
    this.update({ finished });
    void this.saveAll();
  }

  readonly fail = (): void => this.update({ phase: 'failed' });

  /** For a new host page, which will say when it is ready. */
  restart(): void {
    this.host = undefined;
    this.update({ phase: 'starting' });
  }

  /** Under another screen the course would otherwise play on, sound and all. */
  setInSight(inSight: boolean, progress: PlaybackOptions['progress']): void {
    if (inSight === this.inSight) return;
    this.inSight = inSight;
    // Another player may have gone further meanwhile.
    if (inSight && this.state.phase === 'closed' && this.unsaved.size === 0)
      this.resumeFrom(progress);
    void this.reopen();
  }

  async open(item = this.state.item): Promise<void> {
    this.update({ item });
    await this.reopen();
  }

  /** Lets the item unload, and saves its last words. */
  readonly close = coalesce(async () => {
    if (this.state.phase === 'playing') {
      await new Promise<void>((resolve) => {
        const impatience = setTimeout(resolve, CLOSE_PATIENCE_MS);
        this.onClosed = () => resolve(clearTimeout(impatience));
        this.host?.send({ type: 'close' });
      });
    }
    await this.saveAll();
    if (this.state.phase !== 'failed') this.update({ phase: 'closed', finished: false });
  });

  readonly saveAll = coalesce(async () => {
    try {
      for (const [launchId, report] of [...this.unsaved]) {
        await this.options.save(report);
        if (this.unsaved.get(launchId) === report) this.unsaved.delete(launchId);
      }
      this.update({ notSaved: false });
    } catch {
      this.update({ notSaved: true });
    }
  });

  private readonly reopen = coalesce(async () => {
    await this.close();
    this.launchItem();
  });

  private resumeFrom(progress: PlaybackOptions['progress']): void {
    const [last] = [...progress.values()].sort((a, b) => b.sequence - a.sequence);
    if (last) this.update({ item: last.item });
    for (const { item, data } of progress.values()) this.latestData.set(item, data);
  }

  private launchItem(): void {
    if (!this.inSight) return;
    const { contents, learner } = this.options;
    const { item } = this.state;
    const described = contents.items[item];
    if (!this.host || !described) return this.update({ phase: 'starting' });
    this.launch = { launchId: uuid(), item };
    this.host.send({
      type: 'launch',
      source: this.host.source,
      language: currentLanguage(),
      launch: {
        launchId: this.launch.launchId,
        standard: contents.standard,
        item: described,
        learner,
        data: this.latestData.get(item) ?? {},
        hasPrevious: item > 0,
        hasNext: item < contents.items.length - 1,
      },
    });
    this.update({ phase: 'playing', finished: false, exited: false });
  }

  private navigate(request: string): void {
    const { items } = this.options.contents;
    const step = request === 'continue' ? 1 : request === 'previous' ? -1 : 0;
    const target = step
      ? this.state.item + step
      : items.findIndex(({ identifier }) => request.startsWith(`{target=${identifier}}`));
    if (items[target]) void this.open(target);
    else if (request.endsWith('All') || target === items.length) this.update({ exited: true });
  }
}
