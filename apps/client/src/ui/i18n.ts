import type { Problem } from '@safety/contract';
import type { DecimalMark } from '@safety/domain';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** The device's language and region, which decide how dates and numbers are written. */
export const locale = getLocales()[0].languageTag;
export const decimalMark: DecimalMark = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

const i18n = createInstance();
void i18n.init({
  lng: locale,
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React keeps text as text.
  interpolation: { escapeValue: false },
});

type Strings = Record<string, string>;
type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type Translate<S extends Strings> = (
  key: Singular<keyof S>,
  values?: Record<string, string | number>,
) => string;

/** Registers a feature's strings by language, and returns the hook that reads them. */
export function defineStrings<S extends Strings>(
  namespace: string,
  languages: { en: S } & Record<string, NoInfer<S>>,
): (language?: string) => Translate<S> {
  for (const [language, strings] of Object.entries(languages)) {
    i18n.addResourceBundle(language, namespace, strings);
  }
  return function useStrings(language) {
    return useTranslation(namespace, { i18n, lng: language }).t as Translate<S>;
  };
}

/** Translates the sentences that the server and the shared rules give. Each is its own key. */
export function useProblemText(): (problem: Problem) => string {
  const { t } = useTranslation('problems', { i18n });
  return useCallback(({ message, values }) => t(message, { replace: values }), [t]);
}
