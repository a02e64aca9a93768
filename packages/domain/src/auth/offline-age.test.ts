import { expect, test } from 'vitest';
import { DAY } from '../time/instants';
import { advanceAge, freshAge } from './offline-age';

const start = Date.parse('2027-03-01T00:00:00Z');

test.each([
  ['time passes', [start + 10 * DAY, start + 29 * DAY], 29],
  ['the clock is set to 1970 and runs on', [start + 20 * DAY, 0, 11 * DAY], 31],
  ['the clock is set to 1970 and put right', [start + DAY, 0, start + 3 * DAY], 3],
  ['the clock is set back a week', [start + 20 * DAY, start + 13 * DAY, start + 24 * DAY], 31],
])('the age of a sign-in when %s', (_, readings, days) => {
  expect(readings.reduce(advanceAge, freshAge(start)).ageMs).toBe(days * DAY);
});
