import type { Document, SignOff } from '@safety/contract';
import type { Entry } from '@safety/sync';
import { useMemo } from 'react';
import { useEntries, useMe, useRows } from '../../core';
import { documents, sendSignature, signOffs } from './offline';

/** The documents in use. Undefined while they are read from the disk. */
export function useDocuments(): readonly Document[] | undefined {
  const all = useRows(documents);
  return useMemo(() => all?.filter(({ archived }) => !archived), [all]);
}

/** The server's row, with the signatures that are on their way laid over it. */
export interface ShownSignOff extends Omit<SignOff, 'id' | 'rowVersion'> {
  /** Present until the server has confirmed the signature of `signedRevision`. */
  entry?: Entry;
}

/** Those of the signed-in person and of their teams. A signature that was refused does not count. */
export function useSignOffs(): ShownSignOff[] | undefined {
  const { id: myId } = useMe();
  const stored = useRows(signOffs);
  const entries = useEntries(sendSignature);
  return useMemo(() => {
    if (!stored) return undefined;
    const shown = new Map<string, ShownSignOff>(
      stored.map((row) => [row.documentId + row.userId, row]),
    );
    for (const entry of entries) {
      const documentId = entry.input.params.id;
      const { userId = myId, revision, signedAt } = entry.input.body;
      const held = shown.get(documentId + userId);
      if (entry.failure || (held?.signedRevision ?? 0) >= revision) continue;
      const signed = { signedRevision: revision, signedAt, entry };
      shown.set(documentId + userId, { documentId, userId, asked: false, ...held, ...signed });
    }
    return [...shown.values()];
  }, [stored, entries, myId]);
}
