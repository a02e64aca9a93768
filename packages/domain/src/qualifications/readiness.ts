import type { CalendarDate } from '../time/calendar';
import { appliesTo, type Posting } from './audience';
import {
  isMet,
  standingOn,
  type AsOf,
  type Evidence,
  type Qualification,
  type QualificationStanding,
} from './standing';

/** `unset` is for a person of whom nothing is required. It is never shown as Ready. */
export const READINESS_STATUSES = ['ready', 'notReady', 'unset'] as const;
export type ReadinessStatus = (typeof READINESS_STATUSES)[number];

export interface NamedQualification extends Pick<Qualification, 'kind' | 'targetId'> {
  name: string;
  /** Empty if it has none. */
  topic: string;
  /** Retired or archived. It is required all the same, so that tidying up makes nobody Ready. */
  retired: boolean;
}

export type RequirementRule = NamedQualification & Qualification & Posting;
export type RequirementStanding = NamedQualification & QualificationStanding;

export interface Readiness {
  status: ReadinessStatus;
  date: CalendarDate;
  siteId: string | null;
  /** Everything that is required of the person. Those that are not met are the reasons. */
  standings: RequirementStanding[];
}

/** One requirement for each thing that these ask for, by kind and then by name. */
export function distinctQualifications<R extends NamedQualification>(
  requirements: readonly R[],
): R[] {
  const place = ({ kind, name, targetId }: R): string =>
    `${kind}\n${name.toLowerCase()}\n${targetId}`;
  return [...new Map(requirements.map((one) => [place(one), one]))]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, one]) => one);
}

export function readinessStatus(required: number, met: number): ReadinessStatus {
  if (required === 0) return 'unset';
  return met === required ? 'ready' : 'notReady';
}

/** Whether someone with this job title may work at this site on this date, and why not. */
export function readiness(
  requirements: readonly RequirementRule[],
  posting: Posting,
  held: Evidence,
  asOf: AsOf,
): Readiness {
  const required = distinctQualifications(requirements.filter((one) => appliesTo(one, posting)));
  const standings = required.map((wanted) => {
    const { kind, targetId, name, topic, retired } = wanted;
    return { kind, targetId, name, topic, retired, ...standingOn(wanted, held, asOf) };
  });
  const status = readinessStatus(standings.length, standings.filter(isMet).length);
  return { status, date: asOf.date, siteId: posting.siteId, standings };
}
