import { randomUUID } from 'node:crypto';
import {
  assignAction,
  closeAction,
  completeAction,
  createSubmission,
  listActions,
  openAction,
  type Action,
} from '@safety/contract';
import { addDays } from '@safety/domain';
import type { Actor } from '../act-as';
import { drawSignature } from './assignments';
import { LADDER_INSPECTION } from './forms';
import { idFinder } from './ids';
import type { Sample } from './people';

/** A failed ladder inspection with its two actions, one action to close, and one that is closed. */
export async function addActions({ admin, supervisor, worker, today }: Sample): Promise<void> {
  const idOf = await idFinder(admin);
  const now = new Date().toISOString();
  const pass = { result: 'pass' } as const;
  const { id: submissionId } = await worker.call(createSubmission, {
    body: {
      id: randomUUID(),
      templateId: idOf('templates', LADDER_INSPECTION.title),
      templateVersion: 1,
      assetId: idOf('assets', 'Ladder, step'),
      createdAt: now,
      values: {
        ladder_type: 'Step',
        rails: pass,
        rungs: pass,
        feet: { result: 'fail', note: 'The rear left foot has lost its pad.' },
        fasteners: pass,
        spreaders: pass,
        clean: pass,
        labels: { result: 'fail', note: 'The load rating has been painted over.' },
        outcome: 'Repair',
        tagged_out: true,
        signature: await worker.upload(await drawSignature(worker.name)),
      },
    },
  });
  const { items } = await supervisor.call(listActions, { query: { submissionId } });
  for (const params of items.filter(({ critical }) => !critical)) {
    await supervisor.call(assignAction, { params, body: { ownerId: worker.id } });
  }

  async function addCompleted(owner: Actor, title: string, note: string): Promise<Action> {
    const params = await supervisor.call(openAction, {
      body: { id: randomUUID(), title, ownerId: owner.id, dueOn: addDays(today, 3) },
    });
    await owner.call(completeAction, { params, body: { note, at: now } });
    return params;
  }
  await addCompleted(
    worker,
    'Restock the spill kit at the fuel store',
    'Added pads and two socks.',
  );
  const params = await addCompleted(worker, 'Clear the east fire exit', 'Pallets moved to bay 2.');
  await supervisor.call(closeAction, { params, body: { note: 'Seen on my walk-round.' } });
}
