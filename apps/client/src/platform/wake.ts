import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';

export function onReturnToFront(listener: () => void): () => void {
  const changes = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => changes.remove();
}

/**
 * Calls `listener` when the app returns to the front or the network changes. What the system says
 * of the network is only a reason to try: our server's answer decides.
 */
export function onWake(listener: () => void): () => void {
  let last = '';
  const changes = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const network = [type, isConnected, isInternetReachable].join();
    // Android also reports each change in the signal's strength, which would undo every backoff.
    if (Platform.OS === 'android' && network === last) return;
    last = network;
    listener();
  });
  const stopReturns = onReturnToFront(listener);
  return () => {
    changes.remove();
    stopReturns();
  };
}

/** Calls `tick` at this interval and whenever the app wakes, until the returned function is called. */
export function every(ms: number, tick: () => void): () => void {
  const timer = setInterval(tick, ms);
  const stopWaking = onWake(tick);
  return () => {
    clearInterval(timer);
    stopWaking();
  };
}
