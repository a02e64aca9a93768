import { expect, test } from 'vitest';
import { addDays, canonicalTimeZone, dateIn, daysBetween } from './calendar';
import { capAt, editTime } from './instants';

test('one instant is a different day in different zones', () => {
  expect(dateIn('America/Los_Angeles', '2027-02-28T20:00:00.000Z')).toBe('2027-02-28');
  expect(dateIn('Pacific/Auckland', '2027-02-28T20:00:00.000Z')).toBe('2027-03-01');
});

test('days are counted across leap days and clock changes', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test.each([
  ['america/vancouver', 'America/Vancouver'],
  ['Mars/Olympus', null],
  ['+05:00', null],
])('the time zone %s is %s', (name, expected) => {
  expect(canonicalTimeZone(name)).toBe(expected);
});

test('a device time is capped at the server time, whatever its offset', () => {
  const now = '2027-03-01T10:00:00.000Z';
  expect(capAt('2027-03-01T12:00:00Z', now)).toBe(now);
  expect(capAt('2027-03-01T11:00:00+02:00', now)).toBe('2027-03-01T09:00:00.000Z');
});

test('an edit made with the clock at 1970 still follows the version that it changes', () => {
  expect(editTime('1970-01-01T00:00:00.000Z', '2027-03-01T10:00:00.000Z')).toBe(
    '2027-03-01T10:00:00.001Z',
  );
});

test.each(['0000-01-01T00:00:00+01:00', '0001-01-01T00:00:00Z'])(
  'the time %s of an unset clock is taken as 1970',
  (time) => {
    expect(capAt(time, '2027-03-01T00:00:00.000Z')).toBe('1970-01-01T00:00:00.000Z');
  },
);
