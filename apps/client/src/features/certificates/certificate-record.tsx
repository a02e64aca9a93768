import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../ui';
import { useDirectory } from '../people';
import { CertificateCard } from './certificate-card';
import { WithReadableCertificate } from './with-certificate';

/** Someone's certificate, for their supervisor or an admin to read. */
export function CertificateRecord(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const directory = useDirectory();
  return (
    <WithReadableCertificate id={id}>
      {(certificate, holderId) => (
        <Screen
          kind="form"
          title={certificate.name}
          subtitle={directory?.get(holderId)?.name}
          parent="/"
        >
          <CertificateCard certificate={certificate} />
        </Screen>
      )}
    </WithReadableCertificate>
  );
}
