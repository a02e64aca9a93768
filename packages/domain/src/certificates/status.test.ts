import { expect, test } from 'vitest';
import { dateIn } from '../time/calendar';
import { certificateStatus } from './status';

// 1 March at 20:00 in Vancouver, when it is already 2 March in UTC.
const today = dateIn('America/Vancouver', '2027-03-02T04:00:00.000Z');

test.each([
  ['2027-02-28', 'expired'],
  ['2027-03-01', 'expiring'],
  ['2027-03-31', 'expiring'],
  ['2027-04-01', 'valid'],
  [null, 'valid'],
])('on the evening of 1 March in Vancouver, an expiry of %s is %s', (expiresOn, status) => {
  expect(certificateStatus(expiresOn, today)).toBe(status);
});
