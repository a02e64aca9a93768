import { daysBetween, type CalendarDate } from '@safety/domain';
import type { Translate } from '../../../core/language';

/** Says when `what` expires, counted from the day on which the mail goes, however late that is. */
export function expirySentence(
  t: Translate,
  what: string,
  expiresOn: CalendarDate,
  today: CalendarDate,
): string {
  const days = daysBetween(today, expiresOn);
  const values = { what, days, date: t.date(expiresOn) };
  if (days < 0) return t('{{what}} expired on {{date}}', values);
  if (days === 0) return t('{{what}} expires today, {{date}}', values);
  if (days === 1) return t('{{what}} expires tomorrow, {{date}}', values);
  return t('{{what}} expires in {{days}} days, on {{date}}', values);
}
