import type { Contact } from '@safety/contract';
import type { Instant } from '@safety/domain';
import type { Language } from '@safety/language';
import { serialQueue } from '@safety/sync';
import { useEffect } from 'react';
import { vault } from '../../../platform/vault';

/** What Sign in must still be able to say after a sign-out has cleared the account's store. */
export interface SignInNote {
  state: 'helpUnsent' | 'starting' | 'alert' | 'running';
  dueAt: Instant | null;
  /** Undefined until the responders are known. The stored one then stays. */
  contact?: Contact | null;
}

interface Worker {
  userId: string;
  name: string;
  language: Language;
}

export type KeptNote = SignInNote & Worker;

const KEY = 'lone-worker-notes';
const inTurn = serialQueue();

/** One for each worker who has left a session on this device: unsent help first, then the latest. */
export async function readSignInNotes(): Promise<KeptNote[]> {
  return JSON.parse((await vault.read(KEY)) ?? '[]') as KeptNote[];
}

/** Replaces or drops this worker's note, and answers all that there are then. */
export function keepSignInNote(userId: string, note: KeptNote | null): Promise<KeptNote[]> {
  return inTurn(async () => {
    const stored = await readSignInNotes();
    const own = stored.find((one) => one.userId === userId);
    const others = stored.filter((one) => one !== own);
    const notes = note ? [{ contact: own?.contact, ...note }, ...others] : others;
    notes.sort((a, b) => Number(b.state === 'helpUnsent') - Number(a.state === 'helpUnsent'));
    if (note ?? own) await vault.write(KEY, JSON.stringify(notes));
    return notes;
  });
}

/** Written ahead of time, since a sign-out can come at any moment. Undefined leaves it as it is. */
export function useKeptSignInNote(note: SignInNote | null | undefined, worker: Worker): void {
  const { userId } = worker;
  const json = note !== undefined && JSON.stringify(note && { ...note, ...worker });
  useEffect(() => {
    if (json) keepSignInNote(userId, JSON.parse(json) as KeptNote | null).catch(() => undefined);
  }, [userId, json]);
}
