import type { LoneEvent, LoneSession } from '@safety/contract';
import { coordinatesText } from '@safety/domain';
import type { Content } from 'pdfmake/interfaces';
import { notFound } from '../../../../core/http/refusals';
import { readableAlerts, withTitle } from '../../../alerts';
import { filterSessions, readLoneEvents } from '../../../lone-worker';
import { LONE_EVENT_WORDS } from '../../lone-events';
import { timelineOf, type Dossier } from '../dossier';
import { aside, facts, heading, stamp, strong, table, tag, type Tone } from '../layout';
import type { Printing } from '../printing';
import { alertPart } from './alert';

const TONES: Partial<Record<LoneEvent['kind'], Tone>> = {
  help: 'danger',
  overdue: 'warning',
  missed: 'danger',
};

const BY_A_RESPONDER: LoneEvent['kind'][] = ['acknowledged', 'resumed', 'closed'];

function eventOf({ t }: Printing, { kind, actorName }: LoneEvent): Content {
  const words = t(LONE_EVENT_WORDS[kind]);
  return [
    TONES[kind] ? strong(words, TONES[kind]) : words,
    aside(BY_A_RESPONDER.includes(kind) && actorName && t('By {{name}}', { name: actorName })),
  ];
}

function positionOf({ t, time }: Printing, { lastLocation }: LoneSession): Content {
  if (!lastLocation) return t('No position is held');
  const { accuracy, at } = lastLocation;
  return [
    stamp(coordinatesText(lastLocation)),
    aside(time(at)),
    accuracy ? aside(t('Within {{metres}} m', { metres: Math.round(accuracy) })) : [],
  ];
}

export async function sessionDossier(printing: Printing, id: string): Promise<Dossier> {
  const { t, time } = printing;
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
  const rows = events.map((event) => [
    stamp(time(event.at)),
    eventOf(printing, event),
    event.tappedAt ? stamp(time(event.tappedAt)) : '',
  ]);
  const content = [
    facts(t, [
      ['Session started', stamp(time(startedAt))],
      ['Planned end', endsAt ? stamp(time(endsAt)) : t('No end time')],
      ['Session ended', endedAt ? stamp(time(endedAt)) : strong(t('Still running'), 'warning')],
      ['Check-in interval', t('{{minutes}} minutes', { minutes: session.intervalMin })],
      ['Last position', positionOf(printing, session)],
    ]),
    alarmed
      ? tag(
          'danger',
          t(state === 'alert' ? 'An alert is still open' : 'An alert was raised'),
          t(response),
        )
      : tag('valid', t(endedAt ? 'No alert was raised' : 'No alert so far')),
    note ? [heading(t('Task and place')), note] : [],
    heading(t('Timeline')),
    table(t, ['Recorded (server)', 'Event', 'Tapped (device)'], [3.5, 4, 3.5], rows),
  ];
  for (const alert of alerts) content.push(await alertPart(printing, withTitle(printing, alert)));

  const date = printing.day(startedAt);
  const path = [t('Lone worker'), `${date} ${person}`];
  return { id, kind: 'Lone-worker session', title: person, person, date, path, content };
}
