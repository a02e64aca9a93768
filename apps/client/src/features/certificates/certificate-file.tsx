import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FileViewer, useMe } from '../../core';
import { Screen } from '../../ui';
import { WithCertificate } from './with-certificate';

export function CertificateFile(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  return (
    <WithCertificate id={id}>
      {({ name, fileKey, userId }) => {
        const parent = userId === me.id ? `/certificates?id=${id}` : `/certificates/${id}`;
        if (!fileKey) return <Redirect href={parent} />;
        return (
          <Screen kind="fill" title={name} parent={parent}>
            <FileViewer fileKey={fileKey} label={name} />
          </Screen>
        );
      }}
    </WithCertificate>
  );
}
