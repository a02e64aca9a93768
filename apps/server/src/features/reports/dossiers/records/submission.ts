import {
  answerWriter,
  failedChecks,
  imagesIn,
  Sheet,
  signersIn,
  type FieldDef,
} from '@safety/domain';
import type { Content } from 'pdfmake/interfaces';
import { notFound } from '../../../../core/http/refusals';
import { readableSubmissions, readNotes } from '../../../submissions';
import { publishedForm } from '../../../templates';
import { Sources, type Dossier } from '../dossier';
import { aside, facts, grid, heading, stamp, strong, table, tag } from '../layout';
import { namesOf, placeOf, type Printing } from '../printing';
import { answersOf } from './answers';

export async function submissionDossier(printing: Printing, id: string): Promise<Dossier> {
  const { t, time } = printing;
  const submission = await readableSubmissions(printing)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const { title, values, userId, templateId, templateVersion } = submission;
  const { form } = (await publishedForm(printing, templateId, templateVersion)) ?? {};
  if (!form) throw new Error(`Submission ${id} has no template version.`);
  const { notes } = await readNotes(printing, id);
  const nameOf = await namesOf(printing, [
    userId,
    ...notes.map(({ authorId }) => authorId),
    ...signersIn(form, values).map(({ collectedBy }) => collectedBy),
  ]);

  const comments = notes.filter(({ field }) => field === null);
  const corrections = notes.filter(({ field }) => field !== null);
  const correctionsOf = ({ key }: FieldDef): Content[] =>
    corrections
      .filter(({ field }) => field === key)
      .map(({ value, text, authorId, createdAt }) => ({
        stack: [
          strong(t('Corrected to: {{value}}', { value: value ?? '' }), 'warning'),
          t('Reason: {{reason}}', { reason: text }),
          aside(`${nameOf(authorId)}, ${time(createdAt)}`),
        ],
        marginTop: 5,
      }));

  const sources = new Sources();
  const person = nameOf(userId);
  const content = [
    facts(t, [
      ['Started (device)', stamp(time(submission.createdAt))],
      ['Submitted (device)', stamp(time(submission.submittedAt))],
      ['Received (server)', stamp(time(submission.receivedAt))],
      ['Submitted by', person],
      ...(await placeOf(printing, submission)),
      ['Form version', String(templateVersion)],
    ]),
  ];
  const failed = failedChecks(form, values).map(({ label, critical }) =>
    critical ? t('{{label}} (critical)', { label }) : label,
  );
  if (failed.length > 0) {
    const count = t.plural(failed.length, '{{count}} failed check', '{{count}} failed checks');
    content.push(tag('danger', count, failed));
  }
  if (corrections.length > 0) {
    const count = t.plural(
      corrections.length,
      '{{count}} correction since it was submitted',
      '{{count}} corrections since it was submitted',
    );
    const kept = t('Each stands under the original answer, which is never changed.');
    content.push(tag('warning', count, kept));
  }
  const sheet = new Sheet(form, values);
  const answerAsText = answerWriter(t, t.decimalMark());
  content.push(
    answersOf({ ...printing, sheet, values, sources, nameOf, answerAsText, correctionsOf }),
  );

  const shown = new Set(imagesIn(form, values).values());
  const attachments = submission.attachments
    .filter((key) => !shown.has(key))
    .map((key, index) => {
      const name = t('Attachment {{number}}', { number: index + 1 });
      return [name, sources.picture(key, name, 'photo')];
    });
  if (attachments.length > 0) content.push(heading(t('Attachments')), grid([2, 3], attachments));
  if (comments.length > 0) {
    const rows = comments.map(({ createdAt, authorId, text }) => [
      stamp(time(createdAt)),
      nameOf(authorId),
      text,
    ]);
    content.push(heading(t('Comments')), table(t, ['When', 'Who', 'Comment'], [3.5, 2.5, 5], rows));
  }

  const date = printing.day(submission.submittedAt);
  const path = [t('Forms'), title, `${date} ${person}`];
  return { id, kind: 'Submitted form', title, person, date, path, content, sources };
}
