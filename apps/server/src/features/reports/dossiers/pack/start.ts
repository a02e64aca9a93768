import { MB, PACK_LIMITS, type PackScope } from '@safety/contract';
import { phrase } from '@safety/language';
import { inTransaction, type CallerContext } from '../../../../core/context';
import { recordHistory } from '../../../../core/history';
import { conflict, Refusal } from '../../../../core/http/refusals';
import type { Download } from '../../../../core/http/route';
import { startPrinting } from '../printing';
import { Archive } from './archive';
import { choose } from './choice';
import type { Pack } from './cover';
import { sizeOf } from './size';
import { writePack } from './write';

const MAX_AT_ONCE = 8;
const MAX_FOR_ONE_PERSON = 2;

const LIMITS = {
  records: phrase(
    'A pack holds at most {{max, number}} records. Choose a shorter period or fewer people.',
    { max: PACK_LIMITS.records },
  ),
  files: phrase(
    'A pack holds at most {{max, number}} source files. Choose a shorter period or fewer people.',
    { max: PACK_LIMITS.files },
  ),
  bytes: phrase(
    'A pack holds at most {{max}} GB of source files. Choose a shorter period or fewer people.',
    { max: PACK_LIMITS.bytes / MB / 1024 },
  ),
};

/** Who asked for each pack that this process is making. */
const makers: string[] = [];

/** Takes one of the places, and answers a function that gives it back. */
function takePlace(userId: string): () => void {
  if (makers.filter((id) => id === userId).length >= MAX_FOR_ONE_PERSON) {
    throw conflict(
      phrase('You are making {{max}} packs already. Wait for one to finish.', {
        max: MAX_FOR_ONE_PERSON,
      }),
    );
  }
  if (makers.length >= MAX_AT_ONCE) {
    throw new Refusal(503, 'busy', 'Many packs are being made. Try again in a few minutes.');
  }
  makers.push(userId);
  return () => void makers.splice(makers.indexOf(userId), 1);
}

async function register(context: CallerContext, id: string, scope: PackScope): Promise<Pack> {
  const { orgId, caller } = context;
  const choice = await choose(context, scope);
  const { records, over } = await sizeOf(context, scope, choice);
  if (over) {
    throw new Refusal(413, 'too_large', LIMITS[over]);
  }
  // Records leave with the first byte, so the history has a pack that was never finished too.
  await inTransaction(context, async (tx) => {
    await tx.db
      .insertInto('auditPacks')
      .values({ orgId, id, userId: caller.id, records })
      .onConflict((taken) => taken.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => conflict('Another pack has this id.'));
    await recordHistory(tx, {
      kind: 'auditPack',
      recordId: id,
      action: 'started',
      data: { ...scope, records },
    });
  });
  return { id, scope, choice };
}

export async function startPack(
  context: CallerContext,
  id: string,
  scope: PackScope,
): Promise<Download> {
  const printing = await startPrinting(context);
  const leave = takePlace(context.caller.id);
  const pack = await register(context, id, scope).catch((error: unknown) => {
    leave();
    throw error;
  });
  const archive = new Archive(new Date(context.now));
  void writePack(printing, pack, archive)
    .catch((err: unknown) => {
      if (archive.signal.aborted) return;
      context.log.error({ err }, 'an audit pack failed');
      archive.stream.destroy(new Error('The audit pack failed.'));
    })
    .finally(leave);
  return { stream: archive.stream, type: 'application/zip' };
}
