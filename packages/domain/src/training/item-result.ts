import type { CourseContents, CourseItem, ScormData } from './course-package';

/** Weakest first. `completed` is complete with no verdict, so any verdict outranks it. */
export const ITEM_STATUSES = ['incomplete', 'completed', 'failed', 'passed'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export interface ItemReport {
  data: ScormData;
  /** The course itself called Finish. A Finish that the player makes for it does not count. */
  finished: boolean;
}

export interface ItemResult {
  status: ItemStatus;
  /** Out of 100. */
  score: number | null;
}

interface Reading {
  complete: boolean;
  verdict: string | undefined;
  score: number | null;
  /** What to compare with the passing score. */
  measure: number | null;
}

function numberIn(text: string | undefined): number | null {
  return text?.trim() && Number.isFinite(Number(text)) ? Number(text) : null;
}

/** Rounds away binary error, by which 0.57 would fall short of 57. */
export function asPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction)) * 1e9) / 1e7;
}

function percentIn(data: ScormData, prefix: string): number | null {
  const raw = numberIn(data[`${prefix}.raw`]);
  const min = numberIn(data[`${prefix}.min`]) ?? 0;
  const max = numberIn(data[`${prefix}.max`]) ?? 100;
  if (raw === null) return null;
  return asPercent((max > min ? (raw - min) / (max - min) : raw / 100) || 0);
}

function read12({ passingScore }: CourseItem, { data, finished }: ItemReport): Reading {
  const status = data['cmi.core.lesson_status'];
  const score = percentIn(data, 'cmi.core.score');
  // The standard compares the raw score, but 9 out of 10 is not meant to miss a mark of 80.
  const outOfReach = (passingScore ?? 0) > (numberIn(data['cmi.core.score.max']) ?? 100);
  const measure = outOfReach ? score : numberIn(data['cmi.core.score.raw']);
  const reading = { verdict: status, score, measure };
  if (status && status !== 'not attempted') {
    return { ...reading, complete: ['completed', 'passed', 'failed'].includes(status) };
  }
  if (passingScore === null) return { ...reading, complete: finished };
  const paused = data['cmi.core.exit'] === 'suspend';
  const judged = measure !== null && (measure >= passingScore || !paused);
  return { ...reading, complete: finished && judged };
}

function read2004(item: CourseItem, { data, finished }: ItemReport): Reading {
  const scaled = numberIn(data['cmi.score.scaled']);
  const score = scaled === null ? percentIn(data, 'cmi.score') : asPercent(scaled);
  const verdict = data['cmi.success_status'];
  const reading = { verdict, score, measure: score };
  const progress = numberIn(data['cmi.progress_measure']);
  if (item.completionThreshold !== null && progress !== null) {
    return { ...reading, complete: progress >= item.completionThreshold };
  }
  const status = data['cmi.completion_status'] ?? 'unknown';
  if (status !== 'unknown') return { ...reading, complete: status === 'completed' };
  const ended = finished && data['cmi.exit'] !== 'suspend' && item.completionThreshold === null;
  const judged = verdict === 'passed' || verdict === 'failed';
  return {
    ...reading,
    complete: judged || (ended && (item.passingScore === null || score !== null)),
  };
}

/** What a course's report says of one item. It reads values only, so their order cannot matter. */
export function judgeItem(
  { standard, items }: CourseContents,
  index: number,
  report: ItemReport,
): ItemResult {
  const item = items[index];
  if (!item) throw new RangeError(`The package has no item ${index}.`);
  if (item.kind === 'asset') return { status: 'completed', score: null };
  const { complete, verdict, score, measure } = (standard === '1.2' ? read12 : read2004)(
    item,
    report,
  );
  if (!complete) return { status: 'incomplete', score };
  if (verdict === 'failed') return { status: 'failed', score };
  if (item.passingScore === null)
    return { status: verdict === 'passed' ? 'passed' : 'completed', score };
  return { status: measure !== null && measure >= item.passingScore ? 'passed' : 'failed', score };
}
