import type { CalendarDate } from '@safety/domain';
import {
  createTranslator,
  type Language,
  type Phrase,
  type Sentence,
  type Values,
} from '@safety/language';
import esRules from '@safety/language/es/rules.json' with { type: 'json' };
import esServer from '@safety/language/es/server.json' with { type: 'json' };
import frRules from '@safety/language/fr/rules.json' with { type: 'json' };
import frServer from '@safety/language/fr/server.json' with { type: 'json' };

/** Something to say, before it is known in which language. */
export type Words = Sentence | Phrase;

/** Writes for one reader. */
export interface Translate {
  (words: Words, values?: Values): string;
  language: Language;
  /** For `Intl`. */
  locale: string;
  /** With the month in words, so that no reader can take it for the day. */
  date: (date: CalendarDate) => string;
}

const translator = createTranslator({
  fr: { translation: { ...frRules, ...frServer } },
  es: { translation: { ...esRules, ...esServer } },
});

function speaking(language: Language, locale: string): Translate {
  // A calendar date parses as midnight in UTC, so only UTC gives the same day back.
  const dates = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const say = (words: Words, values?: Values): string =>
    typeof words === 'string'
      ? translator.t(words, { lng: locale, replace: values })
      : say(words.message, words.values);
  const date = (day: CalendarDate): string => dates.format(new Date(day));
  return Object.assign(say, { language, locale, date });
}

/** A request's context has the caller's as `t`. A mail takes its recipient's from here. */
export const inLanguage: Record<Language, Translate> = {
  en: speaking('en', 'en-GB'),
  fr: speaking('fr', 'fr'),
  es: speaking('es', 'es'),
};
