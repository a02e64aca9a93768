import type { Certificate, CertificateDetails } from '@safety/contract';
import { certificateStatus, editTime, type CertificateStatus } from '@safety/domain';
import type { Entry } from '@safety/sync';
import { useMemo } from 'react';
import { v4 as uuid } from 'uuid';
import { useEntries, useMe, useRows, useSync, useToday } from '../../core';
import { compareNames } from '../../ui';
import { certificates, saveCertificate } from './offline';

/** The server's row, with the changes that it has yet to confirm laid over it. */
export interface MyCertificate extends Omit<Certificate, 'userId' | 'rowVersion'> {
  status: CertificateStatus;
  /** The oldest of those changes: the one being sent, or the one that failed. */
  entry?: Entry;
}

function soonestFirst(a: MyCertificate, b: MyCertificate): number {
  return compareNames(a.expiresOn ?? '9999', b.expiresOn ?? '9999') || compareNames(a.name, b.name);
}

export function useMyCertificates(): MyCertificate[] | undefined {
  const { id: myId } = useMe();
  const today = useToday();
  const stored = useRows(certificates);
  const entries = useEntries(saveCertificate);

  return useMemo(() => {
    if (!stored) return undefined;
    const mine = new Map<string, Omit<MyCertificate, 'status'>>();
    for (const row of stored) if (row.userId === myId) mine.set(row.id, row);
    for (const entry of entries) {
      const { id } = entry.input.params;
      const blank = { expiresOn: null, fileKey: null, verifiedAt: null, deleted: false };
      mine.set(id, { ...blank, ...entry.input.body, id, entry: mine.get(id)?.entry ?? entry });
    }
    return [...mine.values()]
      .filter(({ deleted, entry }) => !deleted || entry?.failure)
      .map((row) => ({ ...row, status: certificateStatus(row.expiresOn, today) }))
      .sort(soonestFirst);
  }, [stored, entries, myId, today]);
}

/** Undefined while loading; null if there is none. */
export function useMyCertificate(id: string): MyCertificate | null | undefined {
  const all = useMyCertificates();
  return all && (all.find((certificate) => certificate.id === id) ?? null);
}

interface CertificateWrites {
  save: (details: CertificateDetails, existing?: MyCertificate) => Promise<void>;
  remove: (certificate: MyCertificate) => Promise<void>;
}

export function useCertificateWrites(): CertificateWrites {
  const sync = useSync();

  function write(
    details: CertificateDetails,
    existing: MyCertificate | undefined,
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
