import { createHash, hkdfSync } from 'node:crypto';
import { SECOND, type Instant } from '@safety/domain';
import { createSigner, createVerifier } from 'fast-jwt';

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** A 256-bit key for one purpose, derived from SECRET_KEY. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
}

type Claims = Record<string, string>;

/** Signed tokens. Each kind has its own key, so a token opens only its own door. */
export interface Tokens {
  sign(kind: string, claims: Claims, expiresAt: Instant): string;
  /** Null for a token that is forged, of another kind or expired. */
  verify(kind: string, token: string): Claims | null;
}

interface Keyed {
  sign: (payload: Record<string, unknown>) => string;
  verify: (token: string) => unknown;
}

export function createTokens(secretKey: string, clock: () => Instant): Tokens {
  const kinds = new Map<string, Keyed>();

  function keyed(kind: string): Keyed {
    let found = kinds.get(kind);
    if (!found) {
      const key = deriveKey(secretKey, `token:${kind}`);
      found = {
        sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
        // Only the signature's check is cached. Expiry is checked below, by the clock handed in.
        verify: createVerifier({
          key,
          algorithms: ['HS256'],
          ignoreExpiration: true,
          cache: 10_000,
        }),
      };
      kinds.set(kind, found);
    }
    return found;
  }

  return {
    sign: (kind, claims, expiresAt) =>
      keyed(kind).sign({ ...claims, exp: Math.floor(Date.parse(expiresAt) / SECOND) }),
    verify(kind, token) {
      try {
        const claims = keyed(kind).verify(token) as Claims;
        return Number(claims.exp) * SECOND > Date.parse(clock()) ? claims : null;
      } catch {
        return null;
      }
    },
  };
}
