import { CERTIFICATE_STATUSES, DAY } from '@safety/domain';
import { z } from 'zod';
import { certificateSchema } from '../certificates';
import { endpoint, everyone, supervisors } from '../core/endpoint';
import { done, id, idParams, instant, pageOf, pageQuery } from '../core/schemas';
import { userSchema } from '../people';
import { readinessSchema } from './readiness';

export const QR_LIFE_MS = DAY;
export const QR_PREFIX = 'TSC1';

// Capitals, digits and dots are what a QR code packs most tightly.
const CODE = new RegExp(`^${QR_PREFIX}\\.([0-9A-F]{32})\\.(\\d{1,11})\\.[0-9A-F]{32}$`);

export interface QrClaims {
  userId: string;
  /** In seconds since 1970. */
  expiry: number;
}

/** What a qualification code says of itself. Only the server can tell whether it is true. */
export function qrClaimsOf(code: string): QrClaims | undefined {
  const [, user, expiry] = CODE.exec(code) ?? [];
  if (!user) return undefined;
  const userId = user.toLowerCase().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return { userId, expiry: Number(expiry) };
}

export const getQr = endpoint({
  method: 'GET',
  path: '/qr',
  summary: "The caller's signed qualification code, good for 24 hours",
  access: everyone,
  response: z.object({ code: z.string(), expiresAt: instant }),
});

/** The error codes of `verifyQr`. An altered, foreign or junk code is `unrecognised`. */
export const QR_REFUSALS = ['unrecognised', 'expired', 'deactivated'] as const;
export type QrRefusal = (typeof QR_REFUSALS)[number];

const shownCertificateSchema = certificateSchema
  .pick({
    id: true,
    name: true,
    issuer: true,
    issuedOn: true,
    expiresOn: true,
    verifiedAt: true,
    rejectedAt: true,
  })
  .extend({ status: z.enum(CERTIFICATE_STATUSES) });

export const verifyQr = endpoint({
  method: 'POST',
  path: '/qr/verify',
  summary:
    "Check a code, and log the scan. Readiness is for the person's own site if none is named",
  access: supervisors,
  body: z.object({ code: z.string(), siteId: id.nullable().default(null) }),
  response: z.object({
    user: userSchema.pick({
      id: true,
      name: true,
      jobTitle: true,
      photoKey: true,
      photoUrl: true,
      active: true,
    }),
    certificates: z.array(shownCertificateSchema),
    readiness: readinessSchema,
    checkedAt: instant,
  }),
});
export type QrVerification = z.output<typeof verifyQr.response>;

/** Why a device could not have a code checked. */
const UNCHECKED = ['unanswered', 'notAllowed'] as const;

export const logUncheckedScan = endpoint({
  method: 'PUT',
  path: '/qr/scans/:id',
  summary: 'Log a scan that got no answer from the server, or that a worker made',
  access: everyone,
  params: idParams,
  body: z.object({
    outcome: z.enum(UNCHECKED),
    /** Null for one that is plainly no qualification code. */
    code: z.string().nullable(),
    siteId: id.nullable(),
    at: instant,
  }),
  response: done,
});

const scanSchema = z.object({
  id,
  at: instant,
  scannerId: id,
  /** Null unless this organization signed the code. */
  userId: id.nullable(),
  siteId: id.nullable(),
  /** For a good code, the person's readiness at the time. */
  outcome: z.enum([...readinessSchema.shape.status.options, ...QR_REFUSALS, ...UNCHECKED]),
});
export type QrScan = z.infer<typeof scanSchema>;

export const listScans = endpoint({
  method: 'GET',
  path: '/qr/scans',
  summary: "The caller's scans, or everyone's for an admin, newest first",
  access: supervisors,
  query: pageQuery.extend({ userId: id.optional() }),
  response: pageOf(scanSchema),
});
