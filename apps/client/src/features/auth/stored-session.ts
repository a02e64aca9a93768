import type { OfflineAge } from '@safety/domain';
import { vault } from '../../platform/vault';

export interface StoredSession {
  /** Tells one sign-in from the same person's next. Unlike the token, a renewal leaves it as it is. */
  id: string;
  token: string;
  userId: string;
  age: OfflineAge;
}

async function read<T>(key: string): Promise<T | null> {
  return JSON.parse((await vault.read(key)) ?? 'null') as T | null;
}

export const storedSession = {
  read: (): Promise<StoredSession | null> => read('session'),
  write: (session: StoredSession): Promise<void> => vault.write('session', JSON.stringify(session)),
  remove: (): Promise<void> => vault.remove('session'),
};

type Counts = Record<string, number | undefined>;

/** How many items each signed-out account has left unsent. Only the numbers are shared between accounts. */
export const unsentCounts = {
  async total(): Promise<number> {
    const counts = Object.values((await read<Counts>('unsent')) ?? {});
    return counts.reduce<number>((sum, count = 0) => sum + count, 0);
  },
  async set(userId: string, count: number): Promise<void> {
    const counts: Counts = { ...(await read<Counts>('unsent')), [userId]: count || undefined };
    await vault.write('unsent', JSON.stringify(counts));
  },
};
