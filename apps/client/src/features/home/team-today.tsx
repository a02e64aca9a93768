import { getAssignmentTotals, listAlerts, listLoneSessions, type Member } from '@safety/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ComponentProps, ReactNode } from 'react';
import { useApiList, useApiQuery, useIsOffline, useMe, useToday } from '../../core';
import { hrefOf } from '../../core/href';
import { useFreshFigures } from '../../core/refresh-on-return';
import { defineStrings, Notice, Section, type ListSource } from '../../ui';
import { Headline, Headlines } from '../../ui/charts/headlines';
import { awaitsVerdict, useCertificates } from '../certificates';
import { useMembers } from '../people';
import { useReadinessOf } from '../qualifications';

const useStrings = defineStrings('team-today', {
  title: 'Your team',
  alerts: 'Alerts to close',
  alone: 'Working alone',
  notReady: 'Not ready',
  verify: 'Certificates to verify',
  forms: 'Forms not done yet',
  unanswered: 'Not acknowledged: {{count}}',
  inTrouble: 'Check on {{names}}',
  ofDue: 'Of {{count}} due',
  orMore: 'Or more',
  deaf: 'This app cannot receive alerts until it has a connection.',
});

type Figure = ComponentProps<typeof Headline>;

const SOURCES = [getAssignmentTotals, listLoneSessions];
const NAMED = 2;

function someOf(names: readonly string[]): string {
  const first = names.slice(0, NAMED).join(', ');
  return names.length > NAMED ? `${first} +${names.length - NAMED}` : first;
}

/** Whether what was counted in the first page may go on in the next. */
const runsOn = ({ data, fetchMore }: ListSource<unknown>, counted: readonly unknown[]): boolean =>
  fetchMore !== undefined && counted.length === data?.length;

function useFetchedFigures(): Record<'alerts' | 'alone' | 'forms', Figure> {
  const t = useStrings();
  const me = useMe();
  const today = useToday();
  const days = { from: today, to: today };
  const inbox = useApiList(listAlerts, { query: {} });
  const board = useApiList(listLoneSessions, { query: {} });
  const totals = useApiQuery(getAssignmentTotals, { query: days }).data;
  useFreshFigures(SOURCES);

  const alerts = inbox.data?.filter(({ state }) => state !== 'closed') ?? [];
  const unanswered = alerts.filter(({ state }) => state === 'open').length;
  const sessions = board.data?.filter(({ userId }) => userId !== me.id) ?? [];
  const late = sessions.filter(({ state }) => state !== 'active');
  const names = someOf((late.length > 0 ? late : sessions).map(({ userName }) => userName));
  const allWell = board.fetchMore ? t('orMore') : names;
  return {
    alerts: {
      label: t('alerts'),
      count: alerts.length,
      note: runsOn(inbox, alerts) ? t('orMore') : t('unanswered', { count: unanswered }),
      icon: BellRing,
      tone: alerts.some(({ urgent }) => urgent) ? 'danger' : 'warning',
      href: '/alerts',
    },
    alone: {
      label: t('alone'),
      count: sessions.length,
      note: late.length > 0 ? t('inTrouble', { names }) : allWell,
      icon: ShieldCheck,
      tone: late.length > 0 ? 'danger' : 'primary',
      href: '/lone-worker/sessions',
    },
    forms: {
      label: t('forms'),
      count: totals?.open,
      note: t('ofDue', { count: totals?.due ?? 0 }),
      icon: CalendarCheck,
      tone: 'primary',
      href: hrefOf('/assignments/due', { ...days, state: 'open' }),
    },
  };
}

function useStoredFigures(crew: readonly Member[]): Figure[] {
  const t = useStrings();
  const readinessOf = useReadinessOf();
  const ids = new Set(crew.map(({ id }) => id));
  const waiting = useCertificates()?.filter((one) => ids.has(one.userId) && awaitsVerdict(one));
  const holders = new Set(waiting?.map(({ userId }) => userId));
  const notReady = crew.filter(({ id }) => readinessOf(id)?.status === 'notReady');
  return [
    {
      label: t('notReady'),
      count: notReady.length,
      note: someOf(notReady.map(({ name }) => name)),
      icon: OctagonX,
      tone: 'danger',
      href: '/team',
    },
    {
      label: t('verify'),
      count: waiting?.length,
      note: someOf(crew.filter(({ id }) => holders.has(id)).map(({ name }) => name)),
      icon: BadgeCheck,
      tone: 'warning',
      href: '/verify',
    },
  ];
}

function Figures({ crew }: { crew: readonly Member[] }): ReactNode {
  const t = useStrings();
  const offline = useIsOffline();
  const stored = useStoredFigures(crew);
  const { alerts, alone, forms } = useFetchedFigures();
  const figures = (offline ? stored : [alerts, alone, ...stored, forms]).filter((one) => one.count);
  if (figures.length === 0 && !offline) return null;
  return (
    <Section title={t('title')}>
      {offline && <Notice tone="warning" icon={BellOff} message={t('deaf')} />}
      {figures.length > 0 && (
        <Headlines label={t('title')}>
          {figures.map((figure) => (
            <Headline key={figure.label} {...figure} />
          ))}
        </Headlines>
      )}
    </Section>
  );
}

/** What the people whom the signed-in person supervises need of them. */
export function TeamToday(): ReactNode {
  const me = useMe();
  const crew = useMembers()?.all.filter(({ id, active }) => active && id !== me.id);
  return crew?.length ? <Figures crew={crew} /> : null;
}
