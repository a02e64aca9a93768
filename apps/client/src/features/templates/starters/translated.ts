import type { FieldDef } from '@safety/domain';
import type { Language } from '@safety/language';
import es from '@safety/language/es/starters.json';
import fr from '@safety/language/fr/starters.json';
import { STARTERS } from '.';
import type { Starter } from './parts';

/** The starters with each of their texts put through `say`. Keys and formulas stay as they are. */
export function rewordStarters(language: Language, say: (english: string) => string): Starter[] {
  function reword({ label, help, options, showIf, fields, ...field }: FieldDef): FieldDef {
    const answers = showIf?.value;
    return {
      ...field,
      label: say(label),
      ...(help && { help: say(help) }),
      ...(options && { options: options.map(say) }),
      ...(showIf && {
        showIf: Array.isArray(answers) ? { ...showIf, value: answers.map(say) } : showIf,
      }),
      ...(fields && { fields: fields.map(reword) }),
    };
  }
  return STARTERS.map(({ id, title, summary, fields }) => ({
    id,
    language,
    title: say(title),
    summary: say(summary),
    fields: fields.map(reword),
  }));
}

const from =
  (catalog: Record<string, string>) =>
  (english: string): string =>
    catalog[english] ?? english;

export const STARTERS_IN: Record<Language, Starter[]> = {
  en: STARTERS,
  fr: rewordStarters('fr', from(fr)),
  es: rewordStarters('es', from(es)),
};
