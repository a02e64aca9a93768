import type { Requirement } from '@safety/contract';
import { readiness, type AsOf, type Evidence, type Readiness } from '@safety/domain';
import { useOrganization, useRows, useToday } from '../../core';
import { useMembers } from '../people';
import { certificates, enrollments, evidenceIn, requirements, signOffs } from './on-device';

export const useRequirements = (): readonly Requirement[] | undefined => useRows(requirements);

const useAsOfToday = (): AsOf => ({ date: useToday(), timeZone: useOrganization().timeZone });

/** Undefined while it is read, and for a person whose records the device does not hold. */
function useEvidence(userId: string): Evidence | undefined {
  const tables = {
    certificates: useRows(certificates),
    enrollments: useRows(enrollments),
    signOffs: useRows(signOffs),
  };
  return useMembers()?.get(userId) && evidenceIn(tables, userId);
}

/** Today, at `siteId` or else at their own site. Undefined where the device cannot tell. */
export function useReadiness(userId: string, siteId?: string | null): Readiness | undefined {
  const person = useMembers()?.get(userId);
  const required = useRequirements();
  const evidence = useEvidence(userId);
  const asOf = useAsOfToday();
  if (!person || !required || !evidence) return undefined;
  return readiness(required, { ...person, siteId: siteId ?? person.siteId }, evidence, asOf);
}
