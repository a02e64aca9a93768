import { getCertificate } from '@safety/contract';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useApiQuery, useMe, useRow, useToday } from '../../core';
import { Empty, Loaded, Screen, type Source } from '../../ui';
import { useMyCertificate, withStatus, type ShownCertificate } from './data';
import { certificates } from './offline';
import { useStrings } from './strings';

function Absent({ source }: { source: Source<unknown> }): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('certificate')} parent="/certificates">
      <Loaded source={source}>
        {() => <Empty icon={Award} title={t('goneTitle')} message={t('goneMessage')} />}
      </Loaded>
    </Screen>
  );
}

/** Draws a screen about one of the person's own certificates, or says that it is gone. */
export function WithCertificate({
  id,
  children,
}: {
  id: string;
  children: (certificate: ShownCertificate) => ReactNode;
}): ReactNode {
  const certificate = useMyCertificate(id);
  return certificate ? children(certificate) : <Absent source={{ data: certificate }} />;
}

interface ReadableProps {
  id: string;
  children: (certificate: ShownCertificate, holderId: string) => ReactNode;
}

function FromServer({ id, children }: ReadableProps): ReactNode {
  const today = useToday();
  const source = useApiQuery(getCertificate, { params: { id } });
  const { data } = source;
  return data && !data.deleted ? (
    children(withStatus(data, today), data.userId)
  ) : (
    <Absent source={source} />
  );
}

/** The same for anyone's certificate: from the device if it is there, else from the server. */
export function WithReadableCertificate({ id, children }: ReadableProps): ReactNode {
  const me = useMe();
  const today = useToday();
  const mine = useMyCertificate(id);
  const stored = useRow(certificates, id);
  if (mine) return children(mine, me.id);
  if (stored === null) return <FromServer id={id}>{children}</FromServer>;
  if (stored && stored.userId !== me.id) return children(withStatus(stored, today), stored.userId);
  return <Absent source={{ data: mine }} />;
}
