const DOUBLE_TAP_MS = 500;
const SAME_SPOT = 12;

interface Tap {
  pageX: number;
  pageY: number;
  /** When it was made, which a slow redraw puts well before it is handled: on a phone, and in a browser. */
  timestamp?: number;
  timeStamp?: number;
  /** A browser's own count of the clicks in a row. */
  detail?: number;
}

const NONE = { controlId: '', at: -Infinity, pageX: NaN, pageY: NaN };
let last = NONE;

/** Whether this is the second half of a double tap, landing on what the first half brought up. */
export function isStrayTap(controlId: string, tap: Tap): boolean {
  const { pageX, pageY, detail = 2 } = tap;
  const at = tap.timestamp ?? tap.timeStamp ?? NaN;
  const stray =
    detail > 1 &&
    controlId !== last.controlId &&
    at - last.at < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT;
  // A third tap is meant. A press from a keyboard or a screen reader has no place on the screen.
  if (stray) last = NONE;
  else if (pageX || pageY) last = { controlId, at, pageX, pageY };
  return stray;
}
