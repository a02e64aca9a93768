import { putCertificate, type CertificateDetails } from '@safety/contract';
import { editTime } from '@safety/domain';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiWrite, useMe, useSync } from '../../core';
import { useMembers } from '../people';
import type { ShownCertificate } from './data';
import { saveCertificate } from './offline';

type Write = (details: CertificateDetails, options?: { deleted: boolean }) => Promise<void>;

/** Returns a function that writes `existing`, or else one new certificate of this person's. */
export function useCertificateWrite(userId: string, existing?: ShownCertificate): Write {
  const sync = useSync();
  const write = useApiWrite();
  const me = useMe();
  const members = useMembers();
  const [newId] = useState(() => uuid());
  // A form goes on showing what it was opened with, whatever a pull brings.
  const [verifies] = useState(userId === me.id ? undefined : existing?.revision);

  return async (
    { name, issuer, issuedOn, expiresOn, fileKey },
    { deleted } = { deleted: false },
  ) => {
    const updatedAt = editTime(sync.now(), existing?.updatedAt);
    const input = {
      params: { id: existing?.id ?? newId },
      body: { name, issuer, issuedOn, expiresOn, fileKey, updatedAt, deleted, userId, verifies },
    };
    if (userId === me.id || members?.get(userId) || existing?.entry) {
      return sync.enqueue(saveCertificate, input);
    }
    // The device holds no copy of this person's records, so nothing would keep one current.
    if (fileKey) await sync.files.send(fileKey);
    await write(putCertificate, input);
  };
}
