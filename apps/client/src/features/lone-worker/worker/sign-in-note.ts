import type { Contact } from '@safety/contract';
import type { Instant } from '@safety/domain';
import { useEffect } from 'react';
import { vault } from '../../../platform/vault';

/** What Sign in must still be able to say after a sign-out has cleared the account's store. */
export interface SignInNote {
  state: 'helpUnsent' | 'starting' | 'alert' | 'running';
  dueAt: Instant | null;
  contact: Contact | null;
}

const KEY = 'lone-worker';

export async function readSignInNote(): Promise<SignInNote | null> {
  return JSON.parse((await vault.read(KEY)) ?? 'null') as SignInNote | null;
}

export const dropSignInNote = (): Promise<void> => vault.remove(KEY);

/** Written ahead of time, since a sign-out can come at any moment. Undefined leaves it as it is. */
export function useKeptSignInNote(note: SignInNote | null | undefined): void {
  const json = note && JSON.stringify(note);
  useEffect(() => {
    if (json === undefined) return;
    (json ? vault.write(KEY, json) : dropSignInNote()).catch(() => undefined);
  }, [json]);
}
