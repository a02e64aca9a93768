import type { ImportChoices } from '@safety/contract';
import { foldText, type CalendarDate } from '@safety/domain';
import type { Sentence } from '@safety/language';

export type DateOrder = NonNullable<ImportChoices['dateOrder']>;

/** The day that a cell names under each order. It has none for an order under which it is no date. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

const namesOf = (part: Intl.DateTimeFormatOptions, day: Date): string[] =>
  ['en', 'fr', 'es', 'es-PE', 'de'].map((language) =>
    foldText(day.toLocaleDateString(language, { ...part, timeZone: 'UTC' })),
  );
const MONTHS = Array.from({ length: 12 }, (_, month) =>
  namesOf({ month: 'long' }, new Date(Date.UTC(2000, month))),
);

const TIME =
  /( at| a( las?)?)?[t, ]+\d\d?(:| ?h ?)\d\d(:\d\d(\.\d+)?)? ?([ap]\.? ?m\.?)? ?(z|utc|[a-z]{2,3}t|[a-z]+\/[a-z_]+|[+-]\d\d(:?\d\d)?)?$/;
const WEEKDAY =
  /^(le |el )?(mon|tue|wed|thu|fri|sat|sun|lun|mardi|mer|jeu|ven|sam|dim|martes|mie|jue|vie|sab|dom)[a-z]*\W+/;
const FILLERS = /(?<=\d)((st|nd|rd|th|er|r?o)\b|°)|\b(of|le|el|del?)\b/g;

export const NOT_A_DATE = 'This is not a date. Write it like 2027-03-14.';
const NO_SUCH_DAY = 'This date does not exist.';
export const WHOLE_YEAR = 'The year is unclear. Write it with four digits.';

function monthOf(word: string): string | undefined {
  const fits = MONTHS.flatMap((names, index) =>
    word.length >= 3 && names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return fits.length === 1 ? String(fits[0]) : undefined;
}

function dayOf(year: string, month: string, day: string): CalendarDate | undefined {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return new Date(date).toJSON()?.startsWith(`${date}T`) ? date : undefined;
}

const inAnyOrder = (date?: CalendarDate): DateReadings => ({
  'day-first': date,
  'month-first': date,
  'year-first': date,
});

function readingsOf(text: string): DateReadings | Sentence {
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+|[a-z]+/g) ?? [];
  const [a = '', b = '', c = ''] = parts;
  if (/^\d+([.,]\d+)?$/.test(text) && parts.length < 3) {
    return 'This is a number, not a date. Format the column as dates, and save again.';
  }
  if (parts.length !== 3 || /[^\w\s,./'-]/.test(text) || !/^\d/.test(c)) return NOT_A_DATE;
  const word = [a, b].find((part) => !/^\d/.test(part));
  const month = word ? monthOf(word) : b;
  if (!month) return NOT_A_DATE;
  if (/^\d{4}$/.test(a)) return inAnyOrder(dayOf(a, month, c));
  const yearFirst = word ? undefined : dayOf(a, b, c);
  // A year of 00 to 03 is how Excel shows a formula on an empty cell.
  if (/^0[0-3]$/.test(c)) return yearFirst ? { 'year-first': yearFirst } : WHOLE_YEAR;
  if (word) return inAnyOrder(dayOf(c, month, word === a ? b : a));
  return { 'day-first': dayOf(c, b, a), 'month-first': dayOf(c, a, b), 'year-first': yearFirst };
}

/** Every way to read a cell as a date, or the reason why there is none. */
export function readDate(cell: string): DateReadings | Sentence {
  const folded = foldText(cell.slice(0, 100).normalize('NFKC')).replace(/\p{Pd}/gu, '-');
  const readings = readingsOf(folded.replace(TIME, '').replace(WEEKDAY, '').replace(FILLERS, ''));
  if (typeof readings === 'string') return readings;
  const date = readings['day-first'] ?? readings['month-first'] ?? readings['year-first'];
  if (!date) return NO_SUCH_DAY;
  if (date < '1904') {
    return 'A date before 1904 is what a spreadsheet makes of an empty cell or a small number.';
  }
  if (date === '1970-01-01' || date === '1969-12-31') {
    return 'This is the date that other systems write where there is none.';
  }
  return date < '2200' ? readings : 'This date is after the year 2199.';
}
