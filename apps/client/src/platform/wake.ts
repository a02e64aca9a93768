import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/**
 * Calls `listener` when the app returns to the front or the network changes. What the system says
 * of the network is only a reason to try: our server's answer decides.
 */
export function onWake(listener: () => void): () => void {
  const subscriptions = [
    addNetworkStateListener(() => listener()),
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
