// A browser does not tell whether an app took the address.
export const openAuthenticator = matchMedia('(pointer: coarse)').matches
  ? (uri: string): Promise<unknown> => Promise.resolve(location.assign(uri))
  : null;
