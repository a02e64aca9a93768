import type { Requirement } from '@safety/contract';
import { readiness, type Readiness } from '@safety/domain';
import { useOrganization, useRows, useToday } from '../../core';
import { useMembers } from '../people';
import { certificates, enrollments, evidenceIn, requirements, signOffs } from './on-device';

export const useRequirements = (): readonly Requirement[] | undefined => useRows(requirements);

/** Today, at `siteId` or else at their own site. Undefined if the device cannot tell, or they have left. */
type ReadinessOf = (userId: string, siteId?: string | null) => Readiness | undefined;

export function useReadinessOf(): ReadinessOf {
  const members = useMembers();
  const required = useRequirements();
  const asOf = { date: useToday(), timeZone: useOrganization().timeZone };
  const tables = {
    certificates: useRows(certificates),
    enrollments: useRows(enrollments),
    signOffs: useRows(signOffs),
  };
  return (userId, siteId) => {
    const person = members?.get(userId);
    const evidence = evidenceIn(tables, userId);
    if (!person?.active || !required || !evidence) return undefined;
    return readiness(required, { ...person, siteId: siteId ?? person.siteId }, evidence, asOf);
  };
}

export const useReadiness: ReadinessOf = (userId, siteId) => useReadinessOf()(userId, siteId);
