import type { Certificate, CertificateDetails } from '@safety/contract';
import {
  certificateStatus,
  editTime,
  type CalendarDate,
  type CertificateStatus,
} from '@safety/domain';
import type { Entry } from '@safety/sync';
import { useMemo } from 'react';
import { v4 as uuid } from 'uuid';
import { useEntries, useMe, useRows, useSync, useToday } from '../../core';
import { compareNames } from '../../ui';
import { certificates, saveCertificate } from './offline';

/** The server's row, with the changes that it has yet to confirm laid over it. */
export interface ShownCertificate extends Omit<Certificate, 'userId' | 'rowVersion'> {
  status: CertificateStatus;
  /** The oldest of those changes: the one being sent, or the one that failed. */
  entry?: Entry;
}

function soonestFirst(a: ShownCertificate, b: ShownCertificate): number {
  return compareNames(a.expiresOn ?? '9999', b.expiresOn ?? '9999') || compareNames(a.name, b.name);
}

export function withStatus(
  row: Omit<ShownCertificate, 'status'>,
  today: CalendarDate,
): ShownCertificate {
  return { ...row, status: certificateStatus(row.expiresOn, today) };
}

/** What the device holds of a team member's. */
export function useStoredCertificates(userId: string): ShownCertificate[] | undefined {
  const today = useToday();
  const stored = useRows(certificates);
  return useMemo(
    () =>
      stored
        ?.filter((row) => row.userId === userId)
        .map((row) => withStatus(row, today))
        .sort(soonestFirst),
    [stored, userId, today],
  );
}

export function useMyCertificates(): ShownCertificate[] | undefined {
  const { id: myId } = useMe();
  const today = useToday();
  const stored = useRows(certificates);
  const entries = useEntries(saveCertificate);

  return useMemo(() => {
    if (!stored) return undefined;
    const mine = new Map<string, Omit<ShownCertificate, 'status'>>();
    for (const row of stored) if (row.userId === myId) mine.set(row.id, row);
    for (const entry of entries) {
      const { id } = entry.input.params;
      const blank = { expiresOn: null, fileKey: null, verifiedAt: null, deleted: false };
      mine.set(id, { ...blank, ...entry.input.body, id, entry: mine.get(id)?.entry ?? entry });
    }
    return [...mine.values()]
      .filter(({ deleted, entry }) => !deleted || entry?.failure)
      .map((row) => withStatus(row, today))
      .sort(soonestFirst);
  }, [stored, entries, myId, today]);
}

/** Undefined while loading; null if there is none. */
export function useMyCertificate(id: string): ShownCertificate | null | undefined {
  const all = useMyCertificates();
  return all && (all.find((certificate) => certificate.id === id) ?? null);
}

interface CertificateWrites {
  save: (details: CertificateDetails, existing?: ShownCertificate) => Promise<void>;
  remove: (certificate: ShownCertificate) => Promise<void>;
}

export function useCertificateWrites(): CertificateWrites {
  const sync = useSync();

  function write(
    details: CertificateDetails,
    existing: ShownCertificate | undefined,
    deleted: boolean,
  ): Promise<void> {
    const { name, issuer, issuedOn, expiresOn, fileKey } = details;
    const updatedAt = editTime(sync.now(), existing?.updatedAt);
    return sync.enqueue(saveCertificate, {
      params: { id: existing?.id ?? uuid() },
      body: { name, issuer, issuedOn, expiresOn, fileKey, updatedAt, deleted },
    });
  }

  return {
    save: (details, existing) => write(details, existing, false),
    // Without the file, so that a certificate whose file was refused can still be deleted.
    remove: (certificate) => write({ ...certificate, fileKey: null }, certificate, true),
  };
}
