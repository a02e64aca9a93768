import type { Contact } from '@safety/contract';
import type { Instant } from '@safety/domain';
import type { Language } from '@safety/language';
import { useEffect } from 'react';
import { vault } from '../../../platform/vault';

/** What Sign in must still be able to say after a sign-out has cleared the account's store. */
export interface SignInNote {
  state: 'helpUnsent' | 'starting' | 'alert' | 'running';
  dueAt: Instant | null;
  /** Undefined until the responders are known. The stored one then stays. */
  contact?: Contact | null;
}

/** With the language in which its worker reads the app. */
export type KeptNote = SignInNote & { language: Language };

const KEY = 'lone-worker';

export async function readSignInNote(): Promise<KeptNote | null> {
  return JSON.parse((await vault.read(KEY)) ?? 'null') as KeptNote | null;
}

export const dropSignInNote = (): Promise<void> => vault.remove(KEY);

/** Written ahead of time, since a sign-out can come at any moment. Undefined leaves it as it is. */
export function useKeptSignInNote(note: SignInNote | null | undefined, language: Language): void {
  const json = note && JSON.stringify({ ...note, language });
  useEffect(() => {
    if (json === undefined) return;
    if (json === null) return void dropSignInNote().catch(() => undefined);
    let isLatest = true;
    readSignInNote()
      .catch(() => null)
      .then((stored) => {
        const kept = { contact: stored?.contact, ...(JSON.parse(json) as KeptNote) };
        return isLatest ? vault.write(KEY, JSON.stringify(kept)) : undefined;
      })
      .catch(() => undefined);
    return () => void (isLatest = false);
  }, [json]);
}
