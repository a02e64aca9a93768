import { daysBetween } from '@safety/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { SyncBadge, useToday } from '../../core';
import { Badge, formatDate, type RowContent } from '../../ui';
import type { ShownCertificate } from './data';
import { useStrings } from './strings';

export const STATUS_LOOKS = {
  valid: { icon: CircleCheck, tone: 'valid' },
  expiring: { icon: Clock, tone: 'warning' },
  expired: { icon: OctagonX, tone: 'danger' },
} as const;

/** Its status by date, whether anyone has checked it, and whether the server has it. */
export function CertificateBadges({ certificate }: { certificate: ShownCertificate }): ReactNode {
  const t = useStrings();
  const { status, verifiedAt, entry } = certificate;
  return (
    <>
      <Badge label={t(status)} {...STATUS_LOOKS[status]} />
      {verifiedAt ? (
        <Badge label={t('verified')} icon={BadgeCheck} tone="valid" />
      ) : (
        <Badge label={t('selfReported')} icon={UserPen} tone="muted" />
      )}
      {entry && <SyncBadge entry={entry} />}
    </>
  );
}

export function useExpiryText(): (certificate: ShownCertificate) => string {
  const t = useStrings();
  const today = useToday();
  return ({ expiresOn, status }) => {
    if (!expiresOn) return t('noExpiry');
    const date = formatDate(expiresOn);
    if (status !== 'expiring')
      return t(status === 'valid' ? 'goodThrough' : 'lapsedAfter', { date });
    const count = daysBetween(today, expiresOn);
    return count === 0 ? t('lastDay') : `${date} · ${t('daysLeft', { count })}`;
  };
}

export function useCertificateRow(): (certificate: ShownCertificate) => RowContent {
  const expiryText = useExpiryText();
  return (certificate) => ({
    title: certificate.name,
    subtitle: certificate.issuer,
    stamp: expiryText(certificate),
    tone: STATUS_LOOKS[certificate.status].tone,
    badges: <CertificateBadges certificate={certificate} />,
    href: `/certificates?id=${certificate.id}`,
  });
}
