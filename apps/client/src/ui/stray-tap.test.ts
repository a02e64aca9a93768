import { expect, onTestFinished, test, vi } from 'vitest';
import { isStrayTap } from './stray-tap';

test('a double tap does not reach the next screen, but tapping on and on does', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const spot = { pageX: 200, pageY: 600 };
  const strays = ['start', 'help', 'help', 'help'].map((control) => {
    vi.advanceTimersByTime(160);
    return isStrayTap(control, spot);
  });
  expect(strays).toEqual([false, true, false, false]);
  expect(isStrayTap('elsewhere', { pageX: 200, pageY: 500 })).toBe(false);
});
