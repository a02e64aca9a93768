import { Platform } from 'react-native';

/** How this device appears in its user's list of sign-ins. */
export function deviceName(): string | undefined {
  if (Platform.OS === 'android') return `${Platform.constants.Model} · Android`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
