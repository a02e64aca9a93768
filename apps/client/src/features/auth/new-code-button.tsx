import type { ReactNode } from 'react';
import { Button, useOverlays } from '../../ui';
import { useStrings } from './strings';

export function NewCodeButton({ send }: { send: () => Promise<unknown> }): ReactNode {
  const t = useStrings();
  const { toast } = useOverlays();
  return <Button label={t('newCode')} onPress={() => send().then(() => toast(t('newCodeSent')))} />;
}
