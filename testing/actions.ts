import { randomUUID } from 'node:crypto';
import { completeAction, listActions, openAction } from '@safety/contract';
import { field } from './forms';

export const CHECKS = [
  field('brakes', 'check', { label: 'Brakes', critical: true }),
  field('horn', 'check', { label: 'Horn' }),
];

export const fail = (note = 'The pedal is soft', photo?) => ({ result: 'fail', note, photo });

export const actionInput = (owner, changes = {}) => ({
  body: {
    id: randomUUID(),
    title: 'Repaint the walkway',
    ownerId: owner.id,
    dueOn: '2100-01-01',
    ...changes,
  },
});

export const openByHand = (person, ...parts) => person.call(openAction, actionInput(...parts));

export const completionOf = ({ id, round }, changes = {}) => ({
  params: { id },
  body: { note: 'Painted', at: new Date().toISOString(), round, ...changes },
});

export const reportDone = (person, ...parts) => person.call(completeAction, completionOf(...parts));

export const actionsOf = async (person, query = {}) =>
  (await person.call(listActions, { query })).items;
