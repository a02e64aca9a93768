import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CertificateDetail } from './certificate-detail';
import { WithCertificate } from './with-certificate';

/** Anyone's certificate, at an address of its own. `more` is what later features add. */
export function CertificateRecord({ more }: { more: (id: string) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithCertificate id={id}>
      {(certificate) => (
        <CertificateDetail kind="form" certificate={certificate}>
          {more(id)}
        </CertificateDetail>
      )}
    </WithCertificate>
  );
}
