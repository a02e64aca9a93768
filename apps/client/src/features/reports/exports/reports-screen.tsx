import { accessRefusal } from '@safety/contract';
import Award from 'lucide-react-native/icons/award';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Forklift from 'lucide-react-native/icons/forklift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { Badge, IconButton, List, Screen, Section, Text, type RowContent } from '../../../ui';
import { usePlan } from '../../organization';
import { useExport } from './export-dialog';
import { EXPORTS, type ExportKind } from './kinds';
import { useStrings } from './strings';

interface Report extends Pick<RowContent, 'icon' | 'href'> {
  id: ExportKind;
  /** The filters under which nothing is left out. */
  all?: object;
}

const PACK = { id: 'auditPack', icon: FolderArchive, href: '/reports/audit-pack' } as const;
const HISTORY = { id: 'history', icon: ScrollText, href: '/history' } as const;

const REPORTS: Report[] = [
  { id: 'people', icon: IdCard, href: '/people' },
  { id: 'certificates', icon: Award, href: '/reports/certificates', all: { include: 'past' } },
  { id: 'matrix', icon: Grid3x3, href: '/matrix' },
  { id: 'courses', icon: GraduationCap, href: '/reports/courses', all: { include: 'past' } },
  { id: 'submissions', icon: ClipboardCheck, href: '/review' },
  { id: 'assets', icon: Forklift, href: '/equipment' },
  { id: 'actions', icon: Wrench, href: '/actions' },
  { id: 'loneWorker', icon: ShieldCheck, href: '/lone-worker/sessions' },
];

export function ReportsScreen(): ReactNode {
  const t = useStrings();
  const { role } = useMe();
  const plan = usePlan();
  const start = useExport();

  function rowOf({ id: kind, icon, href, all = {} }: Report): RowContent {
    const row = { title: t(kind), subtitle: t(`${kind}About`), icon };
    if (plan && accessRefusal(EXPORTS[kind], { ...plan, role })) {
      return { ...row, href, badges: <Badge label={t('locked')} icon={Lock} tone="warning" /> };
    }
    const onPress = (): void => start({ kind, filters: all, scope: 'everything' });
    return {
      ...row,
      // Only an admin has the list of people.
      ...(kind === 'people' && role !== 'admin' ? { onPress } : { href }),
      accessory: <IconButton label={t(`${kind}Export`)} icon={Download} onPress={onPress} />,
    };
  }

  return (
    <Screen kind="form" title={t('title')}>
      <Section title={t('evidence')}>
        <List
          label={t('evidence')}
          source={{ data: role === 'admin' ? [PACK, HISTORY] : [PACK] }}
          row={({ id, ...link }) => ({ ...link, title: t(id), subtitle: t(`${id}About`) })}
          empty={null}
        />
      </Section>
      <Section title={t('spreadsheets')}>
        <Text color="muted">{t('spreadsheetsAbout')}</Text>
        <List label={t('spreadsheets')} source={{ data: REPORTS }} row={rowOf} empty={null} />
      </Section>
    </Screen>
  );
}
