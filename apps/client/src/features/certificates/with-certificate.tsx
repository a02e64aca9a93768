import { getCertificate } from '@safety/contract';
import Award from 'lucide-react-native/icons/award';
import { useState, type ReactNode } from 'react';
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
  /** A form stays, with what was typed, if the certificate is deleted meanwhile. */
  isForm?: boolean;
  children: (certificate: ShownCertificate) => ReactNode;
}

function FromServer({ id, held, children }: Props & { held?: ShownCertificate }): ReactNode {
  const today = useToday();
  const source = useApiQuery(getCertificate, { params: { id } });
  const { data } = source;
  if (held) return children(held);
  if (!data || data.deleted) return <NoCertificate source={source} />;
  return children(withStatus(data, today));
}

/** Draws a screen about a certificate, from the device or else from the server, or says that it is gone. */
export function WithCertificate({ id, isForm, children }: Props): ReactNode {
  const { role } = useMe();
  const all = useCertificates();
  const found = all?.find((certificate) => certificate.id === id);
  const [opened, setOpened] = useState<ShownCertificate>();
  if (isForm && found && !opened) setOpened(found);
  const held = found ?? opened;
  // It stays true when a pull brings the row, or a form would be drawn anew and lose what was typed.
  const [asksServer, setAsksServer] = useState(false);
  if (all && !held && role !== 'worker' && !asksServer) setAsksServer(true);
  if (asksServer)
    return (
      <FromServer id={id} held={held}>
        {children}
      </FromServer>
    );
  return held ? children(held) : <NoCertificate source={{ data: all }} />;
}
