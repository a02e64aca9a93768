import { signerIdentity, signersOf } from '@safety/domain';
import type { ReactNode } from 'react';
import { Column, Text } from '../../../../ui';
import { SignOnSheet } from '../../../../ui/inputs/form-parts';
import { useDirectory } from '../../../people';
import { useStrings } from '../../strings';
import type { FieldAnswerProps, FieldView } from '../field-view';
import { Signed } from '../images';
import { CrewInput } from './crew-input';
import { SignerName } from './signer-name';

function CrewAnswer({ field, value }: FieldAnswerProps): ReactNode {
  const t = useStrings();
  const signers = signersOf(value);
  const collector = useDirectory()?.get(signers[0]?.collectedBy);
  const lines = signers.map((signer) => ({
    id: signerIdentity(signer),
    who: <SignerName signer={signer} />,
    mark: signer.signature !== null && (
      <Column grow>
        <Signed small label={signer.name} fileKey={signer.signature} />
      </Column>
    ),
  }));
  return (
    <Column gap="sm">
      {field.help ? <Text color="muted">{field.help}</Text> : null}
      <SignOnSheet label={field.label} lines={lines} />
      {collector && (
        <Text variant="small" color="muted">
          {t('collectedBy', { name: collector.name })}
        </Text>
      )}
    </Column>
  );
}

export const crew: FieldView = { Input: CrewInput, Answer: CrewAnswer };
