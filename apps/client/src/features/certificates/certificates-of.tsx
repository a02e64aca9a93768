// Other people's certificates: a team's from the device, and anyone's from the server for an admin.
import { listCertificates } from '@safety/contract';
import Award from 'lucide-react-native/icons/award';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { useApiList, useToday } from '../../core';
import { Badge, Empty, List, Section, type ListSource } from '../../ui';
import { STATUS_LOOKS, useCertificateRow } from './certificate-status';
import { useCertificates, withStatus, type ShownCertificate } from './data';
import { useStrings } from './strings';

function Certificates({ source }: { source: ListSource<ShownCertificate> }): ReactNode {
  const t = useStrings();
  const rowOf = useCertificateRow();
  return (
    <Section title={t('certificates')}>
      <List
        label={t('certificates')}
        source={source}
        row={(certificate) => ({ ...rowOf(certificate), href: `/certificates/${certificate.id}` })}
        empty={<Empty icon={Award} title={t('emptyTitle')} message={t('noneOfTheirs')} />}
      />
    </Section>
  );
}

export function MemberCertificates({ userId }: { userId: string }): ReactNode {
  return <Certificates source={{ data: useCertificates(userId) }} />;
}

export function PersonCertificates({ userId }: { userId: string }): ReactNode {
  const today = useToday();
  const source = useApiList(listCertificates, { query: { userId } });
  return (
    <Certificates source={{ ...source, data: source.data?.map((row) => withStatus(row, today)) }} />
  );
}

/** How many of a member's certificates are in each status, and how many nobody has checked. */
export function CertificateCounts({ userId }: { userId: string }): ReactNode {
  const t = useStrings();
  const held = useCertificates(userId);
  if (!held) return null;
  if (held.length === 0) return <Badge label={t('noCertificates')} icon={Award} tone="muted" />;
  const unchecked = held.filter(({ verifiedAt }) => !verifiedAt).length;
  return (
    <>
      {(['expired', 'expiring', 'valid'] as const).map((status) => {
        const count = held.filter((certificate) => certificate.status === status).length;
        return (
          count > 0 && (
            <Badge key={status} label={t(`${status}Count`, { count })} {...STATUS_LOOKS[status]} />
          )
        );
      })}
      {unchecked > 0 && (
        <Badge label={t('selfReportedCount', { count: unchecked })} icon={UserPen} tone="muted" />
      )}
    </>
  );
}
