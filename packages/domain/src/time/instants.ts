/** A moment in time, as ISO 8601 text in UTC. Instants in this form sort as text. */
export type Instant = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function later(instant: Instant, byMs: number): Instant {
  return toInstant(Date.parse(instant) + byMs);
}

/** A device's clock may be wrong, but nothing happens after the server has heard of it, or before 1970. */
export function capAt(deviceTime: string, now: Instant): Instant {
  return toInstant(Math.min(Math.max(Date.parse(deviceTime), 0), Date.parse(now)));
}

/** The time of an edit. It follows the version that it changes, even if the clock was set back. */
export function editTime(now: Instant, previous: Instant | undefined): Instant {
  return previous === undefined || now > previous ? now : later(previous, 1);
}
