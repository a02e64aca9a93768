import { answerWriter, type CompiledForm, type FormValues, type Instant } from '@safety/domain';
import { sql } from 'kysely';
import type { Cell } from '../../../../core/cells';
import type { CallerContext } from '../../../../core/context';
import { day, wallClock, type Column } from '../columns';
import type { Question } from './questions';

interface Note {
  /** Both are null in a comment. */
  field: string | null;
  value: string | null;
  text: string;
  author: string;
  at: Instant;
}

const ofThisOne = sql`(n.org_id, n.submission_id) = (submissions.org_id, submissions.id)`;

// Few submissions have any, and looking is cheaper than gathering none.
export const notes = sql<
  Note[] | null
>`case when exists (select from submission_notes n where ${ofThisOne}) then (
  select json_agg(
    json_build_object('field', field, 'value', value, 'text', text, 'author', u.name, 'at', n.created_at)
    order by n.created_at, n.xid)
  from submission_notes n join users u on u.id = n.author_id
  where ${ofThisOne}) end`;

export interface Answered {
  templateVersion: number;
  form: CompiledForm;
  values: FormValues;
  notes: Note[] | null;
}

/**
 * A column for each question, followed by its corrections if it is among the `corrected`. Different
 * forms have no questions in common, so their answers share one column.
 */
export function answerColumns(
  { caller, t }: CallerContext,
  oneForm?: { questions: Question[]; corrected: Set<string | null> },
): Column<Answered>[] {
  const zone = caller.timeZone;
  const local = wallClock(zone);
  const answerAsText = answerWriter(t, t.decimalMark());
  const [colon, correctedTo] = [t(':'), t('corrected to')];
  const signed = ({ author, at, text }: Note): string => `${author}, ${local(at)}${colon} ${text}`;
  const correction = (note: Note): string => `${note.value} (${signed(note)})`;

  function answerTo({ key, byVersion }: Question, { templateVersion, values }: Answered): Cell {
    const field = byVersion.get(templateVersion);
    if (!field) return null;
    const value = values[key];
    if (typeof value === 'number') return value;
    const text = answerAsText(field, value);
    return field.type === 'date' ? day(text) : text;
  }

  function allAnswers({ form, values }: Answered): string {
    const lines = [];
    for (const field of form.fields.values()) {
      const text = answerAsText(field, values[field.key]);
      const gap = field.type === 'group' ? '\n' : ' ';
      if (field.type === 'section') lines.push(`[${field.label}]`);
      else if (text) lines.push(field.label + colon + gap + text);
    }
    return lines.join('\n');
  }

  function otherNotes({ notes, form }: Answered): Cell {
    const left = notes?.filter(({ field }) => field === null || !oneForm?.corrected.has(field));
    const lineOf = (note: Note): string =>
      note.field === null
        ? signed(note)
        : `${form.fields.get(note.field)?.label} ${correctedTo} ${correction(note)}`;
    return left?.map(lineOf).join('\n');
  }

  function columnsOf(question: Question): Column<Answered>[] {
    const { key, heading } = question;
    const answer: Column<Answered> = [heading, (row) => answerTo(question, row)];
    const corrections = ({ notes }: Answered): Cell =>
      notes
        ?.filter(({ field }) => field === key)
        .map(correction)
        .join('\n');
    return oneForm?.corrected.has(key)
      ? [answer, [t('{{heading}}: corrected to ({{zone}})', { heading, zone }), corrections]]
      : [answer];
  }

  return oneForm
    ? [...oneForm.questions.flatMap(columnsOf), [t('Comments ({{zone}})', { zone }), otherNotes]]
    : [
        [t('Answers'), allAnswers],
        [t('Corrections and comments ({{zone}})', { zone }), otherNotes],
      ];
}
