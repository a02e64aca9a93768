import type { DraftContent, Workbench } from '@safety/contract';
import type { DecimalMark } from '@safety/domain';
import { BLANK_FORM, draftOf } from './convert';

export interface SaveState {
  /** The server's side, as it was last seen. */
  bench: Workbench;
  /** What is on screen. */
  content: DraftContent;
  /** What the device's disk has confirmed, while the server lacks it. */
  kept?: DraftContent;
  /** The last save that the server confirmed. */
  draftId: string | null;
  baseVersion: number;
  /** In a `clash`, `bench.draft` is someone else's, and nothing is sent until it is resolved. */
  status: 'saved' | 'saving' | 'failed' | 'clash';
  error?: unknown;
  edited: boolean;
  /** The draft that was on screen was published or discarded from another. */
  closedElsewhere?: boolean;
  /** Counts the times that the screen has started afresh from the server's side. */
  loads: number;
}

export function stateOf(bench: Workbench, mark: DecimalMark, loads: number): SaveState {
  const { draft, published } = bench;
  return {
    bench,
    content: draft?.content ?? draftOf(published ?? BLANK_FORM, mark),
    draftId: draft?.id ?? null,
    baseVersion: draft?.baseVersion ?? published?.version ?? 0,
    status: 'saved',
    edited: false,
    loads,
  };
}
