import type { Assignment } from '@safety/contract';
import { WEEKDAYS, type Period } from '@safety/domain';
import { useToday } from '../../../core';
import { compareNames, formatDate } from '../../../ui';
import { dateFormat, formatMonth } from '../../../ui/format';
import { useDirectory } from '../../people';
import { useStrings } from '../strings';
import { useManageStrings } from './strings';

const weekdayOf = dateFormat({ weekday: 'short' });

// 2024 began on a Monday.
export const weekdayName = (day: number): string => weekdayOf(`2024-01-0${day}`);

interface Wording {
  schedule: (assignment: Assignment) => string;
  period: (assignment: Assignment, period: Period) => string;
  /** Its teams and people, naming at most `limit`. */
  assignees: (assignment: Assignment, limit: number) => string;
}

export function useWording(): Wording {
  const t = useManageStrings();
  const words = useStrings();
  const today = useToday();
  const people = useDirectory();
  return {
    schedule({ repeat, weekdays: days, dueOn }) {
      if (dueOn) return t('onceBy', { date: formatDate(dueOn) });
      if (repeat !== 'daily') return words(repeat);
      return days.length === WEEKDAYS.length ? t('everyDay') : days.map(weekdayName).join(', ');
    },

    period({ repeat }, { start, end }) {
      const running = start <= today && today <= end;
      switch (repeat) {
        case 'once':
          return words('dueBy', { date: formatDate(end) });
        case 'daily':
          return running ? t('today') : `${weekdayOf(start)} ${formatDate(start)}`;
        case 'weekly':
          return running ? t('thisWeek') : t('weekOf', { date: formatDate(start) });
        case 'monthly':
          return running ? t('thisMonth') : formatMonth(start);
      }
    },

    assignees({ teamNames, userIds }, limit) {
      const named = userIds.flatMap((id) => people?.get(id)?.name ?? []).sort(compareNames);
      const all = [...teamNames, ...named];
      const names = all.slice(0, limit).join(', ');
      return all.length > limit ? t('andMore', { names, count: all.length - limit }) : names;
    },
  };
}
