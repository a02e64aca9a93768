import { accountFeed, updateProfile, type User } from '@safety/contract';
import type { Language } from '@safety/language';
import { command, feedCollection, put, type OfflineFeature } from '@safety/sync';
import { deviceLanguage } from '../ui/language/current';
import { useEntries } from './rows';
import { useSync } from './sync-context';

const chooseLanguage = command({
  name: 'chooseLanguage',
  version: 1,
  endpoint: updateProfile,
  record: () => 'language',
  replacesFailed: true,
  settle: (me) => [put(feedCollection(accountFeed), me)],
});

export const languageOffline: OfflineFeature = { commands: [chooseLanguage] };

/** The language that this person has chosen for all their devices. Null follows each device. */
export function useLanguageChoice(me: User | undefined): Language | null {
  const { language, languageChosen } = useEntries(chooseLanguage).at(-1)?.input.body ?? me ?? {};
  return (languageChosen && language) || null;
}

export function useChooseLanguage(): (choice: Language | null) => Promise<unknown> {
  const sync = useSync();
  return (choice) =>
    sync.enqueue(chooseLanguage, {
      body: { language: choice ?? deviceLanguage, languageChosen: choice !== null },
    });
}
