import { daysBetween, type CalendarDate } from '@safety/domain';
import { longDate } from '../../../core/letters';

/** Counted from the day on which the mail goes, however late that is. */
export function expiryPhrase(expiresOn: CalendarDate, today: CalendarDate): string {
  const date = longDate(expiresOn);
  const days = daysBetween(today, expiresOn);
  if (days < 0) return `expired on ${date}`;
  if (days < 2) return `expires ${days === 0 ? 'today' : 'tomorrow'}, ${date}`;
  return `expires in ${days} days, on ${date}`;
}
