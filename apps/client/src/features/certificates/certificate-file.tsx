import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FileViewer } from '../../core';
import { Screen } from '../../ui';
import { WithCertificate } from './with-certificate';

export function CertificateFile(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const parent = `/certificates?id=${id}`;
  return (
    <WithCertificate id={id}>
      {({ name, fileKey }) =>
        fileKey ? (
          <Screen kind="fill" title={name} parent={parent}>
            <FileViewer fileKey={fileKey} label={name} />
          </Screen>
        ) : (
          <Redirect href={parent} />
        )
      }
    </WithCertificate>
  );
}
