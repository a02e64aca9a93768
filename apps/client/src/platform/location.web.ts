import type { Fix, LocationProblem } from './location';

export function watchLocation(
  onFix: (fix: Fix) => void,
  onProblem: (problem: LocationProblem) => void,
): () => void {
  const id = navigator.geolocation.watchPosition(
    onFix,
    (error) => onProblem(error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable'),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}
