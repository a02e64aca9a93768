import { MAX_ATTACHMENT_BYTES } from '@safety/contract';
import type { Signer } from '@safety/domain';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';
import { useMe, useSync } from '../../../../core';
import { Button, Column, Row, Text } from '../../../../ui';
import { SignatureDialog } from '../../../../ui/inputs/signature';
import { useStrings } from '../../strings';
import { useCrew, type CrewProps } from './use-crew';

interface Props extends CrewProps {
  queue: readonly Signer[];
  close: () => void;
}

/** The pad, handed from one person to the next. Each signature is kept before the next is asked for. */
export function SigningDialog({ queue, close, ...props }: Props): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const { id: collectedBy } = useMe();
  const { replace } = useCrew(props);
  const [turn, setTurn] = useState(0);
  const [signer, next] = queue.slice(turn);
  if (!signer) return null;

  const passOn = (): void => (next ? setTurn(turn + 1) : close());
  const keep = async (png: Uint8Array): Promise<void> => {
    const { key } = await sync.files.add(png, 'image/png', MAX_ATTACHMENT_BYTES);
    replace({ ...signer, signature: key, collectedBy, signedAt: sync.now() });
    passOn();
  };

  return (
    <SignatureDialog
      key={turn}
      title={signer.name}
      statement={props.field.help ?? undefined}
      onCancel={() => close()}
      onSigned={keep}
    >
      {queue.length > 1 && (
        <Row>
          <Column grow gap="none">
            <Text variant="eyebrow" color="muted">
              {t('turn', { number: turn + 1, total: queue.length })}
            </Text>
            {next && (
              <Text variant="small" color="muted" numberOfLines={1}>
                {t('next', { name: next.name })}
              </Text>
            )}
          </Column>
          <Button variant="quiet" label={t('skip')} icon={SkipForward} onPress={passOn} />
        </Row>
      )}
    </SignatureDialog>
  );
}
