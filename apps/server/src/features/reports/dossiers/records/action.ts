import type { Action, ActionEvent } from '@safety/contract';
import type { Sentence } from '@safety/language';
import type { Content } from 'pdfmake/interfaces';
import { notFound } from '../../../../core/http/refusals';
import { filterActions, readActionEvents } from '../../../actions';
import { Sources, timelineOf, type Dossier } from '../dossier';
import { aside, facts, heading, stamp, strong, table, tag } from '../layout';
import { namesOf, placeOf, type Printing } from '../printing';

const EVENTS: Record<ActionEvent['kind'], Sentence> = {
  opened: 'Action opened',
  assigned: 'Action assigned',
  rescheduled: 'Due date changed',
  completed: 'Reported done',
  overtaken: 'Reported done after the action had moved on',
  reopened: 'Sent back',
  closed: 'Action closed',
  chased: 'Owner reminded',
  escalated: 'Supervisor told that it is overdue',
  transferred: 'Handed on',
};

function stateOf({ t, day, now }: Printing, { state, dueOn }: Action): Content {
  if (state === 'closed') return tag('valid', t('Action closed'));
  if (state === 'completed') return tag('warning', t('Reported done, and not yet closed'));
  return dueOn < day(now) ? tag('danger', t('Open and overdue')) : tag('warning', t('Still open'));
}

export async function actionDossier(printing: Printing, id: string): Promise<Dossier> {
  const { t, date, time } = printing;
  const action = await filterActions(printing, {})
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const { title, note, photoKey, ownerId, openedBy, supervisorId } = action;
  const events = await timelineOf((cursor) => readActionEvents(printing, id, cursor));
  const involved = events.flatMap((event) => [event.userId, event.ownerId, event.supervisorId]);
  const nameOf = await namesOf(printing, [ownerId, openedBy, supervisorId, ...involved]);

  const naming = (words: Sentence, id?: string | null): Content =>
    aside(id && t(words, { name: nameOf(id) }));

  const sources = new Sources();
  const found = photoKey ? sources.picture(photoKey, t('What was found'), 'photo') : [];
  const rows = events.map((event) => [
    stamp(time(event.at)),
    [
      strong(t(EVENTS[event.kind])),
      naming('By {{name}}', event.userId),
      aside(event.doneAt && t('On the device at {{time}}', { time: time(event.doneAt) })),
      naming('Owner: {{name}}', event.ownerId),
      naming('Followed up by {{name}}', event.supervisorId),
      aside(event.dueOn && t('Due {{date}}', { date: date(event.dueOn) })),
      event.note ?? [],
      event.photoKey ? sources.picture(event.photoKey, t(EVENTS[event.kind]), 'photo') : [],
    ],
  ]);
  const person = nameOf(ownerId);
  const content = [
    facts(t, [
      ['Owner', person],
      ['Due', stamp(date(action.dueOn))],
      ['Followed up by', nameOf(supervisorId)],
      ['Opened by', nameOf(openedBy)],
      ['Action opened', stamp(time(action.openedAt))],
      ['From the form', action.formTitle],
      ...(await placeOf(printing, action)),
      ['Check', action.critical ? strong(t('Critical'), 'danger') : null],
    ]),
    stateOf(printing, action),
    note || photoKey ? [heading(t('What was found')), note, found] : [],
    heading(t('Timeline')),
    table(t, ['When', 'Event'], [3.5, 7.5], rows),
  ];
  const day = printing.day(action.openedAt);
  const path = [t('Corrective actions'), `${day} ${title}`];
  return { id, kind: 'Corrective action', title, person, date: day, path, content, sources };
}
