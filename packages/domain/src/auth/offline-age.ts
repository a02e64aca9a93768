import { DAY } from '../time/instants';

/** How long a sign-in lasts after its last renewal, on the server and offline. */
export const SESSION_LIFETIME_MS = 30 * DAY;

/** The time since a sign-in was renewed, by a device clock that anyone can change. */
export interface OfflineAge {
  renewedAt: number;
  seenAt: number;
  ageMs: number;
}

export function freshAge(now: number): OfflineAge {
  return { renewedAt: now, seenAt: now, ageMs: 0 };
}

/**
 * Adds the time that has passed. Setting the clock back takes nothing off, and putting a clock
 * right again is not mistaken for decades offline.
 */
export function advanceAge({ renewedAt, seenAt, ageMs }: OfflineAge, now: number): OfflineAge {
  const putRight = seenAt < renewedAt && now >= renewedAt;
  return {
    renewedAt,
    seenAt: now,
    ageMs: putRight ? Math.max(ageMs, now - renewedAt) : ageMs + Math.max(0, now - seenAt),
  };
}
