import {
  standingOn,
  type AsOf,
  type Evidence,
  type QualificationStanding,
} from '../qualifications';

/** Where a person stands on the certificate that an asset requires, by the readiness rule. */
export function operatorStanding(
  requiredTypeId: string,
  certificates: Evidence['certificates'],
  asOf: AsOf,
): QualificationStanding {
  const held = { certificates, enrollments: [], signOffs: [] };
  return standingOn({ kind: 'certificate', targetId: requiredTypeId }, held, asOf);
}
