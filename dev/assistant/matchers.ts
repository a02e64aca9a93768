import { addDays, type FieldDef, type FieldType, type FormValue } from '@safety/domain';
import { plain, type Clause } from './clauses';
import { fieldMeant, placeOf } from './labels';
import type { Vocabulary } from './vocabulary';

export interface Setting {
  fields: readonly FieldDef[];
  words: Vocabulary;
  today: string;
}
export type Found = [field: FieldDef, value: FormValue];

const NUMBER = /(?<![\p{L}\d:-])-?\d+(?:[., ]\d{3}(?!\d))*(?:[.,]\d+)?(?![\d:-])/u;
const YES = /^(yes|oui|si)$/;

const ofType = (fields: readonly FieldDef[], ...types: FieldType[]): FieldDef[] =>
  fields.filter(({ type }) => types.includes(type));

/** An option is meant when all of its words are there, and a Yes when all of the question's are. */
function choices(text: string, { fields, words }: Setting): Found[] {
  return ofType(fields, 'select', 'multiselect', 'checkbox').flatMap((field): Found[] => {
    if (field.type === 'checkbox')
      return placeOf(field.label, text, words) < 0 ? [] : [[field, true]];
    return (field.options ?? [])
      .flatMap((option) =>
        (YES.test(plain(option)) ? [field.label] : option.split(words.or)).map((phrase) => ({
          option,
          place: placeOf(phrase, text, words),
        })),
      )
      .filter(({ place }) => place >= 0)
      .sort((a, b) => a.place - b.place)
      .map(({ option }) => [field, field.type === 'select' ? option : [option]]);
  });
}

function numbers(text: string, { fields, words }: Setting): Found[] {
  return text.split(words.and).flatMap((part): Found[] => {
    const digits = NUMBER.exec(part)?.[0].replace(/(?<!^-?0)[., ](?=\d{3}(?!\d))/g, '');
    const field = fieldMeant(ofType(fields, 'number'), part, words);
    return digits && field ? [[field, Number(digits.replace(',', '.'))]] : [];
  });
}

/** A day that names no field is for the form's first date, unless that one hangs on another answer. */
function dates(text: string, { fields, words, today }: Setting): Found[] {
  const day = words.days.findIndex((pattern) => pattern.test(plain(text)));
  const date = /\d{4}-\d\d-\d\d/.exec(text)?.[0] ?? (day >= 0 && addDays(today, day - 1));
  const candidates = ofType(fields, 'date');
  const field = fieldMeant(candidates, text, words) ?? candidates.find(({ showIf }) => !showIf);
  return date && field ? [[field, date]] : [];
}

/** In "the horn and the lights are broken", the part with no verdict takes that of the next. */
function faults({ text, negated }: Clause, { fields, words }: Setting): Found[] {
  const found: Found[] = [];
  let note: string | undefined;
  for (const part of text.split(words.and).reverse()) {
    const said = plain(part);
    if (words.outOfOrder.test(said) || (!negated && words.faulty.test(said))) note = part.trim();
    else if (negated || words.sound.test(said)) note = undefined;
    else note &&= text;
    const field = fieldMeant(ofType(fields, 'check'), part, words);
    if (note && field) found.unshift([field, { result: 'fail', note }]);
  }
  return found;
}

/** All but text. Of a negated clause, only "does not work" is heeded. */
export function matchesIn(clause: Clause, setting: Setting): Found[] {
  const affirmed = clause.negated ? [] : [choices, numbers, dates];
  return [...affirmed.flatMap((match) => match(clause.text, setting)), ...faults(clause, setting)];
}
