import {
  checkOf,
  choicesOf,
  rowsOf,
  signersOf,
  type AnswerAsText,
  type CheckResult,
  type FieldDef,
  type FormValue,
  type FormValues,
  type Sheet,
} from '@safety/domain';
import type { Content } from 'pdfmake/interfaces';
import type { Sources } from '../dossier';
import { aside, grid, heading, muted, stamp, strong, table, type Tone } from '../layout';
import type { NameOf, Printing } from '../printing';

interface Form extends Pick<Printing, 't' | 'date' | 'time'> {
  /** Says which fields the person was shown. The answers are the stored `values`. */
  sheet: Sheet;
  values: FormValues;
  sources: Sources;
  nameOf: NameOf;
  answerAsText: AnswerAsText;
  correctionsOf: (field: FieldDef) => Content[];
}

const QUESTION_AND_ANSWER = [2, 3];
const TONES: Record<CheckResult, Tone> = { pass: 'valid', fail: 'danger', na: 'muted' };

function answerOf(
  { t, date, sources, answerAsText }: Form,
  field: FieldDef,
  value: FormValue | undefined,
  name = field.label,
): Content {
  const { type } = field;
  if ((type === 'photo' || type === 'signature') && typeof value === 'string') {
    return sources.picture(value, name, type);
  }
  const check = checkOf(value);
  if (check) {
    const { result, note, photo } = check;
    const label = answerAsText(field, { result });
    const critical = result === 'fail' && field.critical;
    return [
      strong(critical ? t('{{label}} (critical)', { label }) : label, TONES[result]),
      note ?? [],
      photo ? sources.picture(photo, name, 'photo') : [],
    ];
  }
  if (type === 'checkbox' && !value) return muted(t('Not ticked'));
  const text = type === 'multiselect' ? choicesOf(value).join('\n') : answerAsText(field, value);
  if (!text) return muted(t('No answer'));
  return type === 'date' ? stamp(date(text)) : text;
}

const questionOf = ({ label, help }: FieldDef): Content => [label, aside(help)];

function groupOf(form: Form, { key, label, fields }: FieldDef): Content {
  const { t } = form;
  const rows = rowsOf(form.values[key]);
  const columns = fields ?? [];
  if (rows.length === 0) return muted(t('No rows'));
  const asked = (column: FieldDef, row: number): boolean =>
    !form.sheet.cell(`${key}.${row}.${column.key}`).hidden;
  const cell = (column: FieldDef, row: number): Content =>
    answerOf(
      form,
      column,
      rows[row]?.[column.key],
      `${t('Row {{number}}', { number: row + 1 })} ${column.label}`,
    );
  const isNarrow = (column: FieldDef): boolean =>
    column.label.length + (column.help?.length ?? 0) <= 80 &&
    !['photo', 'signature'].includes(column.type) &&
    !rows.some((row) => checkOf(row[column.key])?.photo);

  if (columns.length <= 6 && columns.every(isNarrow)) {
    const weights = columns.map(({ type }) => (type === 'text' ? 1.5 : 1));
    return grid(
      [weights.reduce((sum: number, weight) => sum + weight, 0) / 15, ...weights],
      rows.map((_, row) => [
        stamp(String(row + 1)),
        ...columns.map((column) =>
          asked(column, row) ? cell(column, row) : muted(t('Not asked')),
        ),
      ]),
      ['', ...columns.map((column) => [strong(column.label), aside(column.help)])],
    );
  }
  // Too wide for the page, so each row is set as a small form of its own.
  return grid(
    QUESTION_AND_ANSWER,
    rows.flatMap((_, row) => [
      [
        strong(t('Row {{number}} of {{total}}', { number: row + 1, total: rows.length })),
        muted(label),
      ],
      ...columns
        .filter((column) => asked(column, row))
        .map((column) => [row === 0 ? questionOf(column) : column.label, cell(column, row)]),
    ]),
  );
}

function crewOf({ t, values, sources, nameOf, time }: Form, { key }: FieldDef): Content {
  const rows = signersOf(values[key]).map(({ userId, name, signature, collectedBy, signedAt }) => [
    [strong(name), aside(!userId && t('Guest'))],
    signature
      ? sources.picture(signature, t('Signature of {{name}}', { name }), 'signature')
      : muted(t('Not signed')),
    signedAt ? stamp(time(signedAt)) : '',
    nameOf(collectedBy),
  ]);
  return table(
    t,
    ['Signer', 'Signature', 'Signed on', 'Collected by'],
    [3.5, 5, 5.7, 3.5],
    rows,
    'Nobody signed',
  );
}

/** The fields that the person was shown, in their order, each with its corrections. */
export function answersOf(form: Form): Content[] {
  const content: Content[] = [];
  const rows: Content[][] = [];
  const endRows = (): unknown => content.push(grid(QUESTION_AND_ANSWER, rows.splice(0)));
  const fields = [...form.sheet.form.fields.values()].filter(
    (field) => !form.sheet.cell(field.key).hidden || form.correctionsOf(field).length > 0,
  );
  if (fields[0]?.type !== 'section') content.push(heading(form.t('Answers')));
  for (const field of fields) {
    const { type, key, label, help } = field;
    if (type === 'section' || type === 'group' || type === 'crew') {
      endRows();
      content.push(heading(label, type === 'section' ? 1 : 2));
      if (help) content.push({ stack: [aside(help)], marginBottom: 4 });
      if (type === 'section') continue;
      const answer = (type === 'group' ? groupOf : crewOf)(form, field);
      content.push({ stack: [answer, form.correctionsOf(field)], marginBottom: 10 });
    } else {
      rows.push([
        questionOf(field),
        [answerOf(form, field, form.values[key]), ...form.correctionsOf(field)],
      ]);
    }
  }
  endRows();
  return content;
}
