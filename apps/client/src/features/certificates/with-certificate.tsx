import { getCertificate } from '@safety/contract';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useApiQuery, useMe, useToday } from '../../core';
import { Empty, Loaded, Screen, type Source } from '../../ui';
import { useCertificates, withStatus, type ShownCertificate } from './data';
import { useStrings } from './strings';

export function NoCertificate({ source }: { source: Source<unknown> }): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('certificate')} parent="/certificates">
      <Loaded source={source}>
        {() => <Empty icon={Award} title={t('goneTitle')} message={t('goneMessage')} />}
      </Loaded>
    </Screen>
  );
}

interface Props {
  id: string;
  children: (certificate: ShownCertificate) => ReactNode;
}

function FromServer({ id, children }: Props): ReactNode {
  const today = useToday();
  const source = useApiQuery(getCertificate, { params: { id } });
  const { data } = source;
  if (!data || data.deleted) return <NoCertificate source={source} />;
  return children(withStatus(data, today));
}

/**
 * Draws a screen about a certificate, or says that it is gone. Only an admin may read more than
 * their device holds.
 */
export function WithCertificate({ id, children }: Props): ReactNode {
  const { role } = useMe();
  const all = useCertificates();
  const held = all?.find((certificate) => certificate.id === id);
  if (held) return children(held);
  if (all && role === 'admin') return <FromServer id={id}>{children}</FromServer>;
  return <NoCertificate source={{ data: all }} />;
}
