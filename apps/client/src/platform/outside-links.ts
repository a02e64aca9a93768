import { Linking } from 'react-native';

/** Hands a `tel:`, `sms:` or web address to the app that deals with it. */
export async function openOutside(url: string): Promise<void> {
  await Linking.openURL(url);
}
