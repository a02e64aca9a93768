/** Offers a way to switch to a newer release. A phone's app is updated by its store instead. */
export const watchForUpdates: (onReady: (apply: () => void) => void) => void = () => undefined;
