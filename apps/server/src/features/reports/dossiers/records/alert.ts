import type { Alert, AlertEvent, AlertOutcome, Delivery } from '@safety/contract';
import type { Content } from 'pdfmake/interfaces';
import { readAlertEvents } from '../../../alerts';
import { timelineOf } from '../dossier';
import { aside, facts, heading, stamp, strong, table, tag } from '../layout';
import type { Printing } from '../printing';

const OUTCOMES: Record<AlertOutcome, string> = {
  safe: 'Reached them, and they are safe',
  assisted: 'Someone went to help',
  emergency: 'Emergency services were called',
  false_alarm: 'False alarm',
  done: 'Dealt with',
};

const EVENTS: Record<AlertEvent['kind'], string> = {
  raised: 'Raised',
  updated: 'Update',
  escalated: 'No answer: admins alerted too',
  reminded: 'Reminder',
  acknowledged: 'Acknowledged',
  closed: 'Closed',
};

const CHANNELS: Record<Delivery['channel'], string> = { email: 'E-mail', push: 'Push', sms: 'SMS' };

const RESULTS: Record<Delivery['result'], string> = {
  pending: 'not sent yet',
  sent: 'sent',
  failed: 'failed',
  not_set_up: 'not set up',
  no_address: 'had no address',
};

function toldOf(deliveries: readonly Delivery[]): Content {
  const people = new Map(deliveries.map(({ userId, name }) => [userId, name]));
  return [...people].map(([id, name]) => {
    const theirs = deliveries.filter(({ userId }) => userId === id);
    return [
      name,
      aside(
        theirs.map(({ channel, result }) => `${CHANNELS[channel]} ${RESULTS[result]}`).join(' · '),
      ),
    ];
  });
}

/** An alert, the response to it, and who was told. */
export async function alertPart(printing: Printing, alert: Alert): Promise<Content> {
  const { time } = printing;
  const step = (at: string | null, by: string | null): Content =>
    at ? [stamp(time(at)), by ?? []] : 'No';
  const events = await timelineOf((cursor) => readAlertEvents(printing, alert.id, cursor));
  const rows = events.map(({ at, kind, message, actorName, deliveries }) => [
    stamp(time(at)),
    [
      strong(EVENTS[kind]),
      aside(['raised', 'updated'].includes(kind) && message),
      aside(actorName && `By ${actorName}`),
    ],
    toldOf(deliveries),
  ]);
  return [
    heading(`Alert: ${alert.title}`),
    facts({
      Raised: stamp(time(alert.raisedAt)),
      Acknowledged: step(alert.acknowledgedAt, alert.acknowledgedByName),
      Closed: step(alert.closedAt, alert.closedByName),
    }),
    alert.outcome ? tag('muted', `Outcome: ${OUTCOMES[alert.outcome]}`, alert.closingNote) : [],
    heading('Who was told', 2),
    table({ When: 3, Event: 3.5, To: 4.5 }, rows),
    {
      stack: [
        aside('“Sent” means that the mail server or provider took it, not that it was read.'),
      ],
      marginTop: 4,
    },
  ];
}
