import type { PackScope } from '@safety/contract';
import { certificateStatus, type QualificationKind, type QualificationState } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Content } from 'pdfmake/interfaces';
import { STATE_WORDS } from '../../state-words';
import type { Sources } from '../dossier';
import { aside, muted, stamp, strong, table, type Tone } from '../layout';
import { namesOf, type Printing } from '../printing';

export type Period = Pick<PackScope, 'from' | 'to'>;

const TONES: Record<QualificationState, Tone> = {
  valid: 'valid',
  expiring: 'warning',
  upcoming: 'warning',
  unverified: 'warning',
  expired: 'danger',
  rejected: 'danger',
  revised: 'danger',
  missing: 'danger',
};

export function statusOf(
  { t }: Printing,
  state: QualificationState,
  kind: QualificationKind = 'certificate',
): Content {
  return strong(t(STATE_WORDS[kind][state]), TONES[state]);
}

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
  const { db, orgId, t, day, date, now } = printing;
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
    let verdict = [strong(t('Self-reported'), 'warning'), aside(t('Nobody has verified it'))];
    if (verifiedAt) {
      // Only an import from the command line verifies in nobody's name.
      verdict = [
        verifiedBy
          ? t('Verified by {{name}}', { name: nameOf(verifiedBy) })
          : t('Imported as verified'),
        stamp(date(day(verifiedAt))),
      ];
    } else if (rejectedAt) {
      const by = t('Rejected by {{name}}', { name: nameOf(certificate.rejectedBy) });
      verdict = [
        strong(by, 'danger'),
        stamp(date(day(rejectedAt))),
        aside(certificate.rejectionReason),
      ];
    }
    const status = issuedOn && issuedOn > today ? 'upcoming' : certificateStatus(expiresOn, today);
    return [
      [strong(name), aside(issuer), aside(!fileKey && t('No file attached'))],
      issuedOn ? stamp(date(issuedOn)) : muted(t('Not given')),
      expiresOn ? stamp(date(expiresOn)) : muted(t('No expiry')),
      certificate.supersededBy ? strong(t('Superseded'), 'muted') : statusOf(printing, status),
      verdict,
    ];
  });
  return table(
    t,
    ['Certificate', 'Issued', 'Expires', 'Status', 'Verification'],
    [4, 2.3, 2.45, 2.3, 3.75],
    rows,
  );
}
