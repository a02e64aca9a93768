import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationSubscription,
} from 'expo-location';
import { onWake } from './wake';

export interface Fix {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  /** By the device's clock. The first fix may be an old one. */
  timestamp: number;
}

export type LocationProblem = 'refused' | 'unavailable';

const PACE = { accuracy: Accuracy.High, timeInterval: 30_000, distanceInterval: 0 };

/** Asks for permission, and gives fixes while the app is in front, until the returned function is called. */
export function watchLocation(
  onFix: (fix: Fix) => void,
  onProblem: (problem: LocationProblem) => void,
): () => void {
  let stopped = false;
  let broken = false;
  async function begin(mayAsk: boolean): Promise<LocationSubscription | undefined> {
    try {
      const permission = mayAsk ? requestForegroundPermissionsAsync : getForegroundPermissionsAsync;
      const { granted } = await permission();
      if (stopped) return undefined;
      if (!granted) return void onProblem('refused');
      const options = { ...PACE, mayShowUserSettingsDialog: mayAsk };
      broken = false;
      return await watchPositionAsync(options, onFix, () => {
        // iOS ends a watch at its first error, such as location being switched off.
        broken = true;
        onProblem('unavailable');
      });
    } catch {
      return void onProblem('unavailable');
    }
  }

  let watching = begin(true);
  // The worker may be coming back from the settings, having allowed it there.
  const stopWaking = onWake(() => {
    watching = watching.then((subscription) => {
      if (subscription && !broken) return subscription;
      subscription?.remove();
      return begin(false);
    });
  });
  return () => {
    stopped = true;
    stopWaking();
    void watching.then((subscription) => subscription?.remove());
  };
}
