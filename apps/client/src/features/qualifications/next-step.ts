import { isMet, type RequirementStanding } from '@safety/domain';
import { signingHref } from '../documents';

const CERTIFICATE_STEPS = {
  missing: 'addIt',
  expired: 'renewIt',
  unverified: 'awaitIt',
  rejected: 'correctIt',
  upcoming: 'checkIt',
} as const;

type Step =
  (typeof CERTIFICATE_STEPS)[keyof typeof CERTIFICATE_STEPS] | 'takeIt' | 'retakeIt' | 'signIt';

/** A retired certificate type can still be held, but nobody can take or sign what is out of use. */
export const isStuck = (standing: RequirementStanding): boolean =>
  standing.retired && standing.kind !== 'certificate' && !isMet(standing);

/** What a person does about a requirement that they do not meet. */
export function stepFor(standing: RequirementStanding): Step | 'outOfUse' {
  const { kind, state } = standing;
  if (isStuck(standing)) return 'outOfUse';
  if (kind === 'procedure') return 'signIt';
  if (kind === 'course') return state === 'expired' ? 'retakeIt' : 'takeIt';
  return CERTIFICATE_STEPS[state as keyof typeof CERTIFICATE_STEPS];
}

/** Where the signed-in person mends it, or sees their record of it. */
export function ownHref(standing: RequirementStanding, myId: string): string | undefined {
  const { kind, state, targetId, evidenceId } = standing;
  if (isStuck(standing)) return undefined;
  if (kind === 'procedure') return signingHref(targetId, myId);
  if (kind === 'course') return evidenceId ? `/training?id=${evidenceId}` : '/training';
  return evidenceId && state !== 'expired'
    ? `/certificates?id=${evidenceId}`
    : `/certificates/new?typeId=${targetId}`;
}
