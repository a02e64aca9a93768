/** Names the browser's tab. A phone has none. */
export const usePageTitle: (title: string | undefined) => void = () => undefined;
