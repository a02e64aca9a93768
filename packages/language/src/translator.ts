import { createInstance, type i18n, type Resource } from 'i18next';

/** Keys are taken whole, since a sentence is full of dots and colons. */
export function createTranslator(resources: Resource = {}): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // Screens, mails and PDFs all keep text as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
