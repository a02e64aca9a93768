import { createContext, use } from 'react';
import { defineStrings } from '../../ui';
import { en } from './languages/en';
import { es } from './languages/es';
import { fr } from './languages/fr';

const LANGUAGES = { en, fr, es };
const useStringsIn = defineStrings('assistant', LANGUAGES);

/** Inside the panel, the form's language. Outside it, the device's. */
export const LanguageContext = createContext<string | undefined>(undefined);

export function panelLanguage(formLanguage: string): string {
  const [primary] = formLanguage.toLowerCase().split('-');
  return Object.keys(LANGUAGES).find((language) => language === primary) ?? 'en';
}

export const useStrings = (): ReturnType<typeof useStringsIn> => useStringsIn(use(LanguageContext));
