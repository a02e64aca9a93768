import type { ReactNode } from 'react';
import { Button, Notice, Screen, useUnsavedGuard } from '../ui';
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
  kind?: 'form' | 'wide';
  /** Why it cannot be submitted yet. */
  obstacle?: string;
  children: ReactNode;
}

/** A form that fills a screen. It asks before what was typed is lost. */
export function FormScreen({ form, submitLabel, actions, obstacle, ...screen }: Props): ReactNode {
  useUnsavedGuard(form.unsaved);
  return (
    <Screen
      kind="form"
      {...screen}
      notice={obstacle ? <Notice tone="muted" message={obstacle} /> : form.notice}
      actions={
        <>
          {actions}
          <Button
            grow
            variant="primary"
            label={submitLabel}
            disabled={Boolean(obstacle)}
            busy={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
