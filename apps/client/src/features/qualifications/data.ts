import type { Requirement } from '@safety/contract';
import { readiness, type Readiness } from '@safety/domain';
import { useRows } from '../../core';
import { useMembers } from '../people';
import { requirements } from './on-device';
import { useEvidence } from './stored-evidence';

export const useRequirements = (): readonly Requirement[] | undefined => useRows(requirements);

/** Today, at `siteId` or else at their own site. Undefined if the device cannot tell, or they have left. */
export function useReadiness(userId: string, siteId?: string | null): Readiness | undefined {
  const person = useMembers()?.get(userId);
  const required = useRequirements();
  const evidence = useEvidence(userId);
  if (!person?.active || !required || !evidence) return undefined;
  return readiness(required, { ...person, siteId: siteId ?? person.siteId }, ...evidence);
}
