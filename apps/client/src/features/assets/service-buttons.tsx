import { serviceReasonSchema } from '@safety/contract';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useForm, useSync } from '../../core';
import { FormDialog } from '../../core/form-dialog';
import { Button, Facts, TextField, useOverlays } from '../../ui';
import { returnAsset, stopAsset } from './offline';
import type { ShownStop } from './register';
import { useStrings } from './strings';

interface DialogProps {
  action: 'stop' | 'return';
  save: (reason: string) => Promise<void>;
  close: (saved?: boolean) => void;
  children?: ReactNode;
}

function ReasonDialog({ action, save, close, children }: DialogProps): ReactNode {
  const t = useStrings();
  const form = useForm({
    schema: serviceReasonSchema,
    initial: { reason: '' },
    save: ({ reason }) => save(reason).then(() => close(true)),
  });
  return (
    <FormDialog
      title={t(action)}
      submitLabel={t(action)}
      destructive={action === 'stop'}
      form={form}
      close={close}
    >
      {children}
      <TextField
        kind="paragraph"
        label={t(`${action}Reason`)}
        hint={t(`${action}Hint`)}
        {...form.field('reason')}
      />
    </FormDialog>
  );
}

interface StopProps {
  id: string;
  again: boolean;
  onStopped: () => void;
}

/** Offered while it is out of service too, since a second fault must be cleared in its own right. */
export function StopButton({ id, again, onStopped }: StopProps): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const { ask } = useOverlays();
  const save = (reason: string): Promise<void> =>
    sync.enqueue(stopAsset, { params: { id }, body: { id: uuid(), reason, at: sync.now() } });
  const open = (): void =>
    void ask<boolean>((close) => <ReasonDialog action="stop" save={save} close={close} />).then(
      (saved) => saved && onStopped(),
    );
  return (
    <Button
      grow
      variant="caution"
      label={t(again ? 'stopAgain' : 'stop')}
      icon={OctagonX}
      onPress={open}
    />
  );
}

/** It clears only the stops that its dialog lists, not one that arrives while that is open. */
export function ReturnButton({
  id,
  stops,
}: {
  id: string;
  stops: readonly ShownStop[];
}): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const { ask, toast } = useOverlays();
  const stopIds = stops.map((stop) => stop.id);
  async function save(reason: string): Promise<void> {
    await sync.enqueue(returnAsset, { params: { id }, body: { stopIds, reason, at: sync.now() } });
    toast(t('returnSaved'));
  }
  const open = (): void =>
    void ask((close) => (
      <ReasonDialog action="return" save={save} close={close}>
        <Facts
          facts={[
            { label: t('clears'), value: stops.map(({ reason }) => `• ${reason}`).join('\n') },
          ]}
        />
      </ReasonDialog>
    ));
  return <Button label={t('return')} icon={Wrench} onPress={open} />;
}
