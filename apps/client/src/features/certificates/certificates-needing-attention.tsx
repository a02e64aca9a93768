import type { ReactNode } from 'react';
import { useMe } from '../../core';
import { ListSection, type RowContent } from '../../ui';
import { useCertificateRow } from './certificate-status';
import { isCurrent, useCertificates, type ShownCertificate } from './data';
import { useStrings } from './strings';

/** For Home: what is expiring, has expired or was rejected, and any change that the server refused. */
export function CertificatesNeedingAttention(): ReactNode {
  const t = useStrings();
  const me = useMe();
  const all = useCertificates();
  const rowOf = useCertificateRow();
  const isMine = ({ userId }: ShownCertificate): boolean => userId === me.id;
  const data = all?.filter(
    (one) =>
      one.entry?.failure ??
      (isMine(one) && isCurrent(one) && (one.status !== 'valid' || one.rejectedAt)),
  );
  const row = (one: ShownCertificate): RowContent => ({
    ...rowOf(one),
    ...(!isMine(one) && { subtitle: t('someoneElses'), href: `/certificates/${one.id}` }),
  });
  return <ListSection title={t('attention')} source={{ data }} row={row} />;
}
