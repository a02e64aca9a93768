import type { ReactNode } from 'react';
import { useMe } from '../../core';
import { ListSection, type RowContent } from '../../ui';
import { useCertificateRow } from './certificate-status';
import { isCurrent, useCertificates, type ShownCertificate } from './data';
import { useStrings } from './strings';

interface Props {
  /** The certificates that the screen already asks this person to mend. */
  except: readonly string[];
}

/** For Home: what is expiring, has expired or was rejected, and any change that the server refused. */
export function CertificatesNeedingAttention({ except }: Props): ReactNode {
  const t = useStrings();
  const me = useMe();
  const all = useCertificates();
  const rowOf = useCertificateRow();
  const isMine = ({ userId }: ShownCertificate): boolean => userId === me.id;
  const isAmiss = (one: ShownCertificate): boolean =>
    isCurrent(one) && (one.status !== 'valid' || Boolean(one.rejectedAt));
  const data = all?.filter(
    (one) => one.entry?.failure ?? (isMine(one) && isAmiss(one) && !except.includes(one.id)),
  );
  const row = (one: ShownCertificate): RowContent => ({
    ...rowOf(one),
    ...(!isMine(one) && { subtitle: t('someoneElses'), href: `/certificates/${one.id}` }),
  });
  return <ListSection title={t('attention')} source={{ data }} row={row} />;
}
