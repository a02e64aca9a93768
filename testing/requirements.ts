import { randomUUID } from 'node:crypto';
import { getReadiness, putRequirement } from '@safety/contract';

/** Requires a certificate type, course or document: of everyone, unless given a job title or site. */
export const saveRequirement = (admin, kind, target, { id = randomUUID(), ...audience } = {}) =>
  admin.call(putRequirement, { params: { id }, body: { kind, targetId: target.id, ...audience } });

export const askReadiness = (asker, { id }, query = {}) =>
  asker.call(getReadiness, { params: { id }, query });
