import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Instant } from '@safety/domain';
import { Secret, TOTP } from 'otpauth';
import type { Services } from '../../core/context';
import { deriveKey } from '../../core/tokens';
import type { Account, Person } from './accounts';

export function newAuthenticator({ organization, email }: Account): {
  secret: string;
  uri: string;
} {
  const secret = new Secret({ size: 20 });
  // Apps split the label at a colon, and a long name makes a QR code too dense to scan.
  const issuer = Array.from(organization.replaceAll(':', ' ')).slice(0, 30).join('').trim();
  return { secret: secret.base32, uri: new TOTP({ issuer, label: email, secret }).toString() };
}

/** The time step that `code` belongs to, if that is the present one or next to it; else null. */
export function stepOf(secret: string, code: string, now: Instant): number | null {
  const totp = new TOTP({ secret });
  const timestamp = Date.parse(now);
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  return drift === null ? null : totp.counter({ timestamp }) + drift;
}

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Each person has their own, so a secret copied to another's row opens nothing. */
const keyFor = ({ settings }: Services, { id }: Person): Buffer =>
  deriveKey(settings.SECRET_KEY, `mfa-secret:${id}`);

export function sealSecret(services: Services, person: Person, secret: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(services, person), nonce);
  const parts = [nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

/** Null if it was not sealed for this person under this SECRET_KEY. */
export function openSecret(services: Services, person: Person, sealed: string): string | null {
  const bytes = Buffer.from(sealed, 'base64');
  try {
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(CIPHER, keyFor(services, person), nonce);
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const secret = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
    return Buffer.concat([secret, decipher.final()]).toString();
  } catch {
    return null;
  }
}
