import type { Certificate, CertificateType } from '@safety/contract';
import {
  certificateStatus,
  typeFinder,
  type CalendarDate,
  type CertificateStatus,
} from '@safety/domain';
import type { Entry } from '@safety/sync';
import { useMemo } from 'react';
import { useEntries, useMe, useRows, useToday } from '../../core';
import { useNamedRows, type NamedRows } from '../../core/named-rows';
import { compareNames } from '../../ui';
import { certificates, certificateTypes, saveCertificate } from './offline';

/** The server's row, with the changes that it has yet to confirm laid over it. */
export interface ShownCertificate extends Omit<Certificate, 'rowVersion'> {
  status: CertificateStatus;
  /** The oldest of those changes: the one being sent, or the one that failed. */
  entry?: Entry;
}

type Held = Omit<ShownCertificate, 'status'>;

function soonestFirst(a: ShownCertificate, b: ShownCertificate): number {
  return compareNames(a.expiresOn ?? '9999', b.expiresOn ?? '9999') || compareNames(a.name, b.name);
}

export const isCurrent = ({ supersededBy }: ShownCertificate): boolean => supersededBy === null;

export function withStatus(row: Held, today: CalendarDate): ShownCertificate {
  return { ...row, status: certificateStatus(row.expiresOn, today) };
}

/** Offer only those that are not `retired` as a choice. */
export const useCertificateTypes = (): NamedRows<CertificateType> | undefined =>
  useNamedRows(certificateTypes);

/** Nobody has checked what the server has yet to see. */
const UNCHECKED = {
  verifiedAt: null,
  verifiedBy: null,
  rejectedAt: null,
  rejectedBy: null,
  rejectionReason: null,
};
const BLANK = { expiresOn: null, fileKey: null, deleted: false, revision: 0, supersededBy: null };

/**
 * What the device holds of one person's, or of everyone's, soonest expiry first. Superseded ones
 * are among them, and so is one whose deletion was refused.
 */
export function useCertificates(holderId?: string): ShownCertificate[] | undefined {
  const { id: myId } = useMe();
  const today = useToday();
  const stored = useRows(certificates);
  const types = useRows(certificateTypes);
  const entries = useEntries(saveCertificate);

  return useMemo(() => {
    if (!stored || !types) return undefined;
    const isWanted = (userId: string): boolean => !holderId || userId === holderId;
    const held = new Map<string, Held>();
    for (const row of stored) if (isWanted(row.userId)) held.set(row.id, row);
    for (const entry of entries) {
      const { id } = entry.input.params;
      const { userId = myId, verifies, ...body } = entry.input.body;
      if (!isWanted(userId)) continue;
      const typeId = typeFinder(types)(body.name)?.id ?? null;
      const under = { ...BLANK, entry, ...held.get(id) };
      // The change hides any later revision, so a further one must not claim to have seen it.
      const revision = verifies ?? under.revision;
      held.set(id, { ...under, ...UNCHECKED, ...body, id, userId, typeId, revision });
    }
    // A renewal that is being changed or deleted is no longer verified, so it supersedes nothing.
    const isBack = ({ supersededBy }: Held): boolean => {
      const renewal = held.get(supersededBy ?? '');
      return renewal?.entry !== undefined && renewal.supersededBy === null;
    };
    return [...held.values()]
      .filter(({ deleted, entry }) => !deleted || entry?.failure)
      .map((row) => (isBack(row) ? { ...row, supersededBy: null } : row))
      .map((row) => withStatus(row, today))
      .sort(soonestFirst);
  }, [stored, types, entries, holderId, myId, today]);
}

export const useMyCertificates = (): ShownCertificate[] | undefined => useCertificates(useMe().id);
