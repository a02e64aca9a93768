import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { Empty, Loading, Screen } from '../../ui';
import { useMyCertificate, type MyCertificate } from './data';
import { useStrings } from './strings';

/** Draws a screen about one certificate, or says that it is gone. */
export function WithCertificate({
  id,
  children,
}: {
  id: string;
  children: (certificate: MyCertificate) => ReactNode;
}): ReactNode {
  const t = useStrings();
  const certificate = useMyCertificate(id);
  if (certificate) return children(certificate);
  return (
    <Screen title={t('certificate')} parent="/certificates">
      {certificate === undefined ? (
        <Loading />
      ) : (
        <Empty icon={Award} title={t('goneTitle')} message={t('goneMessage')} />
      )}
    </Screen>
  );
}
