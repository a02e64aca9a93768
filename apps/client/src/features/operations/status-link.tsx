import Activity from 'lucide-react-native/icons/activity';
import { Badge, type RowContent } from '../../ui';
import { conditionOf, CONDITIONS } from './conditions';
import { useSystemStatus } from './data';
import { useStrings } from './strings';

/** A row for the Organization screen. */
export function useStatusLink(): RowContent {
  const t = useStrings();
  const { data } = useSystemStatus();
  const stuck = data?.channels.map(conditionOf).includes('failing') && t('alertsStuck');
  const trouble = data && data.sweep.state !== 'running' ? t('monitoringInDoubt') : stuck;
  return {
    title: t('title'),
    subtitle: t('summary'),
    icon: Activity,
    badges: trouble && <Badge label={trouble} {...CONDITIONS.failing} />,
    href: '/organization/status',
  };
}
