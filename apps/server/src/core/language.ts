import { decimalMarkOf, type CalendarDate, type DecimalMark } from '@safety/domain';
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
  /** Whichever of the two sentences goes with this `{{count}}`. */
  plural: (count: number, one: Sentence, other: Sentence, values?: Values) => string;
  /** That of the reader's region, where a request names one: Mexico has a dot, and Chile a comma. */
  decimalMark: () => DecimalMark;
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
  const plurals = new Intl.PluralRules(locale);
  const plural: Translate['plural'] = (count, one, other, values) =>
    say(plurals.select(count) === 'one' ? one : other, { ...values, count });
  const decimalMark = (): DecimalMark => decimalMarkOf(locale);
  return Object.assign(say, { language, locale, date, plural, decimalMark });
}

/** A request's context has the caller's as `t`. A mail takes its recipient's from here. */
export const inLanguage: Record<Language, Translate> = {
  en: speaking('en', 'en-GB'),
  fr: speaking('fr', 'fr'),
  es: speaking('es', 'es'),
};

/** For knowing our own words again, whoever they were written for. */
export function inEveryLanguage(sentence: Sentence): string[] {
  return Object.values(inLanguage).map((t) => t(sentence));
}

/** For a long task: a sentence that has no values is looked up once, and not for each row. */
export function remembering(t: Translate): Translate {
  const said = new Map<Sentence, string>();
  function say(words: Words, values?: Values): string {
    if (typeof words !== 'string') return say(words.message, words.values);
    if (values) return t(words, values);
    const text = said.get(words) ?? t(words);
    said.set(words, text);
    return text;
  }
  return Object.assign(say, t);
}
