import type { QualificationKind, QualificationState } from '@safety/domain';
import type { Sentence } from '@safety/language';

export const READINESS_WORDS = {
  ready: 'Ready',
  notReady: 'Not ready',
  unset: 'No requirements set',
} as const;

export const STATUS_WORDS = { valid: 'Valid', expiring: 'Expiring', expired: 'Expired' } as const;

const certificate = {
  ...STATUS_WORDS,
  upcoming: 'Not issued yet',
  unverified: 'Awaiting verification',
  rejected: 'Rejected',
  revised: 'New revision not signed',
  missing: 'Missing',
} as const;

export const STATE_WORDS: Record<QualificationKind, Record<QualificationState, Sentence>> = {
  certificate,
  course: { ...certificate, valid: 'Passed', missing: 'Not passed' },
  procedure: { ...certificate, valid: 'Signed', missing: 'Not signed' },
};
