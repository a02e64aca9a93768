import type { ReactNode } from 'react';
import { Button, defineStrings, Dialog } from '../ui';
import { useDialogCancel } from '../ui/navigation/unsaved-guard';
import type { FormStatus } from './form';

const useStrings = defineStrings('form-dialog', { cancel: 'Cancel', save: 'Save' });

interface Props {
  title: string;
  /** From `useForm`. Its `save` closes the dialog. */
  form: FormStatus;
  submitLabel?: string;
  destructive?: boolean;
  close: () => void;
  children: ReactNode;
}

/** A form of a field or two, shown with `useOverlays().ask`. */
export function FormDialog({
  title,
  form,
  submitLabel,
  destructive,
  close,
  children,
}: Props): ReactNode {
  const t = useStrings();
  const cancel = useDialogCancel(form.unsaved, close);
  return (
    <Dialog
      title={title}
      notice={form.notice}
      actions={
        <>
          <Button grow label={t('cancel')} onPress={cancel} />
          <Button
            grow
            variant={destructive ? 'danger' : 'primary'}
            label={submitLabel ?? t('save')}
            busy={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
