import type { ReactNode } from 'react';
import { Loaded } from '../../ui';
import { SignatureImage } from '../../ui/inputs/signature';
import { useFile } from './use-file';

export function StoredSignature({ fileKey, label }: { fileKey: string; label: string }): ReactNode {
  return (
    <Loaded source={useFile(fileKey)}>
      {({ uri }) => <SignatureImage uri={uri} label={label} />}
    </Loaded>
  );
}
