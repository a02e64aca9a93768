import { choicesOf, type FormValues } from '@safety/domain';
import type { FormAssistant } from '@safety/server';
import { clausesOf, plain, sentencesOf } from './clauses';
import { dictated } from './labels';
import { matchesIn, type Found, type Setting } from './matchers';
import { vocabularyOf } from './vocabulary';

function findIn(sentence: string, setting: Setting): Found[] {
  const { fields, words } = setting;
  return clausesOf(sentence, words).flatMap((clause) => [
    ...fields.flatMap((field): Found[] => {
      const text = field.type === 'text' && dictated(field, clause, words);
      return text ? [[field, text]] : [];
    }),
    ...matchesIn(clause, setting),
  ]);
}

/** Options add up. Otherwise what was said first stands. */
function add(values: FormValues, [{ key, type }, value]: Found): FormValues {
  const ticked = type === 'multiselect' && [...choicesOf(values[key]), ...choicesOf(value)];
  return { ...values, [key]: ticked || (values[key] ?? value) };
}

/** A row ends where a text that it already has is given again. */
function rowsOfFound(found: readonly Found[]): FormValues[] {
  const rows: FormValues[] = [];
  for (const one of found) {
    const [{ key, type }] = one;
    const begins = type === 'text' && rows.at(-1)?.[key] !== undefined;
    rows.push(add((begins ? undefined : rows.pop()) ?? {}, one));
  }
  return rows;
}

/** Matches the description's words to the form's labels and options. It understands nothing. */
export const ruleBasedAssistant: FormAssistant = {
  suggest({ fields, language, description, today }) {
    const words = vocabularyOf(language);
    const find = (among: Setting['fields']): Found[] =>
      sentencesOf(description).flatMap((one) => findIn(one, { fields: among, words, today }));
    const values = find(fields).reduce(add, {});
    for (const { key, type, label, fields: columns } of fields) {
      if (columns) values[key] = rowsOfFound(find(columns));
      else if (type === 'text' && words.story.test(plain(label))) values[key] ??= description;
    }
    return Promise.resolve(values);
  },
};
