import { createHmac, timingSafeEqual } from 'node:crypto';
import { QR_PREFIX, qrClaimsOf, type QrClaims } from '@safety/contract';
import type { OrgContext } from '../../../core/context';
import { deriveKey } from '../../../core/tokens';

const SIGNATURE_BYTES = 16;

/**
 * Not a JWT like the other tokens, which would make a QR code with twice the squares. The signature
 * covers the organization, so to any other a code is the same as a forgery.
 */
export function signCode({ settings, orgId }: OrgContext, { userId, expiry }: QrClaims): string {
  const claims = `${QR_PREFIX}.${userId.replaceAll('-', '')}.${expiry}`;
  const signature = createHmac('sha256', deriveKey(settings.SECRET_KEY, 'qr'))
    .update(`${orgId}.${claims}`)
    .digest();
  return `${claims}.${signature.toString('hex', 0, SIGNATURE_BYTES)}`.toUpperCase();
}

/** The claims of a code that this organization signed, expired or not. */
export function trustedClaims(context: OrgContext, code: string): QrClaims | undefined {
  const claims = qrClaimsOf(code);
  if (!claims) return undefined;
  const given = Buffer.from(code);
  const genuine = Buffer.from(signCode(context, claims));
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? claims : undefined;
}
