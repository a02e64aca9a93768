import type { Alert, AlertEvent } from '@safety/contract';
import { phrase, type RuleSentence, type Sentence } from '@safety/language';
import type { OrgContext } from '../../core/context';
import type { Translate, Words } from '../../core/language';
import { kindOf, selectAlerts } from './queries';

export interface Message {
  alert: Alert;
  headline: string;
  /** Where the alert stands at the time of sending, which may be long after the event. */
  standing: string;
  /** The paragraphs that a mail adds. */
  details: string[];
  link: string;
}

const HEADLINES: Record<Exclude<AlertEvent['kind'], 'raised'>, Sentence> = {
  updated: 'Update: {{news}}',
  escalated: 'Unanswered: {{news}}',
  reminded: 'Still open: {{news}}',
  acknowledged: 'Acknowledged: {{news}}',
  closed: 'Closed: {{news}}',
};

function standingOf({ kind, acknowledgedByName, closedByName }: Alert): Words {
  if (kind === 'test') return 'This is only a test. Nobody is in danger.';
  if (closedByName) return phrase('{{name}} has closed this alert.', { name: closedByName });
  if (!acknowledgedByName) return 'Nobody has acknowledged this alert yet.';
  return phrase('{{name}} has acknowledged this alert. It stays open until someone closes it.', {
    name: acknowledgedByName,
  });
}

export async function composeMessage(
  context: OrgContext,
  eventId: number,
  t: Translate,
): Promise<Message> {
  const { db, orgId, settings } = context;
  const event = await db
    .selectFrom('alertEvents')
    .select(['alertId', 'kind', 'message'])
    .where((eb) => eb.and({ orgId, id: eventId }))
    .$narrowType<{ message: RuleSentence }>()
    .executeTakeFirstOrThrow();
  const alert = await selectAlerts(context)
    .where('id', '=', event.alertId)
    .executeTakeFirstOrThrow();
  const [name, title] = [alert.subjectName, t(event.message, alert.titleValues)];
  const news = name === null ? title : t('Alert for {{name}}: {{title}}', { name, title });
  const details = (await kindOf(context, alert.kind)?.describe(context, alert.recordId, t)) ?? [];
  const link = `${settings.PUBLIC_URL}/alerts?id=${alert.id}`;
  return {
    alert,
    headline: event.kind === 'raised' ? news : t(HEADLINES[event.kind], { news }),
    standing: t(standingOf(alert)),
    details: [...details, `${t('Open the alert:')}\n${link}`],
    link,
  };
}
