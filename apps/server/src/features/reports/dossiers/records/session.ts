import type { LoneEvent, LoneSession } from '@safety/contract';
import type { Content } from 'pdfmake/interfaces';
import { notFound } from '../../../../core/http/refusals';
import { readableAlerts } from '../../../alerts';
import { filterSessions, readLoneEvents } from '../../../lone-worker';
import { timelineOf, type Dossier } from '../dossier';
import { aside, facts, heading, stamp, strong, table, tag } from '../layout';
import type { Printing } from '../printing';
import { alertPart } from './alert';

const EVENTS: Record<LoneEvent['kind'], (name: string) => Content> = {
  started: () => 'Session started',
  checked_in: () => 'Checked in',
  help: () => strong('Asked for help', 'danger'),
  ended: () => 'Tapped “End session”',
  overdue: () => strong('Became overdue', 'warning'),
  missed: () => strong('Alert raised for a missed check-in', 'danger'),
  acknowledged: (name) => `${name} acknowledged the alert`,
  resumed: (name) => `${name} closed the alert and restarted the interval`,
  closed: (name) => `${name} closed the alert and ended the session`,
};

function positionOf({ time }: Printing, { lastLocation }: LoneSession): Content {
  if (!lastLocation) return 'None is held';
  const { lat, lng, accuracy, at } = lastLocation;
  const within = accuracy ? `, within ${Math.round(accuracy)} m` : '';
  return [stamp(`${lat.toFixed(5)}, ${lng.toFixed(5)}`), aside(time(at) + within)];
}

export async function sessionDossier(printing: Printing, id: string): Promise<Dossier> {
  const { time } = printing;
  const session = await filterSessions(printing, {})
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const { userName: person, startedAt, endsAt, endedAt, state, note } = session;
  const events = await timelineOf((cursor) => readLoneEvents(printing, id, cursor));
  const alerts = await readableAlerts(printing)
    .where((eb) => eb.and({ recordId: id, kind: 'lone_worker' }))
    .orderBy('raisedAt')
    .execute();

  const alarmed = events.some(({ kind }) => kind === 'help' || kind === 'missed');
  const response =
    alerts.length > 0
      ? 'The response follows the timeline.'
      : 'The timeline shows the response. Only responders may read their notes and who was told.';
  const rows = events.map(({ at, kind, actorName, tappedAt }) => [
    stamp(time(at)),
    EVENTS[kind](actorName ?? 'A responder'),
    tappedAt ? stamp(time(tappedAt)) : '',
  ]);
  const content = [
    facts({
      Started: stamp(time(startedAt)),
      'Planned end': endsAt ? stamp(time(endsAt)) : 'None',
      Ended: endedAt ? stamp(time(endedAt)) : strong('Still running', 'warning'),
      'Check-in interval': `${session.intervalMin} minutes`,
      'Last position': positionOf(printing, session),
    }),
    alarmed
      ? tag(
          'danger',
          state === 'alert' ? 'An alert is still open' : 'An alert was raised',
          response,
        )
      : tag('valid', endedAt ? 'No alert was raised' : 'No alert so far'),
    note ? [heading('Task and place'), note] : [],
    heading('Timeline'),
    table({ 'Recorded (server)': 3, Event: 5, 'Tapped (device)': 3 }, rows),
  ];
  for (const alert of alerts) content.push(await alertPart(printing, alert));

  const date = printing.day(startedAt);
  const path = ['Lone worker', `${date} ${person}`];
  return { id, kind: 'Lone-worker session', title: person, person, date, path, content };
}
