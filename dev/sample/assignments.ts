import { randomUUID } from 'node:crypto';
import {
  addSubmissionNote,
  createSubmission,
  putAssignment,
  type Input,
  type Submission,
} from '@safety/contract';
import { addDays, later, MINUTE, type FormValues, type Signer } from '@safety/domain';
import sharp from 'sharp';
import type { Actor } from '../act-as';
import {
  HAZARD_REPORT,
  LADDER_INSPECTION,
  SITE_INSPECTION,
  TOOLBOX_TALK,
  type Form,
} from './forms';
import { idFinder } from './ids';
import type { Sample } from './people';

/** A loop for each letter of the name. */
export function drawSignature(name: string): Promise<Buffer> {
  const loops = [...Buffer.from(name)].map((code) => {
    const height = 20 + (code % 7) * 18;
    return `c40,-${height} -10,-${height} 28,0`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="160">
    <path d="M30,125 ${loops.join(' ')}" fill="none" stroke="#0F1720" stroke-width="3"/></svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
}

export async function addAssignments({
  supervisor,
  worker,
  crew,
  teamId,
  today,
}: Sample): Promise<void> {
  const idOf = await idFinder(supervisor);
  const now = new Date().toISOString();

  type Terms = Omit<Input<typeof putAssignment>['body'], 'templateId'>;
  const assign = ({ title }: Form, terms: Terms): Promise<unknown> =>
    supervisor.call(putAssignment, {
      params: { id: randomUUID() },
      body: { ...terms, templateId: idOf('templates', title) },
    });
  const submit = (by: Actor, { title }: Form, values: FormValues): Promise<Submission> =>
    by.call(createSubmission, {
      body: {
        id: randomUUID(),
        templateId: idOf('templates', title),
        templateVersion: 1,
        values,
        createdAt: later(now, -12 * MINUTE),
      },
    });
  const signOn = async ({ id, name }: Actor): Promise<Signer> => ({
    userId: id,
    name,
    signature: await supervisor.upload(await drawSignature(name)),
    collectedBy: supervisor.id,
    signedAt: now,
  });

  await assign(HAZARD_REPORT, { userIds: [worker.id], repeat: 'once', dueOn: addDays(today, 3) });
  await assign(LADDER_INSPECTION, { userIds: [supervisor.id], repeat: 'monthly' });
  await assign(TOOLBOX_TALK, { teamIds: [teamId], repeat: 'weekly' });
  await assign(SITE_INSPECTION, { teamIds: [teamId], repeat: 'daily' });

  for (const [index, person] of crew.slice(0, 2).entries()) {
    const location = index === 0 ? 'East abutment' : 'Loading bays';
    await submit(person, SITE_INSPECTION, {
      location,
      date: today,
      checked: 24,
      passed: 23 + index,
    });
  }
  const talk = await submit(supervisor, TOOLBOX_TALK, {
    topic: 'Working near reversing vehicles',
    date: today,
    led_by: supervisor.name,
    reason: 'Planned talk',
    main_points: 'Use a spotter. Make eye contact with the driver before you cross.',
    minutes: 10,
    concerns_raised: 'No',
    attendees: await Promise.all([supervisor, ...crew.slice(1)].map(signOn)),
  });
  await supervisor.call(addSubmissionNote, {
    params: { id: talk.id },
    body: {
      id: randomUUID(),
      kind: 'correction',
      field: 'minutes',
      value: '20',
      text: 'I left out the time for questions.',
    },
  });
}
