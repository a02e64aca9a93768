import type { Alert, AlertEvent } from '@safety/contract';
import type { OrgContext } from '../../core/context';
import { kindOf, selectAlerts } from './queries';

export interface Message {
  alert: Alert;
  headline: string;
  /** Where the alert stands at the time of sending, which may be long after the event. */
  standing: string;
  details: string[];
  link: string;
}

const PREFIXES: Record<AlertEvent['kind'], string> = {
  raised: '',
  updated: 'Update: ',
  escalated: 'Unanswered: ',
  reminded: 'Still open: ',
  acknowledged: 'Acknowledged: ',
  closed: 'Closed: ',
};

function standingOf({ kind, state, acknowledgedByName, closedByName }: Alert): string {
  if (kind === 'test') return 'This is only a test. Nobody is in danger.';
  if (state === 'closed') return `${closedByName} has closed this alert.`;
  if (state === 'open') return 'Nobody has acknowledged this alert yet.';
  return `${acknowledgedByName} has acknowledged this alert. It stays open until someone closes it.`;
}

export async function composeMessage(context: OrgContext, eventId: number): Promise<Message> {
  const { db, orgId, settings } = context;
  const event = await db
    .selectFrom('alertEvents')
    .select(['alertId', 'kind', 'message'])
    .where((eb) => eb.and({ orgId, id: eventId }))
    .executeTakeFirstOrThrow();
  const alert = await selectAlerts(context)
    .where('id', '=', event.alertId)
    .executeTakeFirstOrThrow();
  const about = alert.subjectName === null ? '' : `Alert for ${alert.subjectName}: `;
  return {
    alert,
    headline: PREFIXES[event.kind] + about + event.message,
    standing: standingOf(alert),
    details: (await kindOf(context, alert.kind)?.describe(context, alert.recordId)) ?? [],
    link: `${settings.PUBLIC_URL}/alerts?id=${alert.id}`,
  };
}
