import {
  refuse,
  type FieldDef,
  type FieldType,
  type FormValue,
  type Problem,
  type Reading,
} from './field';
import { readNumber, type DecimalMark } from './numbers';

const MAX_TEXT_LENGTH = 10_000;
const FILE_KEY = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** All that the engine knows about one type of field. */
interface FieldRule {
  /** Reads an answer that is not blank. A type without it takes no answer. */
  read?(answer: NonNullable<FormValue>, field: FieldDef, mark: DecimalMark): Reading;
  /** What is wrong with the field's definition, by the name of the property. */
  checkDefinition?(field: FieldDef): Record<string, Problem> | undefined;
  /** What a required field says while it has no answer. */
  whenMissing?: string;
  /** Formulas may use it. */
  numeric?: boolean;
  /** The person's next form opens with this answer. */
  remembered?: boolean;
  /** Its value is the key of an image, which is or is not one of the form's ten attachments. */
  image?: 'counted' | 'uncounted';
}

const text: FieldRule = {
  read(answer) {
    if (typeof answer !== 'string') return refuse('Enter text.');
    if (answer.length > MAX_TEXT_LENGTH) {
      return refuse('Use at most {{max}} characters.', { max: MAX_TEXT_LENGTH });
    }
    return /[\0\ud800-\udfff]/u.test(answer)
      ? refuse('This contains a character that cannot be stored.')
      : { value: answer };
  },
};

const number: FieldRule = { numeric: true, read: (answer, _, mark) => readNumber(answer, mark) };

const select: FieldRule = {
  remembered: true,
  read: (answer, { options }) =>
    typeof answer === 'string' && options?.includes(answer)
      ? { value: answer }
      : refuse('Choose one of the options.'),
  checkDefinition({ options }) {
    if (!options?.length) return { options: { message: 'Give at least one option.' } };
    if (new Set(options).size < options.length) {
      return { options: { message: 'Give each option only once.' } };
    }
    return undefined;
  },
};

const checkbox: FieldRule = {
  remembered: true,
  whenMissing: 'This must be ticked.',
  read: (answer) =>
    typeof answer === 'boolean' ? { value: answer } : refuse('Give true or false.'),
};

const date: FieldRule = {
  read(answer) {
    const day = String(answer);
    // A Date turns 30 February into a day in March, so the day must come back as it went in.
    if (new Date(day).toJSON() !== `${day}T00:00:00.000Z`) {
      return refuse('Enter a date that exists.');
    }
    return day >= '1900' && day < '2200'
      ? { value: day }
      : refuse('Enter a year from 1900 to 2199.');
  },
};

function readFileKey(answer: NonNullable<FormValue>): Reading {
  return typeof answer === 'string' && FILE_KEY.test(answer)
    ? { value: answer.toLowerCase() }
    : refuse('Give the key of an uploaded image.');
}

export const fieldRules: Record<FieldType, FieldRule> = {
  text,
  number,
  select,
  checkbox,
  date,
  signature: { image: 'uncounted', read: readFileKey },
  photo: { image: 'counted', read: readFileKey },
  calc: { numeric: true },
};

export function readAnswer(field: FieldDef, answer: FormValue, mark: DecimalMark): Reading {
  const rule = fieldRules[field.type];
  if (!rule.read) return { value: null };
  const blank = answer === null || (typeof answer === 'string' && answer.trim() === '');
  const reading: Reading = blank ? { value: null } : rule.read(answer, field, mark);
  const missing = !reading.problem && (reading.value === null || reading.value === false);
  return missing && field.required ? refuse(rule.whenMissing ?? 'This is required.') : reading;
}
