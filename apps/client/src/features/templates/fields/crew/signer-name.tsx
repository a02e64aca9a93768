import type { Signer } from '@safety/domain';
import type { ReactNode } from 'react';
import { formatMoment, Text } from '../../../../ui';
import { useStrings } from '../../strings';

export function SignerName({ signer: { userId, name, signedAt } }: { signer: Signer }): ReactNode {
  const t = useStrings();
  return (
    <>
      <Text variant="strong">{userId ? name : t('guest', { name })}</Text>
      <Text variant={signedAt ? 'stamp' : 'label'} color={signedAt ? 'muted' : 'warning'}>
        {signedAt ? t('signedAt', { time: formatMoment(signedAt) }) : t('notSigned')}
      </Text>
    </>
  );
}
