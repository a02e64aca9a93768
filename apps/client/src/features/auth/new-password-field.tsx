import { MIN_PASSWORD_LENGTH } from '@safety/contract';
import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '../../ui';
import { useStrings } from './strings';

export function NewPasswordField(
  props: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactNode {
  const t = useStrings();
  const hint = t('newPasswordHint', { min: MIN_PASSWORD_LENGTH });
  return <TextField label={t('newPassword')} hint={hint} kind="newPassword" {...props} />;
}
