import { randomUUID } from 'node:crypto';
import { getChanges, putRequirement } from '@safety/contract';
import type { Actor } from '../act-as';
import type { Sample } from './people';

const FEEDS = { certificate: 'certificateTypes', course: 'courses', procedure: 'documents' };

/** The id of each thing that a device of this person would hold, by its feed and name. */
async function idsByName(person: Actor): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  for (let cursor = '', more = true; more; ) {
    const page = await person.call(getChanges, { query: { cursor } });
    for (const { feed, id, row } of page.changes) ids.set([feed, row?.name ?? row?.title].join(), id);
    ({ cursor, more } = page);
  }
  return ids;
}

export async function addRequirements({ admin, siteIds }: Sample): Promise<void> {
  const ids = await idsByName(admin);
  for (const [kind, name, audience] of [
    ['certificate', 'Site orientation', {}],
    ['certificate', 'First aid, level 1', { jobTitle: 'Crew lead' }],
    ['certificate', 'Forklift operator', { jobTitle: 'Equipment operator' }],
    ['certificate', 'Fall protection', { siteId: siteIds.bridge }],
    ['course', 'Ladder safety', { jobTitle: 'Labourer' }],
    ['procedure', 'Lockout and tagout', { jobTitle: 'Electrician' }],
  ] as const) {
    const targetId = ids.get([FEEDS[kind], name].join());
    if (!targetId) throw new Error(`The sample has no ${kind} named ${name}.`);
    await admin.call(putRequirement, {
      params: { id: randomUUID() },
      body: { kind, targetId, ...audience },
    });
  }
}
