/** Tells a browser's screen reader which voice to use. A phone's goes by the system. */
export const declarePageLanguage: (locale: string) => void = () => undefined;
