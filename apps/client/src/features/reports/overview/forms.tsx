import { getAssignmentTotals, type AssignmentTotals } from '@safety/contract';
import { addDays, mondayOf, type CalendarDate, type DutyState } from '@safety/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useApiQuery, useToday } from '../../../core';
import { hrefOf } from '../../../core/href';
import { Button, Empty, Loaded } from '../../../ui';
import { BarChart } from '../../../ui/charts/bar-chart';
import { ChartCard } from '../../../ui/charts/chart-card';
import { dateFormat } from '../../../ui/format';
import { Attention } from './attention';
import { LOOKS } from './looks';
import { useStrings } from './strings';

const LIST = '/assignments/due';

const dayAndMonth = dateFormat({ day: 'numeric', month: 'short' });

/** This week so far, and the three before it. */
function useFourWeeks(): { from: CalendarDate; to: CalendarDate } {
  const today = useToday();
  return { from: addDays(mondayOf(today), -21), to: today };
}

export function Missed(): ReactNode {
  const t = useStrings();
  const range = useFourWeeks();
  return (
    <Attention
      label={t('missedForms')}
      href={hrefOf(LIST, { ...range, state: 'missed' })}
      look="late"
      source={useApiQuery(getAssignmentTotals, { query: { ...range, include: 'weeks' } })}
      read={({ due, missed }) =>
        due > 0 ? { count: missed, note: t('ofDue', { count: due }) } : { note: t('noForms') }
      }
    />
  );
}

export function FormsChart(): ReactNode {
  const t = useStrings();
  const range = useFourWeeks();
  const source = useApiQuery(getAssignmentTotals, { query: { ...range, include: 'weeks' } });

  function draw({ due, weeks = [] }: AssignmentTotals): ReactNode {
    if (due === 0) {
      return (
        <Empty icon={CalendarCheck} title={t('noForms')} message={t('noFormsMessage')}>
          <Button label={t('assign')} href="/assignments/new" />
        </Empty>
      );
    }
    return (
      <BarChart<DutyState>
        scale="share"
        series={[
          { key: 'missed', label: t('missed'), ...LOOKS.late },
          { key: 'done', label: t('done'), ...LOOKS.good },
          { key: 'open', label: t('open'), ...LOOKS.waiting, optional: true },
        ]}
        bars={weeks
          .filter((week) => week.due > 0)
          .map(({ period: { start: from, end: to }, ...counts }) => ({
            id: from,
            label: to === range.to ? t('thisWeek') : t('weekOf', { date: dayAndMonth(from) }),
            note: t('due', { count: counts.due }),
            counts,
            href: (state) => hrefOf(LIST, { from, to, state }),
          }))}
      >
        <Button variant="quiet" label={t('assignments')} href="/assignments" />
      </BarChart>
    );
  }

  return (
    <ChartCard title={t('forms')} subtitle={t('formsNote')}>
      <Loaded source={source}>{draw}</Loaded>
    </ChartCard>
  );
}
