import { expect, test } from 'vitest';
import { isStrayTap } from './stray-tap';

const tap = (control, timestamp, pageY = 600) =>
  isStrayTap(control, { pageX: 200, pageY, timestamp });

test('a double tap does not reach the next screen, but tapping on and on does', () => {
  const strays = ['start', 'help', 'help', 'help'].map((control, n) => tap(control, n * 160));
  expect(strays).toEqual([false, true, false, false]);
  expect(tap('elsewhere', 600, 500)).toBe(false);
});

test('a slow double tap is one too, and a later tap is not', () => {
  expect([tap('start', 10_000), tap('help', 10_450)]).toEqual([false, true]);
  expect([tap('start', 20_000), tap('help', 20_500)]).toEqual([false, false]);
});
