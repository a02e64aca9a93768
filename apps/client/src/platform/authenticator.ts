import { Linking } from 'react-native';

/** Hands an `otpauth:` address to the authenticator app, and rejects if there is none. Null at a desk. */
export const openAuthenticator: ((uri: string) => Promise<unknown>) | null = (uri) =>
  Linking.openURL(uri);
