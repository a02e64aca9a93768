import type { Instant } from '../time/instants';
import type { CourseContents } from './course-package';
import { bestResult, type ItemProgress } from './progress';

export const ATTEMPT_OUTCOMES = ['open', 'failed', 'passed'] as const;
export const ENROLLMENT_STATES = ['not_started', 'in_progress', 'completed'] as const;

export interface AttemptStart {
  id: string;
  number: number;
  /** An attempt keeps the version of the course that it began with. */
  packageId: string;
  startedAt: Instant;
}

export interface Attempt extends AttemptStart {
  outcome: (typeof ATTEMPT_OUTCOMES)[number];
  /** How many of the package's items are complete. */
  itemsDone: number;
  /** The mean of the items that have a score, once all items are complete. */
  score: number | null;
  completedAt: Instant | null;
}

/** A pass means every item complete, none failed and every passing score met. */
export function judgeAttempt(
  { id, number, packageId, startedAt }: AttemptStart,
  { items }: CourseContents,
  progress: readonly Pick<ItemProgress, 'results'>[],
): Attempt {
  const done = progress.map(bestResult).filter(({ status }) => status !== 'incomplete');
  const attempt = { id, number, packageId, startedAt, itemsDone: done.length };
  if (done.length < items.length)
    return { ...attempt, outcome: 'open', score: null, completedAt: null };
  const scores = done.flatMap(({ score }) => score ?? []);
  const mean = scores.reduce((sum, score) => sum + score, 0) / scores.length;
  return {
    ...attempt,
    outcome: done.some(({ status }) => status === 'failed') ? 'failed' : 'passed',
    score: scores.length > 0 ? Math.round(mean * 100) / 100 : null,
    completedAt: done.reduce((last, { at }) => (at > last ? at : last), ''),
  };
}

/** Adds or replaces an attempt. The list is oldest first, so the last one is the current one. */
export function withAttempt(attempts: readonly Attempt[], attempt: Attempt): Attempt[] {
  // Two devices that each begin on another version of the course make two attempts of one number.
  return [...attempts.filter(({ id }) => id !== attempt.id), attempt].sort(
    (a, b) =>
      a.number - b.number ||
      ATTEMPT_OUTCOMES.indexOf(a.outcome) - ATTEMPT_OUTCOMES.indexOf(b.outcome) ||
      Date.parse(a.startedAt) - Date.parse(b.startedAt),
  );
}

export interface CourseStanding {
  /** Of the current attempt, as are `score` and `attempt`. A failed attempt is completed too. */
  state: (typeof ENROLLMENT_STATES)[number];
  score: number | null;
  attempt: number;
  /** The latest pass of any attempt, so it stands during a retake and after a failed one. */
  passedAt: Instant | null;
}

export function courseStanding(attempts: readonly Attempt[]): CourseStanding {
  const current = attempts.at(-1);
  if (!current) return { state: 'not_started', score: null, attempt: 1, passedAt: null };
  const passes = attempts.filter(({ outcome }) => outcome === 'passed');
  return {
    state: current.outcome === 'open' ? 'in_progress' : 'completed',
    score: current.score,
    attempt: current.number,
    passedAt:
      passes
        .map(({ completedAt }) => completedAt)
        .sort()
        .at(-1) ?? null,
  };
}
