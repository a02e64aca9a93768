// A browser has two ways out of a screen that the router does not ask about. A phone has none.
type Release = () => void;

export const guardTabClose: () => Release = () => () => undefined;
export const guardBrowserBack: (mayLeave: () => Promise<boolean>) => Release = () => () =>
  undefined;
