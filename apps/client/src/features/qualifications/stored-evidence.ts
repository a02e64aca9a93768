import type { AsOf, Evidence } from '@safety/domain';
import { useOrganization, useRows, useToday } from '../../core';
import { useMembers } from '../people';
import { certificates, enrollments, evidenceIn, signOffs } from './on-device';

/**
 * The last two arguments of `readiness` and `standingOn`, for today. Undefined while they are read,
 * and for a person whose records the device does not hold.
 */
export function useEvidence(userId: string): [Evidence, AsOf] | undefined {
  const asOf = { date: useToday(), timeZone: useOrganization().timeZone };
  const tables = {
    certificates: useRows(certificates),
    enrollments: useRows(enrollments),
    signOffs: useRows(signOffs),
  };
  const held = useMembers()?.get(userId) && evidenceIn(tables, userId);
  return held && [held, asOf];
}
