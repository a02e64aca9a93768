import { randomUUID } from 'node:crypto';
import { putRequirement } from '@safety/contract';
import { idFinder } from './ids';
import type { Sample } from './people';

const FEEDS = { certificate: 'certificateTypes', course: 'courses', procedure: 'documents' };

export async function addRequirements({ admin, siteIds }: Sample): Promise<void> {
  const idOf = await idFinder(admin);
  for (const [kind, name, audience] of [
    ['certificate', 'Site orientation', {}],
    ['certificate', 'First aid, level 1', { jobTitle: 'Crew lead' }],
    ['certificate', 'Forklift operator', { jobTitle: 'Equipment operator' }],
    ['certificate', 'Fall protection', { siteId: siteIds.bridge }],
    ['course', 'Ladder safety', { jobTitle: 'Labourer' }],
    ['procedure', 'Lockout and tagout', { jobTitle: 'Electrician' }],
  ] as const) {
    await admin.call(putRequirement, {
      params: { id: randomUUID() },
      body: { kind, targetId: idOf(FEEDS[kind], name), ...audience },
    });
  }
}
