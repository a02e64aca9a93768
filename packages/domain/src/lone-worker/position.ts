import { MINUTE, type Instant } from '../time/instants';

/** How long ago, in whole minutes: "0 min", "2 h", "2 h 5 min". */
export function ageText(then: Instant, now: Instant): string {
  const total = Math.max(0, Math.floor((Date.parse(now) - Date.parse(then)) / MINUTE));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

interface Point {
  lat: number;
  lng: number;
}

/** To about a metre, for reading out to a dispatcher. */
export function coordinatesText({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function mapUrl(point: Point): string {
  const query = encodeURIComponent(coordinatesText(point).replace(' ', ''));
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}
