import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, Empty, List, ListDetail, Screen, Text, useSelection } from '../../ui';
import { CertificateDetail } from './certificate-detail';
import { CertificateBadges, useCertificateRow, useExpiryText } from './certificate-status';
import { useMyCertificates } from './data';
import { useStrings } from './strings';

export function CertificateList(): ReactNode {
  const t = useStrings();
  const data = useMyCertificates();
  const rowOf = useCertificateRow();
  const expiryText = useExpiryText();
  const { selectedId, linkTo } = useSelection('/certificates');

  const list = (
    <Screen
      title={t('title')}
      actions={
        <Button grow variant="primary" label={t('add')} icon={Plus} href="/certificates/new" />
      }
    >
      <List
        label={t('title')}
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
    </Screen>
  );
  return <ListDetail list={list} detail={selectedId && <CertificateDetail id={selectedId} />} />;
}
