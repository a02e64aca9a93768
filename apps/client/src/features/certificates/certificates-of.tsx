// Other people's certificates: a team's from the device, and anyone's from the server for an admin.
import { listCertificates } from '@safety/contract';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useApiList, useToday } from '../../core';
import {
  Badge,
  Button,
  Empty,
  List,
  ListSection,
  Section,
  type ListSource,
  type RowContent,
} from '../../ui';
import { useMembers } from '../people';
import { STATUS_LOOKS, useCertificateRow, VERDICT_LOOKS, verdictOf } from './certificate-status';
import { isCurrent, useCertificates, withStatus, type ShownCertificate } from './data';
import { useStrings } from './strings';

interface Props {
  userId: string;
  /** The person was made anonymous, so nothing can be added. */
  closed?: boolean;
}

type Lists = Record<'current' | 'superseded', ListSource<ShownCertificate>>;

function Certificates({ userId, closed, current, superseded }: Props & Lists): ReactNode {
  const t = useStrings();
  const rowOf = useCertificateRow();
  const row = (certificate: ShownCertificate): RowContent => ({
    ...rowOf(certificate),
    href: `/certificates/${certificate.id}`,
  });
  return (
    <>
      <Section title={t('certificates')}>
        <List
          label={t('certificates')}
          source={current}
          row={row}
          empty={<Empty icon={Award} title={t('emptyTitle')} message={t('noneOfTheirs')} />}
        />
        {!closed && (
          <Button label={t('add')} icon={Plus} href={`/certificates/new?userId=${userId}`} />
        )}
      </Section>
      <ListSection title={t('history')} source={superseded} row={row} />
    </>
  );
}

export function MemberCertificates({ userId }: Props): ReactNode {
  const all = useCertificates(userId);
  return (
    <Certificates
      userId={userId}
      current={{ data: all?.filter(isCurrent) }}
      superseded={{ data: all?.filter((certificate) => !isCurrent(certificate)).reverse() }}
    />
  );
}

function useListed(userId: string, only: keyof Lists): ListSource<ShownCertificate> {
  const today = useToday();
  const source = useApiList(listCertificates, { query: { userId, only } });
  return { ...source, data: source.data?.map((row) => withStatus(row, today)) };
}

function FromServer({ userId, closed }: Props): ReactNode {
  const current = useListed(userId, 'current');
  const superseded = useListed(userId, 'superseded');
  return <Certificates userId={userId} closed={closed} current={current} superseded={superseded} />;
}

/** Where the device holds a person's records, it also has the changes that are still on their way. */
export function PersonCertificates({ userId, closed }: Props): ReactNode {
  const members = useMembers();
  if (!members) return null;
  return members.get(userId) ? (
    <MemberCertificates userId={userId} />
  ) : (
    <FromServer key={userId} userId={userId} closed={closed} />
  );
}

const COUNTED = ['expired', 'expiring', 'rejected', 'selfReported'] as const;
const LOOKS = { ...STATUS_LOOKS, ...VERDICT_LOOKS };

/** How many of a member's certificates need renewing or are not verified. */
export function CertificateCounts({ userId }: Props): ReactNode {
  const t = useStrings();
  const held = useCertificates(userId)?.filter(isCurrent);
  if (!held) return null;
  if (held.length === 0) return <Badge label={t('noCertificates')} icon={Award} tone="muted" />;
  const facts = held.flatMap((one) => (one.rejectedAt ? 'rejected' : [one.status, verdictOf(one)]));
  return COUNTED.map((fact) => {
    const count = facts.filter((one) => one === fact).length;
    return count > 0 && <Badge key={fact} label={t(`${fact}Count`, { count })} {...LOOKS[fact]} />;
  });
}
