import { openKeyValues } from './key-values.web';

const values = openKeyValues<string>('vault');

export const vault = {
  read: async (key: string): Promise<string | null> => (await values.get(key)) ?? null,
  write: (key: string, value: string): Promise<void> => values.write([[key, value]]),
  remove: (key: string): Promise<void> => values.write([[key, null]]),
};
