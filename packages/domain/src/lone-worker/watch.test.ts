import { expect, test } from 'vitest';
import {
  afterAlertClosed,
  afterCheckIn,
  afterEnd,
  afterHelp,
  ageText,
  beginWatch,
  reminderTimes,
} from '.';

const at = (time) => time && `2027-03-01T${time}:00.000Z`;
const begun = (endsAt = null) => beginWatch({ intervalMin: 15, endsAt: at(endsAt) }, at('10:00'));
const calling = (endsAt) => ({ ...begun(endsAt), ...afterHelp(begun(endsAt), at('10:10')) });

test.each([
  // end time, tapped, arrived, due, state
  [null, '10:05', '10:05', '10:20', 'active'],
  [null, '10:05', '10:29', '10:20', 'active'],
  [null, '10:05', '10:30', '10:20', 'overdue'],
  [null, '09:00', '10:05', '10:15', 'active'],
  ['10:18', '10:05', '10:05', '10:18', 'active'],
  ['10:18', '10:30', '10:30', '10:18', 'overdue'],
])('ending at %s, a check-in of %s arriving at %s is due at %s', (end, tap, now, due, state) => {
  expect(afterCheckIn(begun(end), { tappedAt: at(tap) }, at(now))).toMatchObject({
    dueAt: at(due),
    state,
  });
});

test('a worker who keeps working gives up the end time', () => {
  const tap = { tappedAt: at('10:20'), keepWorking: true };
  expect(afterCheckIn(begun('10:18'), tap, at('10:20'))).toMatchObject({
    endsAt: null,
    dueAt: at('10:35'),
  });
});

test('during an alert, ending is only a request, and not even that if it was tapped before', () => {
  expect(afterEnd(calling(), at('10:11'), at('10:12'))).toEqual({ finishedAt: at('10:11') });
  expect(afterEnd(calling(), at('10:09'), at('10:12'))).toEqual({});
});

test.each([
  ['10:30', null, '11:15'],
  ['11:10', '11:10', '11:10'],
])('resuming at 11:00 a session that ends at %s', (end, endsAt, due) => {
  expect(afterAlertClosed(calling(end), true, at('11:00'))).toMatchObject({
    state: 'active',
    endsAt: at(endsAt),
    dueAt: at(due),
  });
});

test('reminders run from the due time to the alert', () => {
  expect(reminderTimes(at('10:15'))).toEqual(
    ['10:15', '10:20', '10:25', '10:30', '10:33', '10:35'].map(at),
  );
});

test.each([
  ['11:05', '0 min'],
  ['10:01', '59 min'],
  ['09:00', '2 h'],
  ['08:55', '2 h 5 min'],
])('at 11:00, %s was %s ago', (then, text) => {
  expect(ageText(at(then), at('11:00'))).toBe(text);
});
