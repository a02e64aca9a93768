import { assignAction, closeAction, sendActionBack, type Action } from '@safety/contract';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { useApiWrite, useForm } from '../../../core';
import { editedFields } from '../../../core/edits';
import { FormDialog } from '../../../core/form-dialog';
import { Button, DateField, Select, TextField, useOverlays } from '../../../ui';
import { useDirectory, usePersonOptions } from '../../people';
import { useStrings } from './strings';

interface DialogProps {
  action: Action;
  close: () => void;
}

function AssignDialog({ action: { id, ownerId, dueOn }, close }: DialogProps): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const people = usePersonOptions(useDirectory()?.all);
  const initial: Record<'ownerId' | 'dueOn', string | null> = { ownerId, dueOn };
  const form = useForm({
    schema: assignAction.body,
    initial,
    async save(values) {
      const body = editedFields<typeof values>({ ownerId, dueOn }, values);
      await write(assignAction, { params: { id }, body });
      close();
    },
  });
  return (
    <FormDialog title={t('assignTitle')} form={form} close={close}>
      <Select
        label={t('owner')}
        hint={t('ownerHint')}
        options={people}
        clearable={false}
        {...form.field('ownerId')}
      />
      <DateField label={t('dueOn')} {...form.field('dueOn')} />
    </FormDialog>
  );
}

export function AssignButton({ action }: { action: Action }): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const open = (): void => void ask((close) => <AssignDialog action={action} close={close} />);
  return <Button grow label={t('assign')} icon={UserPen} onPress={open} />;
}

const VERDICTS = {
  close: { endpoint: closeAction, variant: 'primary', mark: undefined },
  closeUndone: { endpoint: closeAction, variant: 'secondary', mark: 'required' },
  sendBack: { endpoint: sendActionBack, variant: 'secondary', mark: 'required' },
} as const;

interface VerdictProps {
  action: Action;
  verdict: keyof typeof VERDICTS;
}

function VerdictDialog({ action, verdict, close }: DialogProps & VerdictProps): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const { endpoint, mark } = VERDICTS[verdict];
  const form = useForm({
    schema: endpoint.body,
    initial: { note: '', round: action.round },
    save: (body) => write(endpoint, { params: { id: action.id }, body }).then(close),
  });
  return (
    <FormDialog
      title={t(verdict)}
      submitLabel={t(verdict === 'sendBack' ? verdict : 'close')}
      form={form}
      close={close}
    >
      <TextField kind="paragraph" label={t(`${verdict}Note`)} mark={mark} {...form.field('note')} />
    </FormDialog>
  );
}

export function VerdictButton(props: VerdictProps): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const { verdict } = props;
  const open = (): void => void ask((close) => <VerdictDialog {...props} close={close} />);
  return <Button grow variant={VERDICTS[verdict].variant} label={t(verdict)} onPress={open} />;
}
