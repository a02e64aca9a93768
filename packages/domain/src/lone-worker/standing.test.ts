import { expect, test } from 'vitest';
import { repeatsCall, standingOf } from '.';

const at = (time) => `2027-03-01T${time}:00.000Z`;
const active = { state: 'active', dueAt: at('10:15'), endsAt: null, acknowledgedByName: null };
const answered = { ...active, state: 'alert', acknowledgedByName: 'Sam' };

test.each([
  [null, null, {}, '10:00'],
  ['starting', null, { unsent: ['start', 'checkIn'] }, '10:00'],
  ['refused', null, { unsent: ['start'], refused: true }, '10:00'],
  ['helpUnsent', null, { unsent: ['start', 'help'], refused: true }, '10:00'],
  ['helpUnsent', answered, { unsent: ['help', 'checkIn'] }, '10:00'],
  ['stopped', null, { endedElsewhere: true }, '10:00'],
  ['checkInUnsent', active, { unsent: ['checkIn'] }, '10:00'],
  ['endUnsent', active, { unsent: ['checkIn', 'end'] }, '10:00'],
  ['nobody', active, { responders: 0 }, '10:00'],
  ['monitored', active, {}, '10:14'],
  ['monitored', { ...active, endsAt: at('10:16') }, {}, '10:14'],
  ['lastInterval', { ...active, endsAt: at('10:15') }, {}, '10:14'],
  ['due', active, {}, '10:15'],
  ['overdue', active, {}, '10:25'],
  ['overdue', active, {}, '12:00'],
  ['overdue', { ...active, state: 'overdue' }, {}, '10:00'],
  ['endTime', { ...active, endsAt: at('10:15') }, {}, '10:15'],
  ['alerted', { ...active, state: 'alert' }, {}, '10:00'],
  ['acknowledged', answered, {}, '10:00'],
])('%s for %j with %j at %s', (standing, session, device, time) => {
  expect(standingOf(session, { unsent: [], ...device }, at(time))).toBe(standing);
});

test.each([
  ['10:00', true],
  ['10:01', false],
  ['09:00', false],
])('a tap at %s repeats the unconfirmed call of 10:00: %s', (time, repeats) => {
  expect(repeatsCall(at('10:00'), at(time))).toBe(repeats);
});
