const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 12;

interface Tap {
  pageX: number;
  pageY: number;
  /** A browser's own count of the clicks in a row. */
  detail?: number;
}

let last = { controlId: '', at: -Infinity, pageX: NaN, pageY: NaN };

/** Whether this is the second half of a double tap, landing on what the first half brought up. */
export function isStrayTap(controlId: string, { pageX, pageY, detail = 2 }: Tap): boolean {
  const at = performance.now();
  const stray =
    detail > 1 &&
    controlId !== last.controlId &&
    at - last.at < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT;
  // A press from a keyboard or a screen reader has no place on the screen.
  if (!stray && (pageX || pageY)) last = { controlId, at, pageX, pageY };
  return stray;
}
