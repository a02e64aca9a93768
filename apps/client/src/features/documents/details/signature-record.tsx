import type { DocumentSignature } from '@safety/contract';
import type { ReactNode } from 'react';
import { StoredSignature } from '../../../core/files/stored-signature';
import { Button, Dialog, Facts, formatMoment, Text } from '../../../ui';
import { useDirectory } from '../../people';
import { useDetailStrings } from './strings';
import { useWithdraw } from './use-withdraw';

interface Props {
  documentId: string;
  signature: DocumentSignature;
  close: () => void;
}

export function SignatureRecord({ documentId, signature, close }: Props): ReactNode {
  const t = useDetailStrings();
  const { canWithdraw, withdraw } = useWithdraw(documentId);
  const { id, name, fileKey, revision, signedAt, receivedAt, collectedBy } = signature;
  const collector = useDirectory()?.get(collectedBy);
  return (
    <Dialog
      title={name}
      actions={
        <>
          {canWithdraw(signature) && (
            <Button
              grow
              variant="caution"
              label={t('withdraw')}
              onPress={() => withdraw({ userIds: [id] }, name).then(close)}
            />
          )}
          <Button grow label={t('close')} onPress={() => close()} />
        </>
      }
    >
      {fileKey ? (
        <StoredSignature fileKey={fileKey} label={t('signatureOf', { name })} />
      ) : (
        <Text color="muted">{t('drawingErased')}</Text>
      )}
      <Facts
        facts={[
          { label: t('revisionColumn'), value: String(revision) },
          { label: t('collectedBy'), value: collector?.name },
          { label: t('signed'), value: formatMoment(signedAt) },
          { label: t('received'), value: formatMoment(receivedAt) },
        ]}
      />
    </Dialog>
  );
}
