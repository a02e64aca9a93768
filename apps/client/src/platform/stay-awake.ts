import { useKeepAwake } from 'expo-keep-awake';

/** While this is drawn the screen does not lock by itself. A locked phone stops the app's timers. */
export function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
