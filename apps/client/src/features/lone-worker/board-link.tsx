import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useMe } from '../../core';
import { Button } from '../../ui';
import { useStrings } from './strings';

export function BoardLink(): ReactNode {
  const t = useStrings();
  const href = '/lone-worker/sessions';
  return useMe().role === 'worker' ? (
    <Button variant="quiet" label={t('myPast')} href={href} />
  ) : (
    <Button icon={Users} label={t('board')} href={href} />
  );
}
