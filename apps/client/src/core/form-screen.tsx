import type { ReactNode } from 'react';
import { Button, Screen, useUnsavedGuard } from '../ui';
import type { FormStatus } from './form';

interface Props {
  title: string;
  subtitle?: string;
  parent: string;
  /** From `useForm`. Its `save` leaves the screen. */
  form: FormStatus;
  submitLabel: string;
  /** Buttons that go before the one that submits. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A form that fills a screen. It asks before what was typed is lost. */
export function FormScreen({ form, submitLabel, actions, ...screen }: Props): ReactNode {
  useUnsavedGuard(form.unsaved);
  return (
    <Screen
      {...screen}
      kind="form"
      notice={form.notice}
      actions={
        <>
          {actions}
          <Button
            grow
            variant="primary"
            label={submitLabel}
            busy={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
