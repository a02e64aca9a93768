import {
  CHECK_RESULTS,
  refuse,
  type CheckValue,
  type FieldDef,
  type FormValue,
  type Reading,
} from './field';
import { checkOf, isBlank, isRecord } from './values';

export const MAX_ROWS = 200;
const MAX_TEXT_LENGTH = 10_000;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function readText(answer: FormValue, max = MAX_TEXT_LENGTH): Reading {
  if (typeof answer !== 'string') return refuse('Enter text.');
  if (answer.length > max) return refuse('Use at most {{max}} characters.', { max });
  return /[\0\ud800-\udfff]/u.test(answer)
    ? refuse('This contains a character that cannot be stored.')
    : { value: answer };
}

export function readDate(answer: FormValue): Reading {
  // A Date turns 30 February into a day in March, so the day must come back as it went in.
  if (typeof answer !== 'string' || new Date(answer).toJSON() !== `${answer}T00:00:00.000Z`) {
    return refuse('Enter a date that exists.');
  }
  return answer >= '1900' && answer < '2200'
    ? { value: answer }
    : refuse('Enter a year from 1900 to 2199.');
}

export function uuidIn(given: unknown): string | null {
  return typeof given === 'string' && UUID.test(given) ? given.toLowerCase() : null;
}

export function readFileKey(answer: FormValue): Reading {
  const value = uuidIn(answer);
  return value ? { value } : refuse('Give the key of an uploaded image.');
}

export function readCheck(answer: FormValue): Reading {
  const { result, note = null, photo = null } = checkOf(answer) ?? {};
  if (!result || !CHECK_RESULTS.includes(result)) return refuse('Choose Pass, Fail or N/A.');
  if (result !== 'fail') return { value: { result } };
  const value: CheckValue = { result, note };
  if (photo !== null) value.photo = uuidIn(photo);
  if (value.photo === null) return readFileKey(photo);
  return {
    value,
    problem: isBlank(note) ? { message: 'Say what is wrong.' } : readText(note).problem,
  };
}

/** Only the shape of a group. Each cell is read by its own column. */
export function readRows(answer: FormValue, { fields }: FieldDef): Reading {
  if (!Array.isArray(answer) || !answer.every(isRecord)) return refuse('Give a list of rows.');
  if (answer.length > MAX_ROWS) return refuse('The limit is {{max}} rows.', { max: MAX_ROWS });
  const columns = new Set(fields?.map(({ key }) => key));
  return answer.every((row) => Object.keys(row).every((key) => columns.has(key)))
    ? { value: answer }
    : refuse('This version of the form has no such field.');
}
