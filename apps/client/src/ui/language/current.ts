import { decimalMarkOf, type DecimalMark } from '@safety/domain';
import { createTranslator, languageOf, type Language } from '@safety/language';
import { getLocales } from 'expo-localization';

const preferred = getLocales();
const [device] = preferred;
/** A Xiaomi phone gives its maker's own setting, unchecked, and `Intl` throws on what is no region. */
const [region] = /^([A-Z]{2}|\d{3})$/i.exec(device.regionCode ?? '') ?? [];

/** The first of the device's languages that the app has. */
export const deviceLanguage: Language =
  preferred.map(({ languageTag }) => languageOf(languageTag)).find(Boolean) ?? 'en';

type Catalogs = [{ default: Record<string, object> }, { default: object }];

/** Fetched on use, so that nobody downloads a language that they do not read. */
const CATALOGS: Record<Exclude<Language, 'en'>, () => Promise<Catalogs>> = {
  fr: () =>
    Promise.all([
      import('@safety/language/fr/screens.json'),
      import('@safety/language/fr/rules.json'),
    ]),
  es: () =>
    Promise.all([
      import('@safety/language/es/screens.json'),
      import('@safety/language/es/rules.json'),
    ]),
};

export const translator = createTranslator();

/** Never rejects: English is better than no screen, least of all no "I need help". */
export async function loadLanguage(language: Language): Promise<void> {
  if (language === 'en' || translator.hasResourceBundle(language, 'rules')) return;
  const [screens, rules] = await CATALOGS[language]().catch(() => []);
  if (!screens || !rules) return;
  for (const [namespace, strings] of Object.entries({ ...screens.default, rules: rules.default })) {
    translator.addResourceBundle(language, namespace, strings);
  }
}

let shown = deviceLanguage;

export const currentLanguage = (): Language => shown;

/** For `LanguageProvider` alone, which then draws the app again. */
export function setCurrentLanguage(language: Language): void {
  shown = language;
}

/** The app's language in the device's region, which decides how dates and numbers are written. */
export const currentLocale = (): string => (region ? `${shown}-${region}` : shown);

/** Keeps what is costly to make, such as an `Intl` format, until the locale or the time zone changes. */
export function perLocale<T>(make: (locale: string) => T): () => T {
  let kept: { key: string; value: T } | undefined;
  return () => {
    const key = `${shown} ${new Date().getTimezoneOffset()}`;
    if (kept?.key !== key) kept = { key, value: make(currentLocale()) };
    return kept.value;
  };
}

/** A comma if the language or the device's keypad has one. A dot is then understood as well. */
export const decimalMark = perLocale<DecimalMark>((locale) =>
  device.decimalSeparator === ',' ? ',' : decimalMarkOf(locale),
);
