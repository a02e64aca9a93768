import { canonicalTimeZone } from '@safety/domain';
import { expect, test } from 'vitest';
import { nameAmong } from './time-zone';

const CURRENT = ['America/Argentina/Buenos_Aires', 'Asia/Kolkata', 'Europe/Kyiv', 'Europe/Paris'];

test.each(CURRENT)('%s is found in zone data that have no old names', (name) => {
  expect(nameAmong(['Factory', ...CURRENT], canonicalTimeZone(name))).toBe(name);
});
