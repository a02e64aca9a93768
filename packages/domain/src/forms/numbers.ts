import Big from 'big.js';
import { refuse, type Reading } from './field';

export type DecimalMark = '.' | ',';

export const decimalMarkOf = (locale: string): DecimalMark =>
  (0.5).toLocaleString(locale).includes(',') ? ',' : '.';

/** A JSON number holds any decimal of this many digits exactly. */
export const MAX_DIGITS = 15;

const PLAIN = /^-?(\d+(\.\d*)?|\.\d+)$/;
const DOT_FOR_THOUSANDS = /^-?[1-9]\d{0,2}\.\d{3}$/;

const tooManyDigits = refuse('Use at most {{max}} digits.', { max: MAX_DIGITS });

function inRange(value: number): Reading {
  // Adding zero turns -0 into 0.
  return Math.abs(value) < 10 ** MAX_DIGITS ? { value: value + 0 } : tooManyDigits;
}

/**
 * Reads a number as someone whose language uses `mark` typed it. Some keypads have only a dot, so
 * that is taken everywhere, unless it could be separating thousands.
 */
export function readNumber(answer: string | number | boolean, mark: DecimalMark): Reading {
  if (typeof answer === 'number') return inRange(answer);
  const typed = String(answer).trim().replace('−', '-');
  const plain = typed.replace(mark, '.');
  if (!PLAIN.test(plain) || (mark === ',' && DOT_FOR_THOUSANDS.test(typed))) {
    return refuse('Enter a number, such as {{example}}.', { example: formatNumber(1234.5, mark) });
  }
  const value = Number(plain);
  return Number.isFinite(value) && new Big(plain).eq(value) ? inRange(value) : tooManyDigits;
}

/** The text that `readNumber` reads back as the same number: no exponent, and no grouping. */
export function formatNumber(value: number, mark: DecimalMark): string {
  return new Big(value).toFixed().replace('.', mark);
}
