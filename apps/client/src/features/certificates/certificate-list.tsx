import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, Empty, List, ListDetail, Screen, Section, Text, useSelection } from '../../ui';
import { CertificateDetail } from './certificate-detail';
import { CertificateBadges, useCertificateRow, useExpiryText } from './certificate-status';
import { isCurrent, useMyCertificates, type ShownCertificate } from './data';
import { useStrings } from './strings';
import { NoCertificate } from './with-certificate';

function Certificates({ label, data }: { label: string; data?: ShownCertificate[] }): ReactNode {
  const t = useStrings();
  const rowOf = useCertificateRow();
  const expiryText = useExpiryText();
  const { linkTo } = useSelection('/certificates');
  return (
    <List
      label={label}
      source={{ data }}
      row={(certificate) => ({ ...rowOf(certificate), ...linkTo(certificate.id) })}
      columns={[
        { title: t('name') },
        { title: t('issuer'), cell: ({ issuer }) => issuer },
        {
          title: t('expiresOn'),
          cell: (certificate) => <Text variant="stamp">{expiryText(certificate)}</Text>,
        },
        {
          title: t('status'),
          weight: 1.2,
          cell: (certificate) => <CertificateBadges certificate={certificate} />,
        },
      ]}
      empty={<Empty icon={Award} title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}

export function CertificateList(): ReactNode {
  const t = useStrings();
  const all = useMyCertificates();
  const { selectedId } = useSelection('/certificates');
  const selected = all?.find(({ id }) => id === selectedId);
  const earlier = all?.filter((certificate) => !isCurrent(certificate)).reverse() ?? [];

  const list = (
    <Screen
      title={t('title')}
      actions={
        <Button grow variant="primary" label={t('add')} icon={Plus} href="/certificates/new" />
      }
    >
      <Certificates label={t('title')} data={all?.filter(isCurrent)} />
      {earlier.length > 0 && (
        <Section title={t('history')}>
          <Certificates label={t('history')} data={earlier} />
        </Section>
      )}
    </Screen>
  );
  const detail = selected ? (
    <CertificateDetail certificate={selected} />
  ) : (
    <NoCertificate source={{ data: all }} />
  );
  return <ListDetail list={list} detail={selectedId && detail} />;
}
