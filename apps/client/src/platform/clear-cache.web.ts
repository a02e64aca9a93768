/** A browser keeps no copy of what is picked, and its downloads are the person's own. */
export const clearCache = (): void => undefined;
