import { randomUUID } from 'node:crypto';
import { putCertificate } from '@safety/contract';
import { addDays } from '@safety/domain';
import { makePdf } from '../make-pdf';
import type { Sample } from './people';

const CERTIFICATES = [
  { name: 'First aid, level 1', issuer: 'Harbour First Aid School', daysLeft: 410 },
  { name: 'Fall protection', issuer: 'Summit Safety Training', daysLeft: 12 },
  { name: 'Forklift operator', issuer: 'Valley Equipment Training', daysLeft: -20 },
  { name: 'Site orientation', issuer: 'Ridgeline Construction', daysLeft: null },
];

/** The admin and the supervisor hold one in each status. The invited worker starts with none. */
export async function addCertificates({ admin, supervisor, crew, today }: Sample): Promise<void> {
  for (const [index, person] of [admin, supervisor, ...crew].entries()) {
    for (const { daysLeft, name, issuer } of CERTIFICATES) {
      const expiresOn = daysLeft === null ? null : addDays(today, daysLeft + index ** 2 * 4);
      const issuedOn = addDays(expiresOn ?? today, -3 * 365);
      const fileKey = await person.upload(
        await makePdf(name, [
          `${issuer} certifies that ${person.name} completed this training on ${issuedOn}.`,
          'This is a sample.',
        ]),
      );
      await person.call(putCertificate, {
        params: { id: randomUUID() },
        body: { name, issuer, issuedOn, expiresOn, fileKey, updatedAt: new Date().toISOString() },
      });
    }
  }
}
