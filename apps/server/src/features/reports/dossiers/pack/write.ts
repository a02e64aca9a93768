import { Readable } from 'node:stream';
import type { PackProgress } from '@safety/contract';
import { SECOND } from '@safety/domain';
import { inTransaction, type OrgContext } from '../../../../core/context';
import { recordHistory } from '../../../../core/history';
import { bulkPdfs } from '../../../../core/pdf';
import { documentOf, sourceFiles, type Dossier } from '../dossier';
import type { Printing } from '../printing';
import { actionDossier } from '../records/action';
import { procedureDossier } from '../records/procedure';
import { sessionDossier } from '../records/session';
import { stopDossier } from '../records/stop';
import { submissionDossier } from '../records/submission';
import { trainingDossier } from '../records/training';
import type { Archive } from './archive';
import { Contents, type Printed } from './contents';
import { coverOf, type Pack } from './cover';

type Read = () => Promise<Dossier>;

function* readersOf(printing: Printing, { scope, choice }: Pack): Iterable<Read> {
  for (const id of choice.training) yield () => trainingDossier(printing, id, scope);
  for (const id of choice.submissions) yield () => submissionDossier(printing, id);
  for (const sheet of choice.procedures) yield () => procedureDossier(printing, sheet);
  for (const id of choice.sessions) yield () => sessionDossier(printing, id);
  for (const id of choice.actions) yield () => actionDossier(printing, id);
  for (const id of choice.stops) yield () => stopDossier(printing, id);
}

function report(
  { db, orgId }: OrgContext,
  { id }: Pack,
  progress: Partial<PackProgress>,
): Promise<unknown> {
  return db
    .updateTable('auditPacks')
    .set(progress)
    .where((eb) => eb.and({ orgId, id }))
    .execute();
}

/**
 * Reads and prints a few records ahead of the reader, each with short queries of its own. A file that
 * fails is named in the index. A record that cannot be read fails the whole pack.
 */
export async function writePack(printing: Printing, pack: Pack, archive: Archive): Promise<void> {
  const { signal } = archive;
  async function print(read: Read): Promise<Printed> {
    const dossier = await read();
    const sources = await sourceFiles(printing, dossier);
    try {
      return {
        dossier,
        sources,
        pdf: await bulkPdfs.render(documentOf(printing, dossier, sources), signal),
      };
    } catch (err) {
      signal.throwIfAborted();
      printing.log.error({ err, recordId: dossier.id }, 'a PDF could not be made');
      return { dossier, sources };
    }
  }

  const contents = new Contents(printing, archive);
  const printed = Readable.from(readersOf(printing, pack)).map(print, {
    concurrency: 2 * bulkPdfs.size,
    signal,
  });
  let done = 0;
  let reportedAt = 0;
  for await (const record of printed) {
    await contents.add(record as Printed);
    done++;
    if (performance.now() - reportedAt < SECOND / 2) continue;
    await report(printing, pack, { done, problems: contents.problems });
    reportedAt = performance.now();
  }

  await contents.add(await print(() => coverOf(printing, pack, contents.problems)));
  const indexSha256 = await contents.addIndex();
  const { problems } = contents;
  await inTransaction(printing, async (tx) => {
    await report(tx, pack, { done, problems, finished: true });
    await recordHistory(tx, {
      kind: 'auditPack',
      recordId: pack.id,
      action: 'finished',
      data: { problems, indexSha256 },
    });
  });
  archive.end();
}
