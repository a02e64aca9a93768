import {
  getAssignmentTotals,
  getReadinessOverview,
  listAlerts,
  listCertificatesToVerify,
  listLoneSessions,
  type Member,
} from '@safety/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ComponentProps, ReactNode } from 'react';
import { useApiList, useApiQuery, useIsOffline, useMe, useToday } from '../../core';
import { hrefOf } from '../../core/href';
import { useFreshFigures, useRefreshOnReturn } from '../../core/refresh-on-return';
import { defineStrings, Notice, Section, type ListSource } from '../../ui';
import { Headline, Headlines } from '../../ui/charts/headlines';
import { useDirectory, useMembers } from '../people';
import { useReadinessOf } from '../qualifications';

const useStrings = defineStrings('team-today', {
  title: 'Your team',
  adminTitle: 'Needs attention',
  alerts: 'Alerts to close',
  alone: 'Working alone',
  notReady: 'Not ready',
  everywhere: 'In the whole organization',
  verify: 'Certificates to verify',
  forms: 'Forms not done yet',
  unanswered: 'Not acknowledged: {{count}}',
  inTrouble: 'Check on {{names}}',
  ofDue: 'Of {{count}} due',
  orMore: 'Or more',
  deaf: 'This app cannot receive alerts until it has a connection.',
});

type Figure = ComponentProps<typeof Headline>;

const SOURCES = [getAssignmentTotals, listCertificatesToVerify, listLoneSessions];
const NAMED = 2;
const NOT_READY = { icon: OctagonX, tone: 'danger' } as const;

function someOf(names: readonly string[]): string {
  const first = names.slice(0, NAMED).join(', ');
  return names.length > NAMED ? `${first} +${names.length - NAMED}` : first;
}

function useFetchedFigures(): Figure[] {
  const t = useStrings();
  const me = useMe();
  const directory = useDirectory();
  const today = useToday();
  const days = { from: today, to: today };
  const inbox = useApiList(listAlerts, { query: {} });
  const board = useApiList(listLoneSessions, { query: {} });
  const queue = useApiList(listCertificatesToVerify, { query: {} });
  const totals = useApiQuery(getAssignmentTotals, { query: days }).data;
  useFreshFigures(SOURCES);

  /** Only the first page is counted. */
  const noteOn = ({ fetchMore }: ListSource<unknown>, note: string): string =>
    fetchMore ? t('orMore') : note;
  const alerts = inbox.data?.filter(({ state }) => state !== 'closed') ?? [];
  const unanswered = t('unanswered', {
    count: alerts.filter(({ state }) => state === 'open').length,
  });
  const sessions = board.data?.filter(({ userId }) => userId !== me.id) ?? [];
  const late = sessions.filter(({ state }) => state !== 'active');
  const namesIn = (rows: readonly { userId: string }[] = []): string =>
    someOf(
      [...new Set(rows.map(({ userId }) => userId))].flatMap(
        (id) => directory?.get(id)?.name ?? [],
      ),
    );
  return [
    {
      label: t('alerts'),
      count: alerts.length,
      note: alerts.length === inbox.data?.length ? noteOn(inbox, unanswered) : unanswered,
      icon: BellRing,
      tone: alerts.some(({ urgent }) => urgent) ? 'danger' : 'warning',
      href: '/alerts',
    },
    {
      label: t('alone'),
      count: sessions.length,
      note:
        late.length > 0
          ? t('inTrouble', { names: namesIn(late) })
          : noteOn(board, namesIn(sessions)),
      icon: late.length > 0 ? Timer : ShieldCheck,
      tone: late.length > 0 ? 'danger' : 'primary',
      href: '/lone-worker/sessions',
    },
    {
      label: t('verify'),
      count: queue.data?.length,
      note: noteOn(queue, namesIn(queue.data)),
      icon: BadgeCheck,
      tone: 'warning',
      href: '/verify',
    },
    {
      label: t('forms'),
      count: totals?.open,
      note: t('ofDue', { count: totals?.due ?? 0 }),
      icon: CalendarCheck,
      tone: 'primary',
      href: hrefOf('/assignments/due', { ...days, state: 'open' }),
    },
  ];
}

function Figures({ title, notReady }: { title: string; notReady: Figure }): ReactNode {
  const t = useStrings();
  const offline = useIsOffline();
  const fetched = useFetchedFigures();
  const figures = [notReady, ...(offline ? [] : fetched)].filter(({ count }) => count);
  if (figures.length === 0 && !offline) return null;
  return (
    <Section title={title}>
      {offline && <Notice tone="warning" icon={BellOff} message={t('deaf')} />}
      {figures.length > 0 && (
        <Headlines label={title}>
          {figures.map((figure) => (
            <Headline key={figure.label} {...figure} />
          ))}
        </Headlines>
      )}
    </Section>
  );
}

function CrewFigures({ crew }: { crew: readonly Member[] }): ReactNode {
  const t = useStrings();
  const readinessOf = useReadinessOf();
  const names = crew.flatMap(({ id, name }) =>
    readinessOf(id)?.status === 'notReady' ? name : [],
  );
  const figure = { label: t('notReady'), count: names.length, note: someOf(names), href: '/team' };
  return <Figures title={t('title')} notReady={{ ...NOT_READY, ...figure }} />;
}

/** What the server counts for an admin is the whole organization. */
function OrganizationFigures(): ReactNode {
  const t = useStrings();
  const offline = useIsOffline();
  const { data } = useApiQuery(getReadinessOverview, {});
  useRefreshOnReturn(getReadinessOverview);
  const figure = {
    label: t('notReady'),
    count: offline ? undefined : data?.all.notReady,
    note: t('everywhere'),
    href: '/matrix?status=notReady',
  };
  return <Figures title={t('adminTitle')} notReady={{ ...NOT_READY, ...figure }} />;
}

/** What the people whom the signed-in person supervises, or an admin's organization, need of them. */
export function TeamToday(): ReactNode {
  const me = useMe();
  const crew = useMembers()?.all.filter(({ id, active }) => active && id !== me.id);
  if (me.role === 'admin') return <OrganizationFigures />;
  return crew?.length ? <CrewFigures crew={crew} /> : null;
}
