import { daysBetween } from '@safety/domain';
import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { SyncBadge, useMe, useToday } from '../../core';
import { Badge, formatDate, type RowContent } from '../../ui';
import type { ShownCertificate } from './data';
import { useStrings } from './strings';

export const STATUS_LOOKS = {
  valid: { icon: CircleCheck, tone: 'valid' },
  expiring: { icon: Clock, tone: 'warning' },
  expired: { icon: OctagonX, tone: 'danger' },
} as const;

export const VERDICT_LOOKS = {
  verified: { icon: BadgeCheck, tone: 'valid' },
  selfReported: { icon: UserPen, tone: 'muted' },
  rejected: { icon: BadgeX, tone: 'danger' },
} as const;

type Standing = Pick<ShownCertificate, 'status' | 'verifiedAt'> &
  Partial<Pick<ShownCertificate, 'userId' | 'rejectedAt' | 'supersededBy' | 'entry'>>;

export function verdictOf({ verifiedAt, rejectedAt }: Standing): keyof typeof VERDICT_LOOKS {
  if (verifiedAt) return 'verified';
  return rejectedAt ? 'rejected' : 'selfReported';
}

/** The colour of its stripe, which is green only once someone has checked it. */
export function certificateTone({
  status,
  verifiedAt,
  rejectedAt,
  supersededBy,
}: Standing): RowContent['tone'] {
  if (supersededBy) return 'muted';
  if (rejectedAt) return 'danger';
  return status === 'valid' && !verifiedAt ? 'muted' : STATUS_LOOKS[status].tone;
}

/** Its status by date, whether anyone has checked it, and whether the server has it. */
export function CertificateBadges({ certificate }: { certificate: Standing }): ReactNode {
  const t = useStrings();
  const me = useMe();
  const { userId, status, rejectedAt, supersededBy, entry } = certificate;
  // What is on its way for someone else is neither self-reported nor, as yet, verified.
  const hasVerdict = !entry || userId === me.id;
  const verdict = verdictOf(certificate);
  return (
    <>
      {supersededBy ? (
        <Badge label={t('superseded')} icon={Archive} tone="muted" />
      ) : (
        <Badge label={t(status)} {...STATUS_LOOKS[status]} {...(rejectedAt && { tone: 'muted' })} />
      )}
      {hasVerdict && <Badge label={t(verdict)} {...VERDICT_LOOKS[verdict]} />}
      {entry && <SyncBadge entry={entry} />}
    </>
  );
}

export function useExpiryText(): (
  certificate: Pick<ShownCertificate, 'expiresOn' | 'status'> & Pick<Standing, 'supersededBy'>,
) => string {
  const t = useStrings();
  const today = useToday();
  return ({ expiresOn, status, supersededBy }) => {
    if (!expiresOn) return t('noExpiry');
    const date = formatDate(expiresOn);
    if (status === 'expired') return t('lapsedAfter', { date });
    if (status === 'valid' || supersededBy) return t('goodThrough', { date });
    const count = daysBetween(today, expiresOn);
    return count === 0 ? t('lastDay') : `${date} · ${t('daysLeft', { count })}`;
  };
}

export function useCertificateRow(): (certificate: ShownCertificate) => RowContent {
  const t = useStrings();
  const expiryText = useExpiryText();
  return (certificate) => ({
    title: certificate.name,
    subtitle: certificate.rejectionReason
      ? t('rejectedFor', { reason: certificate.rejectionReason })
      : certificate.issuer,
    stamp: expiryText(certificate),
    tone: certificateTone(certificate),
    badges: <CertificateBadges certificate={certificate} />,
    href: `/certificates?id=${certificate.id}`,
  });
}
