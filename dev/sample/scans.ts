import { getQr, verifyQr } from '@safety/contract';
import type { Sample } from './people';

/** The supervisor has checked the crew in at the yard. */
export async function addScans({ supervisor, crew, siteIds }: Sample): Promise<void> {
  for (const person of crew) {
    const { code } = await person.call(getQr, {});
    await supervisor.call(verifyQr, { body: { code, siteId: siteIds.yard } });
  }
}
