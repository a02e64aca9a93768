import { id, type Action } from '@safety/contract';
import { assetTitle, isActionOverdue } from '@safety/domain';
import type { Sentence } from '@safety/language';
import { z } from 'zod';
import type { OrgContext, Services } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import { job } from '../../core/jobs';
import type { Translate } from '../../core/language';
import { findRecipient, letterTo, type Recipient } from '../../core/letters';
import { selectActions } from './queries';

const NAMED_IN_A_MAIL = 20;

interface Letter {
  subject: Sentence;
  opening: Sentence;
  /** While mail was down, the action may have moved on. */
  holds: (action: Action, reader: Recipient) => boolean;
}

const isTheirs: Letter['holds'] = ({ state, ownerId }, reader) =>
  state === 'open' && ownerId === reader.id;
const isLate: Letter['holds'] = (action, { today }) => isActionOverdue(action, today);

const LETTERS = {
  assigned: {
    subject: 'Action for you: {{action}}',
    opening: 'You have been asked to put this right, and then to complete it in the app.',
    holds: isTheirs,
  },
  rescheduled: {
    subject: 'New due date: {{action}}',
    opening: 'A supervisor has changed when this is due.',
    holds: isTheirs,
  },
  reopened: {
    subject: 'Sent back: {{action}}',
    opening: 'A supervisor has sent this back for more work.',
    holds: isTheirs,
  },
  completed: {
    subject: 'Ready to close: {{action}}',
    opening: 'This has been completed. Check the work, then close it or send it back.',
    holds: ({ state }) => state === 'completed',
  },
  overtaken: {
    subject: 'Late report: {{action}}',
    opening:
      'A report of work done on this arrived after it had been reassigned, sent back, completed or closed. The report changed nothing, and is in the timeline.',
    holds: () => true,
  },
  chased: {
    subject: 'Overdue: {{action}}',
    opening: 'This is past its due date. Complete it, or ask a supervisor for more time.',
    holds: (action, reader) => isTheirs(action, reader) && isLate(action, reader),
  },
  escalated: {
    subject: 'Still overdue: {{action}}',
    opening: 'This is still not done after a reminder. You can change its owner or its due date.',
    holds: isLate,
  },
} satisfies Record<string, Letter>;

type News = keyof typeof LETTERS;

const payloadSchema = z.object({
  userId: id,
  news: z.enum(Object.keys(LETTERS) as News[]),
  actionIds: z.array(id),
});

function describe(t: Translate, action: Action & { owner: string }): string {
  const { title, assetLabel, sentBackReason: reason, completionNote: note } = action;
  return [
    action.critical ? t('{{title}} (critical)', { title }) : title,
    action.note,
    assetLabel && t('Asset: {{asset}}', { asset: assetTitle(assetLabel) }),
    t('Owner: {{name}}', { name: action.owner }),
    t('Due: {{date}}', { date: t.date(action.dueOn) }),
    action.state === 'open' && reason && t('Sent back: {{reason}}', { reason }),
    note && t('What was done: {{note}}', { note }),
  ]
    .filter(Boolean)
    .join('\n');
}

async function send(
  services: Services,
  { userId, news, actionIds }: z.infer<typeof payloadSchema>,
): Promise<void> {
  const reader = await findRecipient(services, userId);
  if (!reader) return;
  const { subject, opening, holds }: Letter = LETTERS[news];
  const named = await selectActions({ ...services, orgId: reader.orgId })
    .innerJoin('users', 'users.id', 'ownerId')
    .select('users.name as owner')
    .where(isAnyOf('actions.id', actionIds))
    .orderBy('dueOn')
    .orderBy('title')
    .execute();
  const actions = named.filter((action) => holds(action, reader));
  const [first, ...others] = actions;
  if (!first) return;

  const list = `${services.settings.PUBLIC_URL}/actions`;
  const letter = letterTo(reader, (t) => {
    const paragraphs = actions
      .slice(0, NAMED_IN_A_MAIL)
      .map((action) => `${describe(t, action)}\n${list}?id=${action.id}`);
    const count = actions.length - paragraphs.length;
    if (count > 0) paragraphs.push(`${t('And {{count, number}} more:', { count })}\n${list}`);
    const { title } = first;
    const all = t('{{title}} and {{count, number}} more', { title, count: others.length });
    return {
      subject: t(subject, { action: others.length > 0 ? all : title }),
      paragraphs: [t(opening), ...paragraphs],
    };
  });
  await services.mailer.send(letter);
}

export const actionMail = job('mail-actions', payloadSchema, send);

/** Queues one mail for each reader, however many actions it is about. Nobody is told of their own doing. */
export async function tell(
  context: OrgContext,
  news: News,
  readers: readonly (readonly [userId: string, actionId: string])[],
): Promise<void> {
  const byReader = new Map<string, Set<string>>();
  for (const [userId, actionId] of readers) {
    byReader.set(userId, (byReader.get(userId) ?? new Set<string>()).add(actionId));
  }
  for (const [userId, [...actionIds]] of byReader) {
    if (userId !== context.actorId) await actionMail.enqueue(context, { userId, news, actionIds });
  }
}
