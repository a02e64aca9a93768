import { hasPaidFeatures } from '@safety/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button, ListSection } from '../../../ui';
import { formatTime } from '../../../ui/format';
import { usePlan } from '../../organization';
import { useWatchStrings } from '../watch-strings';
import { useMonitor } from './monitor';
import { useStanding } from './standing';

/** For Home, while a session could be started. */
export function WorkAloneLink(): ReactNode {
  const t = useWatchStrings();
  const plan = usePlan();
  const { session, unsent } = useMonitor();
  if (session !== null || unsent.length > 0 || !plan || !hasPaidFeatures(plan)) return null;
  return <Button icon={ShieldCheck} label={t('workAlone')} href="/lone-worker" />;
}

/** For Home. */
export function CheckInDue(): ReactNode {
  const t = useWatchStrings();
  const view = useStanding();
  if (!view) return null;
  return (
    <ListSection
      title={t('title')}
      source={{ data: [{ ...view, id: 'session' }] }}
      row={({ dueAt, title, message, tone }) => ({
        title: dueAt ? t('dueAt', { due: formatTime(dueAt) }) : title,
        subtitle: message,
        tone,
        href: '/lone-worker',
      })}
    />
  );
}
