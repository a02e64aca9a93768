export function declarePageLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
