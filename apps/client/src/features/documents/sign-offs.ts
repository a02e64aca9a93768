import type { Document, Member, SignOff } from '@safety/contract';
import type { Entry } from '@safety/sync';
import { useMemo } from 'react';
import { useEntries, useMe, useRows } from '../../core';
import { compareNames } from '../../ui';
import { useMembers } from '../people';
import { documents, owedOn, sendSignature, signOffs } from './offline';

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

export interface Owed extends Document {
  byMe?: ShownSignOff;
  /** The active members of the signed-in person's teams who have yet to sign it, by name. */
  byMembers: Member[];
}

/** The documents that the signed-in person or their teams have yet to sign, by title. */
export function useOwed(): Owed[] | undefined {
  const { id: myId } = useMe();
  const all = useDocuments();
  const shown = useSignOffs();
  const members = useMembers();
  return useMemo(() => {
    if (!all || !shown || !members) return undefined;
    return owedOn(all, shown)
      .map(({ document, owing }) => ({
        ...document,
        byMe: owing.find(({ userId }) => userId === myId),
        byMembers: owing
          .flatMap(({ userId }) => members.get(userId) ?? [])
          .filter(({ id, active }) => active && id !== myId)
          .sort((a, b) => compareNames(a.name, b.name)),
      }))
      .sort((a, b) => compareNames(a.title, b.title));
  }, [all, shown, members, myId]);
}
