import { EXPIRING_WITHIN_DAYS as days } from '@safety/domain';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, Empty, List, Section } from '../../ui';
import { useCertificateRow } from './certificate-status';
import { useMyCertificates } from './data';
import { useStrings } from './strings';

/** For Home: what is expiring, has expired, or was refused by the server. */
export function CertificatesNeedingAttention(): ReactNode {
  const t = useStrings();
  const all = useMyCertificates();
  const row = useCertificateRow();
  const data = all?.filter(({ status, entry }) => status !== 'valid' || entry?.failure);
  const empty = all?.length ? (
    <Empty
      icon={Award}
      title={t('nothingExpiring', { days })}
      message={t('nothingExpiringMessage', { days })}
    />
  ) : (
    <Empty icon={Award} title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button label={t('add')} icon={Plus} href="/certificates/new" />
    </Empty>
  );
  return (
    <Section title={t('attention')}>
      <List label={t('attention')} source={{ data }} row={row} empty={empty} />
    </Section>
  );
}
