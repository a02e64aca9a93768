import type { Problem } from '@safety/domain';
import type { RuleSentence } from '@safety/language';
import type { z } from 'zod';

/** zod takes any text as a check's message. This takes only one that has been translated. */
export const saying = (sentence: RuleSentence): string => sentence;

const FORMAT_MESSAGES: Record<string, RuleSentence> = {
  email: 'Enter an e-mail address, such as name@example.com.',
  date: 'Enter a date that exists.',
  datetime: 'Give a time in ISO 8601, such as 2027-03-01T09:30:00Z.',
  guid: 'Give a UUID.',
};

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.code === 'custom')
    return { message: issue.message as RuleSentence, values: issue.params };
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { message: 'This is required.' };
  }
  switch (issue.code) {
    case 'too_small': {
      const values = { min: Number(issue.minimum) };
      if (issue.origin === 'string') return { message: 'Use at least {{min}} characters.', values };
      if (issue.origin === 'array') return { message: 'Give at least {{min}}.', values };
      return { message: 'Enter {{min}} or more.', values };
    }
    case 'too_big': {
      const values = { max: Number(issue.maximum) };
      if (issue.origin === 'string') return { message: 'Use at most {{max}} characters.', values };
      if (issue.origin === 'array') return { message: 'The limit is {{max}}.', values };
      return { message: 'Enter {{max}} or less.', values };
    }
    case 'invalid_format':
      return { message: FORMAT_MESSAGES[issue.format] ?? (issue.message as RuleSentence) };
    default:
      // Only a program can send a wrong type, and its author is best served by zod's own words.
      return { message: issue.message as RuleSentence };
  }
}

export type Checked<T> =
  { value: T; problems?: undefined } | { value?: undefined; problems: Record<string, Problem> };

/** Parses input for a form or a request, giving the first problem of each field by its dotted path. */
export function check<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const lastFirst = result.error.issues.slice(0, 1000).reverse();
  return {
    problems: Object.fromEntries(
      lastFirst.map((issue) => [issue.path.join('.'), problemOf(issue)]),
    ),
  };
}
