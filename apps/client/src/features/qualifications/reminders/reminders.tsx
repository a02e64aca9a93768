import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSync, useToday } from '../../../core';
import { IconButton, ListSection } from '../../../ui';
import { useExpiryText } from '../../certificates';
import { useReminders } from './data';
import { dismissal } from './offline';
import { useStrings } from './strings';

export function Reminders(): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const today = useToday();
  const expiryText = useExpiryText();
  const data = useReminders();
  return (
    <ListSection
      title={t('title')}
      source={{ data }}
      row={({ id, kind, title, href, expiresOn, dueOn }) => ({
        title,
        href,
        subtitle: t(kind),
        stamp: expiryText({ expiresOn, status: expiresOn < today ? 'expired' : 'expiring' }),
        tone: expiresOn < today ? 'danger' : 'warning',
        accessory: (
          <IconButton
            label={t('dismiss', { title })}
            icon={X}
            onPress={() => sync.enqueue(dismissal, { params: { id }, body: { dueOn } })}
          />
        ),
      })}
    />
  );
}
