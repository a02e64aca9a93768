import type { PackScope } from '@safety/contract';
import { certificateStatus, type CertificateStatus } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Content } from 'pdfmake/interfaces';
import type { Sources } from '../dossier';
import { aside, muted, stamp, strong, table } from '../layout';
import { namesOf, type Printing } from '../printing';

export type Period = Pick<PackScope, 'from' | 'to'>;

export const STATUSES: Record<CertificateStatus | 'upcoming', Content> = {
  valid: strong('Valid', 'valid'),
  expiring: strong('Expiring', 'warning'),
  expired: strong('Expired', 'danger'),
  upcoming: strong('Not issued yet', 'warning'),
};

/** The certificate's dates cover some day of the period. */
export const inForce = ({ from, to }: Period): RawBuilder<boolean> =>
  sql`(issued_on > ${to} or expires_on < ${from}) is not true`;

/** Every certificate that has not been deleted. Those in force during the period give their files. */
export async function certificatesOf(
  printing: Printing,
  userId: string,
  period: Period,
  sources: Sources,
): Promise<Content> {
  const { db, orgId, day, now } = printing;
  const all = await db
    .selectFrom('certificates')
    .selectAll()
    .select(inForce(period).as('inForce'))
    .where((eb) => eb.and({ orgId, userId, deleted: false }))
    .orderBy(sql`superseded_by is not null`)
    .orderBy('name')
    .orderBy('issuedOn', 'desc')
    .execute();
  const nameOf = await namesOf(
    printing,
    all.flatMap(({ verifiedBy, rejectedBy }) => [verifiedBy, rejectedBy]),
  );
  const today = day(now);

  const rows = all.map((certificate): Content[] => {
    const { name, issuer, issuedOn, expiresOn, fileKey, verifiedAt, verifiedBy, rejectedAt } =
      certificate;
    if (fileKey && certificate.inForce) sources.set(fileKey, { name: `${issuedOn ?? ''} ${name}` });
    let verdict = [strong('Self-reported', 'warning'), aside('Nobody has verified it')];
    if (verifiedAt) {
      // Only an import from the command line verifies in nobody's name.
      verdict = [
        verifiedBy ? `Verified by ${nameOf(verifiedBy)}` : 'Imported as verified',
        stamp(day(verifiedAt)),
      ];
    } else if (rejectedAt) {
      const by = strong(`Rejected by ${nameOf(certificate.rejectedBy)}`, 'danger');
      verdict = [by, stamp(day(rejectedAt)), aside(certificate.rejectionReason)];
    }
    const status = issuedOn && issuedOn > today ? 'upcoming' : certificateStatus(expiresOn, today);
    return [
      [strong(name), aside(issuer), aside(!fileKey && 'No file attached')],
      issuedOn ? stamp(issuedOn) : muted('Not given'),
      expiresOn ? stamp(expiresOn) : muted('No expiry'),
      certificate.supersededBy ? strong('Superseded', 'muted') : STATUSES[status],
      verdict,
    ];
  });
  return table({ Certificate: 4.4, Issued: 2, Expires: 2, Status: 2.2, Verification: 4.2 }, rows);
}
