import { certificateStatus } from '../certificates/status';
import type { CalendarDate } from '../time/calendar';
import type { Instant } from '../time/instants';
import { coursePass } from '../training/pass';

export const QUALIFICATION_KINDS = ['certificate', 'course', 'procedure'] as const;
export type QualificationKind = (typeof QUALIFICATION_KINDS)[number];

/** Best first. `upcoming` has yet to reach its issue date; `revised` signs an earlier revision. */
export const QUALIFICATION_STATES = [
  'valid',
  'expiring',
  'upcoming',
  'unverified',
  'rejected',
  'expired',
  'revised',
  'missing',
] as const;
export type QualificationState = (typeof QUALIFICATION_STATES)[number];

/** Something that can be required of a person. */
export interface Qualification {
  kind: QualificationKind;
  /** The certificate type, course or document. */
  targetId: string;
  /** How long a course's pass lasts. Without it, for ever. */
  validMonths?: number | null;
  /** A procedure's current revision. */
  revision?: number | null;
}

/** One person's records as the server holds them. Work that is still in an outbox is not evidence. */
export interface Evidence {
  certificates: readonly {
    id: string;
    typeId: string | null;
    issuedOn: CalendarDate | null;
    expiresOn: CalendarDate | null;
    verifiedAt: Instant | null;
    rejectedAt: Instant | null;
    supersededBy: string | null;
    deleted: boolean;
  }[];
  enrollments: readonly { id: string; courseId: string; passedAt: Instant | null }[];
  signOffs: readonly { id: string; documentId: string; signedRevision: number | null }[];
}

/** The day that is asked about, in the organization's time zone. */
export interface AsOf {
  date: CalendarDate;
  timeZone: string;
}

export interface QualificationStanding {
  state: QualificationState;
  /** The last day that the evidence is good for. Null if it never lapses, or there is none. */
  goodThrough: CalendarDate | null;
  /** The certificate, enrollment or sign-off that decides the state. */
  evidenceId: string | null;
}

export const isMet = ({ state }: Pick<QualificationStanding, 'state'>): boolean =>
  state === 'valid' || state === 'expiring';

type Judge = (wanted: Qualification, held: Evidence, asOf: AsOf) => QualificationStanding[];

const JUDGES: Record<QualificationKind, Judge> = {
  certificate: ({ targetId }, { certificates }, { date }) =>
    certificates
      .filter(
        ({ typeId, deleted, supersededBy }) => typeId === targetId && !deleted && !supersededBy,
      )
      .map(({ id, issuedOn, expiresOn, verifiedAt, rejectedAt }) => {
        const status =
          issuedOn && issuedOn > date ? 'upcoming' : certificateStatus(expiresOn, date);
        const unchecked = rejectedAt ? 'rejected' : 'unverified';
        // Verifying an expired certificate would mend nothing, so its expiry is the reason.
        const state = verifiedAt || status === 'expired' ? status : unchecked;
        return { state, goodThrough: expiresOn, evidenceId: id };
      }),

  course: ({ targetId, validMonths = null }, { enrollments }, { date, timeZone }) =>
    enrollments
      .filter(({ courseId }) => courseId === targetId)
      .map(({ id, passedAt }) => {
        if (!passedAt) return { state: 'missing', goodThrough: null, evidenceId: id };
        const pass = coursePass(passedAt, validMonths, { timeZone, today: date });
        return { state: pass.status, goodThrough: pass.goodThrough, evidenceId: id };
      }),

  procedure: ({ targetId, revision }, { signOffs }) =>
    signOffs
      .filter(
        ({ documentId, signedRevision }) => documentId === targetId && signedRevision !== null,
      )
      .map(({ id, signedRevision }) => ({
        state: signedRevision === revision ? 'valid' : 'revised',
        goodThrough: null,
        evidenceId: id,
      })),
};

/** The id breaks a tie, so that the order in which records were read never shows. */
function better(a: QualificationStanding, b: QualificationStanding): QualificationStanding {
  const ahead = QUALIFICATION_STATES.indexOf(b.state) - QUALIFICATION_STATES.indexOf(a.state);
  const lasting = ({ goodThrough, evidenceId }: QualificationStanding): string =>
    `${goodThrough ?? '9999'} ${evidenceId ?? ''}`;
  return (ahead === 0 ? lasting(a) > lasting(b) : ahead > 0) ? a : b;
}

/** Where a person stands on one qualification, going by the best of their records. */
export function standingOn(
  wanted: Qualification,
  held: Evidence,
  asOf: AsOf,
): QualificationStanding {
  const nothing = { state: 'missing', goodThrough: null, evidenceId: null } as const;
  return JUDGES[wanted.kind](wanted, held, asOf).reduce(better, nothing);
}
