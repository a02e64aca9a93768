import { toInstant } from '@safety/domain';
import { Secret, URI } from 'otpauth';
import { expect, test } from 'vitest';
import { newAuthenticator, openSecret, sealSecret, stepOf } from './authenticator';

const secret = Secret.fromUTF8('12345678901234567890').base32;

// Appendix B lists eight digits. A six-digit code is their last six.
test.each([
  [59, 0x1, '94287082'],
  [1111111109, 0x23523ec, '07081804'],
  [1111111111, 0x23523ed, '14050471'],
  [1234567890, 0x273ef07, '89005924'],
  [2000000000, 0x3f940aa, '69279037'],
  [20000000000, 0x27bc86aa, '65353130'],
])("RFC 6238's SHA-1 vector at %i seconds", (seconds, step, code) => {
  expect(stepOf(secret, code.slice(2), toInstant(seconds * 1000))).toBe(step);
  expect(stepOf(secret, code.slice(2), toInstant((seconds + 60) * 1000))).toBeNull();
});

test('a sealed secret opens only for its person, under its key', () => {
  const under = (SECRET_KEY) => ({ settings: { SECRET_KEY } });
  const sealed = sealSecret(under('one key'), { id: 'wren' }, secret);
  expect(openSecret(under('one key'), { id: 'wren' }, sealed)).toBe(secret);
  expect(openSecret(under('one key'), { id: 'cole' }, sealed)).toBeNull();
  expect(openSecret(under('another'), { id: 'wren' }, sealed)).toBeNull();
});

test("an organization's name stays a name in the authenticator's address", () => {
  const made = newAuthenticator({ organization: 'A&B: Søn?secret=X', email: 'a+b@example.com' });
  const parsed = URI.parse(made.uri);
  expect(parsed).toMatchObject({ issuer: 'A&B  Søn?secret=X', label: 'a+b@example.com' });
  expect(parsed.secret.base32).toBe(made.secret);
});
