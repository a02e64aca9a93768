import { publishRevision, requestSignatures, signDocument, type Document } from '@safety/contract';
import sharp from 'sharp';
import { makePdf } from '../make-pdf';
import type { Sample } from './people';
import { LOCKOUT } from './procedures';

const NEW_RULE = 'Contractors now fit their own locks, and sign the lock register.';

/** A scribble that differs with `seed`. */
function scribble(seed: number): Promise<Buffer> {
  const loops = Array.from({ length: 7 }, (_, n) => {
    const height = 30 + (((seed + 2) * (n + 3) * 29) % 110);
    return `c 60 -${height} -10 -${height} 48 0`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="440" height="200">
    <rect width="440" height="200" fill="white"/>
    <path d="M 50 150 ${loops.join(' ')}" fill="none" stroke="#0B2447" stroke-width="2.5"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** The crew signed the first revision. The worker and one other have yet to sign the second. */
export async function reviseAndSign(sample: Sample, lockout: Document): Promise<void> {
  const { admin, supervisor, worker, crew, teamId } = sample;
  const params = { id: lockout.id };

  async function collect(document: Document, signers: readonly { id: string }[]): Promise<void> {
    const { revision, publishedAt: signedAt } = document;
    for (const [index, { id: userId }] of signers.entries()) {
      const fileKey = await supervisor.upload(await scribble(index));
      await supervisor.call(signDocument, {
        params,
        body: { revision, userId, fileKey, signedAt },
      });
    }
  }

  await admin.call(requestSignatures, { params, body: { teamIds: [teamId] } });
  await collect(lockout, [...crew, worker]);
  const fileKey = await admin.upload(await makePdf(lockout.title, [...LOCKOUT, NEW_RULE]));
  const body = { revision: 2, fileKey, note: NEW_RULE };
  await collect(await admin.call(publishRevision, { params, body }), crew.slice(0, -1));
}
