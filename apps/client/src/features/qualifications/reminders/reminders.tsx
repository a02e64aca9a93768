import { daysBetween } from '@safety/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSync, useToday } from '../../../core';
import { formatDate, IconButton, List, Section } from '../../../ui';
import { useReminders } from './data';
import { dismissal } from './offline';
import { useStrings } from './strings';

export function Reminders(): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const today = useToday();
  const data = useReminders();
  if (data.length === 0) return null;
  return (
    <Section title={t('title')}>
      <List
        label={t('title')}
        source={{ data }}
        row={({ id, kind, title, href, expiresOn, dueOn }) => ({
          title,
          href,
          subtitle: t(kind),
          stamp: t('expiry', { date: formatDate(expiresOn), days: daysBetween(today, expiresOn) }),
          accessory: (
            <IconButton
              label={t('dismiss', { title })}
              icon={X}
              onPress={() => sync.enqueue(dismissal, { params: { id }, body: { dueOn } })}
            />
          ),
        })}
        empty={null}
      />
    </Section>
  );
}
