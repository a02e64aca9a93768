import { listAssetHistory, type AssetEvent } from '@safety/contract';
import type { AssetChange } from '@safety/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, type ReactNode } from 'react';
import { useApiList, useIsOffline, useMe, usePulledAt } from '../../core';
import { Badge, formatMoment, List, Section, Text, type RowContent } from '../../ui';
import { useDirectory } from '../people';
import { STATUS_LOOKS } from './asset-status';
import { useChangesText } from './notices/change-text';
import type { AssetProps, Register } from './register';
import { useStrings } from './strings';

const OUTCOME_LOOKS = {
  passed: STATUS_LOOKS.inService,
  failed: STATUS_LOOKS.outOfService,
  completed: { icon: ClipboardCheck, tone: 'muted' },
} as const;

function useEventRow(register: Register): (event: AssetEvent) => RowContent {
  const t = useStrings();
  const me = useMe();
  const directory = useDirectory();
  const changesText = useChangesText(register);
  const nameOf = (id: AssetChange['to']): string => directory?.get(String(id))?.name ?? '';

  function editRow(changes: AssetChange[], lost: boolean): RowContent {
    const only = changes.length === 1 && !lost ? changes[0] : undefined;
    if (only?.property === 'retired') {
      return { icon: STATUS_LOOKS.retired.icon, title: t(only.to ? 'retired' : 'restored') };
    }
    if (only?.property === 'assignedUserId') {
      const passing = only.from ? 'handedOver' : 'assigned';
      const names = { from: nameOf(only.from), name: nameOf(only.to) };
      return { icon: UserCheck, title: t(only.to ? passing : 'handedBack', names) };
    }
    const badges = lost && <Badge label={t('lost')} icon={Replace} tone="warning" />;
    return { icon: Pencil, title: t('edited'), subtitle: changesText(changes), badges };
  }

  function describe(event: AssetEvent): RowContent {
    switch (event.kind) {
      case 'created': {
        const name = nameOf(event.assignedUserId);
        return { icon: Plus, title: t('created'), subtitle: name && t('assigned', { name }) };
      }
      case 'edited':
        return editRow(event.changes, event.lost);
      case 'stopped':
        return { ...STATUS_LOOKS.outOfService, title: t('stopped'), subtitle: event.reason };
      case 'returned':
        return { icon: Wrench, tone: 'valid', title: t('returned'), subtitle: event.reason };
      case 'inspected': {
        const { title, outcome, failedCount: count, submissionId, userId } = event;
        const list = userId === me.id ? '/submissions' : '/review';
        return {
          icon: ClipboardCheck,
          title,
          badges: <Badge label={t(outcome, { count })} {...OUTCOME_LOOKS[outcome]} />,
          href: submissionId ? `${list}?id=${submissionId}` : undefined,
        };
      }
    }
  }

  return (event) => {
    const row = describe(event);
    const name = nameOf(event.userId);
    const subtitle = [row.subtitle, name && t('by', { name })].filter(Boolean).join('\n');
    return { ...row, subtitle, stamp: formatMoment(event.at) };
  };
}

function Events({ asset: { id }, register }: AssetProps): ReactNode {
  const t = useStrings();
  const row = useEventRow(register);
  const source = useApiList(listAssetHistory, { params: { id }, query: {} });
  const { refetch } = source;
  // A pull follows each delivery, so what was just done here shows without being asked for.
  const pulledAt = usePulledAt();
  useEffect(() => void refetch?.(), [refetch, pulledAt]);
  const offline = useIsOffline();
  return (
    <>
      {offline && <Text color="muted">{t(source.data ? 'historyBehind' : 'historyOffline')}</Text>}
      <List
        label={t('history')}
        source={offline ? { data: source.data ?? [] } : source}
        row={row}
        empty={null}
      />
    </>
  );
}

export function AssetHistory(props: AssetProps): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('history')}>
      {props.asset.rowVersion > 0 ? (
        <Events {...props} />
      ) : (
        <Text color="muted">{t('historyUnsent')}</Text>
      )}
    </Section>
  );
}
