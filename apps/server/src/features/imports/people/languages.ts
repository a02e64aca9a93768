import type { User } from '@safety/contract';
import type { Language } from '@safety/language';
import type { ImportJob } from '../importer';
import { valueIn } from '../roster';
import type { SheetRow } from '../sheets/header-row';
import { languageIn } from '../sheets/words';

/** The language that a row gives a person, if it gives one. */
type LanguageFor = (row: SheetRow, before: User | undefined) => Language | undefined;

/** Whoever has joined has a language of their own, which a nightly feed must not keep undoing. */
export async function readLanguages({ context, table, ledger }: ImportJob): Promise<LanguageFor> {
  if (!table.column('language')) return () => undefined;
  const accounts = await context.db
    .selectFrom('credentials')
    .select('userId')
    .where('orgId', '=', context.orgId)
    .execute();
  const joined = new Set(accounts.map(({ userId }) => userId));
  return (row, before) => {
    const text = valueIn(table, row, 'language');
    if (!text || (before && (before.languageChosen || joined.has(before.id)))) return undefined;
    const language = languageIn(text);
    if (!language) ledger.note(row, 'language', 'The app lacks this language, so it is left out.');
    return language;
  };
}
