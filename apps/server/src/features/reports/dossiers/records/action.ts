import type { Action, ActionEvent } from '@safety/contract';
import type { Content } from 'pdfmake/interfaces';
import { notFound } from '../../../../core/http/refusals';
import { filterActions, readActionEvents } from '../../../actions';
import { Sources, timelineOf, type Dossier } from '../dossier';
import { aside, facts, heading, stamp, strong, table, tag } from '../layout';
import { namesOf, placeOf, type Printing } from '../printing';

const EVENTS: Record<ActionEvent['kind'], string> = {
  opened: 'Opened',
  assigned: 'Assigned',
  rescheduled: 'Due date changed',
  completed: 'Reported done',
  overtaken: 'Reported done after the action had moved on',
  reopened: 'Sent back',
  closed: 'Closed',
  chased: 'Owner reminded',
  escalated: 'Supervisor told that it is overdue',
  transferred: 'Handed on',
};

function stateOf({ day, now }: Printing, { state, dueOn }: Action): Content {
  if (state === 'closed') return tag('valid', 'Closed');
  if (state === 'completed') return tag('warning', 'Reported done, and not yet closed');
  return dueOn < day(now) ? tag('danger', 'Open and overdue') : tag('warning', 'Open');
}

export async function actionDossier(printing: Printing, id: string): Promise<Dossier> {
  const { time } = printing;
  const action = await filterActions(printing, {})
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const { title, note, photoKey, ownerId, openedBy, supervisorId } = action;
  const events = await timelineOf((cursor) => readActionEvents(printing, id, cursor));
  const involved = events.flatMap((event) => [event.userId, event.ownerId, event.supervisorId]);
  const nameOf = await namesOf(printing, [ownerId, openedBy, supervisorId, ...involved]);

  const sources = new Sources();
  const found = photoKey ? sources.picture(photoKey, 'What was found', 'photo') : [];
  const rows = events.map((event) => [
    stamp(time(event.at)),
    [
      strong(EVENTS[event.kind]),
      aside(event.userId && `By ${nameOf(event.userId)}`),
      aside(event.doneAt && `On the device at ${time(event.doneAt)}`),
      aside(event.ownerId && `Owner: ${nameOf(event.ownerId)}`),
      aside(event.supervisorId && `Followed up by ${nameOf(event.supervisorId)}`),
      aside(event.dueOn && `Due ${event.dueOn}`),
      event.note ?? [],
      event.photoKey ? sources.picture(event.photoKey, EVENTS[event.kind], 'photo') : [],
    ],
  ]);
  const person = nameOf(ownerId);
  const content = [
    facts({
      Owner: person,
      Due: stamp(action.dueOn),
      'Followed up by': nameOf(supervisorId),
      'Raised by': nameOf(openedBy),
      Raised: stamp(time(action.openedAt)),
      'From the form': action.formTitle,
      ...(await placeOf(printing, action)),
      Check: action.critical ? strong('Critical', 'danger') : null,
    }),
    stateOf(printing, action),
    note || photoKey ? [heading('What was found'), note, found] : [],
    heading('Timeline'),
    table({ When: 3, Event: 8 }, rows),
  ];
  const date = printing.day(action.openedAt);
  const path = ['Corrective actions', `${date} ${title}`];
  return { id, kind: 'Corrective action', title, person, date, path, content, sources };
}
