import type { RuleSentence } from '@safety/language';
import Big from 'big.js';
import { MAX_DIGITS } from './numbers';

const DIVIDES_BY_ZERO = 'Cannot divide by zero.';
const TOO_LARGE = 'The result is too large.';
export const BAD_PLACES = 'Round to a whole number of places, from -15 to 15.';

/** What a formula gives: a number, null for a blank, or the sentence that says why it has none. */
export type Outcome = Big | null | RuleSentence;

const ZERO = new Big(0);
const MAX_PLACES = 20;
const MAX_EXPONENT = 30;

function isNumber(outcome: Outcome): outcome is Big {
  return typeof outcome === 'object' && outcome !== null;
}

/** Keeps every step to 50 digits. Otherwise a chain of squares would double its work each time. */
export function bounded(x: Big): Outcome {
  if (x.e >= MAX_EXPONENT) return TOO_LARGE;
  return x.c.length - x.e - 1 > MAX_PLACES ? x.round(MAX_PLACES) : x;
}

type Operation = (a: Outcome, b: Outcome) => Outcome;

/** A warning outranks a blank, so that it reaches every result that it spoils. */
function onNumbers(apply: (a: Big, b: Big) => Outcome): Operation {
  return (a, b) => {
    if (typeof a === 'string') return a;
    if (typeof b === 'string') return b;
    return a && b && apply(a, b);
  };
}

const add = onNumbers((a, b) => bounded(a.plus(b)));

export const operations: Partial<Record<string, Operation>> = {
  '+': add,
  '-': onNumbers((a, b) => bounded(a.minus(b))),
  '*': onNumbers((a, b) => bounded(a.times(b))),
  '/': onNumbers((a, b) => (b.eq(ZERO) ? DIVIDES_BY_ZERO : bounded(a.div(b)))),
};

export function negate(x: Outcome): Outcome {
  return isNumber(x) ? x.neg() : x;
}

export const addSkippingBlanks: Operation = (a, b) =>
  a === null || b === null ? (a ?? b) : add(a, b);

export function isPlaces(places: number): boolean {
  return Number.isInteger(places) && Math.abs(places) <= MAX_DIGITS;
}

export const round = onNumbers((x, n) => {
  const places = n.toNumber();
  if (!isPlaces(places)) return BAD_PLACES;
  // The last places of a quotient are inexact: 1 / 3 * 4.5 falls just short of the half that it is.
  return x.round(MAX_PLACES - 3).round(places, Big.roundHalfUp);
});

/** An outcome as a calculated field shows and stores it. */
export function resultOf(outcome: Outcome): { value: number | null; warning?: RuleSentence } {
  if (!isNumber(outcome)) return { value: null, warning: outcome ?? undefined };
  const kept = outcome.c.length > MAX_DIGITS ? outcome.prec(MAX_DIGITS) : outcome;
  return kept.e < MAX_DIGITS ? { value: kept.toNumber() + 0 } : { value: null, warning: TOO_LARGE };
}
