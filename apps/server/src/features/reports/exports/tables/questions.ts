import type { FieldDef } from '@safety/domain';
import type { CallerContext } from '../../../../core/context';
import type { Translate } from '../../../../core/language';
import { publishedForm } from '../../../templates';

/** A field of a form, through all the versions that have its key. */
export interface Question {
  key: string;
  heading: string;
  section: string;
  /** Newest first. */
  byVersion: Map<number, FieldDef>;
}

/** An old answer must not seem to answer a question that was worded otherwise then. */
function wordings(t: Translate, { byVersion }: Question): string {
  const [label = '', ...earlier] = new Set([...byVersion.values()].map((field) => field.label));
  return earlier.length > 0
    ? t('{{label}} (earlier: {{earlier}})', { label, earlier: earlier.join('; ') })
    : label;
}

function versionsOf(t: Translate, { byVersion }: Question): string {
  const [last = 0, ...earlier] = byVersion.keys();
  const first = earlier.at(-1);
  return first
    ? t('versions {{first}}–{{last}}', { first, last })
    : t('version {{last}}', { last });
}

/** Adds a detail to headings that are the same, wherever it differs among them. */
function tellApart(questions: Question[], detailOf: (question: Question) => string): void {
  const alike = new Map<string, Question[]>();
  for (const one of questions)
    if (!alike.get(one.heading)?.push(one)) alike.set(one.heading, [one]);
  for (const group of alike.values()) {
    if (new Set(group.map(detailOf)).size === 1) continue;
    for (const one of group.filter(detailOf)) one.heading += ` (${detailOf(one)})`;
  }
}

/** In the latest version's order, and then those that have been dropped. */
export async function questionsOf(
  context: CallerContext,
  template: { id: string; version: number },
): Promise<Question[]> {
  const byKey = new Map<string, Question>();
  for (let { version } = template; version > 0; version--) {
    const published = await publishedForm(context, template.id, version);
    let section = '';
    for (const [key, field] of published?.form.fields ?? []) {
      if (field.type === 'section') {
        section = field.label;
        continue;
      }
      if (!byKey.has(key)) byKey.set(key, { key, heading: '', section, byVersion: new Map() });
      byKey.get(key)?.byVersion.set(version, field);
    }
  }
  const questions = [...byKey.values()].map((one) => ({
    ...one,
    heading: wordings(context.t, one),
  }));
  tellApart(questions, ({ section }) => section);
  tellApart(questions, (one) => versionsOf(context.t, one));
  return questions;
}
