import type { Instant } from '../time/instants';
import type { CourseContents, ScormData } from './course-package';
import { ITEM_STATUSES, judgeItem, type ItemReport, type ItemResult } from './item-result';

/** The whole state of one item, as one launch of it has it now. */
export interface ItemSave extends ItemReport {
  /** The item's place in the package's contents. */
  item: number;
  launchId: string;
  /** Above every sequence number of the attempt that the device had seen. */
  sequence: number;
  /** When this launch reached the status that it has. */
  at: Instant;
}

export interface DatedResult extends ItemResult {
  at: Instant;
}

export interface ItemProgress {
  item: number;
  /** What the next launch resumes from, and the save that it came from. */
  data: ScormData;
  sequence: number;
  launchId: string;
  /** Each launch's last word. A launch may correct its own, but not another's. */
  results: Record<string, DatedResult & { sequence: number }>;
}

/** Gives the same progress whatever the order of the saves, and however often each arrives. */
export function mergeSave(
  contents: CourseContents,
  stored: ItemProgress | undefined,
  save: ItemSave,
): ItemProgress {
  const { item, launchId, sequence, at } = save;

  if (stored && (stored.results[launchId]?.sequence ?? 0) >= sequence) return stored;
  const isBehind =
    stored &&
    (stored.sequence === sequence ? stored.launchId > launchId : stored.sequence > sequence);
  const latest = isBehind ? stored : save;
  const result = { ...judgeItem(contents, item, save), sequence, at };
  return {
    item,
    data: latest.data,
    sequence: latest.sequence,
    launchId: latest.launchId,
    results: { ...stored?.results, [launchId]: result },
  };
}

/** The item's strongest status, with the best score and the first date at that status. */
export function bestResult({ results }: Pick<ItemProgress, 'results'>): DatedResult {
  return Object.values<DatedResult>(results).reduce((best, next) => {
    const lead = ITEM_STATUSES.indexOf(next.status) - ITEM_STATUSES.indexOf(best.status);
    if (lead !== 0) return lead > 0 ? next : best;
    return {
      status: best.status,
      score: (next.score ?? -1) > (best.score ?? -1) ? next.score : best.score,
      // Looking through a course again must not renew its pass.
      at: next.at < best.at ? next.at : best.at,
    };
  });
}
