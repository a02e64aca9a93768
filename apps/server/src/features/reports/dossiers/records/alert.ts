import type { Alert, AlertEvent, AlertOutcome, Delivery } from '@safety/contract';
import type { Sentence } from '@safety/language';
import type { Content } from 'pdfmake/interfaces';
import { readAlertEvents } from '../../../alerts';
import { timelineOf } from '../dossier';
import { aside, facts, heading, stamp, strong, table, tag } from '../layout';
import type { Printing } from '../printing';

const OUTCOMES: Record<AlertOutcome, Sentence> = {
  safe: 'Reached them, and they are safe',
  assisted: 'Someone went to help',
  emergency: 'Emergency services were called',
  false_alarm: 'False alarm',
  done: 'Dealt with',
};

const EVENTS: Record<AlertEvent['kind'], Sentence> = {
  raised: 'Alert raised',
  updated: 'Update',
  escalated: 'No answer: admins alerted too',
  reminded: 'Reminder',
  acknowledged: 'Alert acknowledged',
  closed: 'Alert closed',
};

const CHANNELS: Record<Delivery['channel'], Sentence> = {
  email: 'E-mail',
  push: 'Push',
  sms: 'SMS',
};

const RESULTS: Record<Delivery['result'], Sentence> = {
  pending: '{{channel}} not sent yet',
  sent: '{{channel}} sent',
  failed: '{{channel}} failed',
  not_set_up: '{{channel}} not set up',
  no_address: '{{channel}} had no address',
};

function toldOf({ t }: Printing, deliveries: readonly Delivery[]): Content {
  const resultOf = ({ channel, result }: Delivery): string =>
    t(RESULTS[result], { channel: t(CHANNELS[channel]) });
  const people = new Map(deliveries.map(({ userId, name }) => [userId, name]));
  return [...people].map(([id, name]) => {
    const theirs = deliveries.filter(({ userId }) => userId === id);
    return [name, aside(theirs.map(resultOf).join(' · '))];
  });
}

/** An alert, the response to it, and who was told. */
export async function alertPart(printing: Printing, alert: Alert): Promise<Content> {
  const { t, time } = printing;
  const step = (at: string | null, by: string | null): Content =>
    at ? [stamp(time(at)), by ?? []] : t('No');
  const events = await timelineOf((cursor) => readAlertEvents(printing, alert.id, cursor));
  const rows = events.map(({ at, kind, message, actorName, deliveries }) => [
    stamp(time(at)),
    [
      strong(t(EVENTS[kind])),
      aside(['raised', 'updated'].includes(kind) && message),
      aside(actorName && t('By {{name}}', { name: actorName })),
    ],
    toldOf(printing, deliveries),
  ]);
  const outcome =
    alert.outcome && t('Outcome: {{outcome}}', { outcome: t(OUTCOMES[alert.outcome]) });
  return [
    heading(t('Alert: {{title}}', { title: alert.title })),
    facts(t, [
      [EVENTS.raised, stamp(time(alert.raisedAt))],
      [EVENTS.acknowledged, step(alert.acknowledgedAt, alert.acknowledgedByName)],
      [EVENTS.closed, step(alert.closedAt, alert.closedByName)],
    ]),
    outcome ? tag('muted', outcome, alert.closingNote) : [],
    heading(t('Who was told'), 2),
    table(t, ['When', 'Event', 'Recipients'], [3.5, 3.5, 4], rows),
    {
      stack: [
        aside(t('“Sent” means that the mail server or provider took it, not that it was read.')),
      ],
      marginTop: 4,
    },
  ];
}
