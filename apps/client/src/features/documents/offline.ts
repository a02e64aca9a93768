import {
  documentsFeed,
  signDocument,
  signOffsFeed,
  type Document,
  type SignOff,
} from '@safety/contract';
import {
  command,
  deviceFiles,
  feedCollection,
  ownCollection,
  putIfNewer,
  updateIfHeld,
  type DeviceStore,
  type OfflineFeature,
} from '@safety/sync';
import { z } from 'zod';
import { folders, pathFinder } from '../folders';

export const documents = feedCollection(documentsFeed);
export const signOffs = feedCollection(signOffsFeed);

export const sendSignature = command({
  name: 'signDocument',
  version: 1,
  endpoint: signDocument,
  // Each signature is a record of its own, so one that is refused holds back no other.
  record: ({ body }) => body.fileKey,
  files: ({ body }) => [body.fileKey],
  againAfterRestore: () => true,
  // An admin collects from anyone, also from people whose rows no pull brings to this device.
  settle: (signOff, { body }) => [(body.userId ? updateIfHeld : putIfNewer)(signOffs, signOff)],
});

const choiceSchema = z.object({ id: z.string(), keep: z.boolean() });
/** What the person has asked this device to keep or not to keep, by document or folder. */
export const keepChoices = ownCollection('keepChoices', choiceSchema);

/** A document, or a folder with itself as its `folderId`. */
type Keepable = Pick<Document, 'id' | 'folderId'>;

/** The nearest choice decides: the document's own, else its folder's, and so on upwards. */
export function keepRule(
  choices: readonly z.infer<typeof choiceSchema>[],
  pathTo: ReturnType<typeof pathFinder>,
): (subject: Keepable) => boolean {
  const chosen = new Map(choices.map(({ id, keep }) => [id, keep]));
  return (subject) =>
    [...pathTo(subject.folderId), subject].reduce((kept, { id }) => chosen.get(id) ?? kept, false);
}

export function fileKeysOf({ revisions }: Document): string[] {
  return revisions.map(({ fileKey }) => fileKey);
}

/** The key of the document's newest file that the device has stored. */
export function newestCopy(store: DeviceStore, document: Document): string | undefined {
  return fileKeysOf(document).find((key) => store.get(deviceFiles, key));
}

/** The documents whose current revision someone is asked to sign and has not, each with who that is. */
export function owedOn<Standing extends Pick<SignOff, 'documentId' | 'asked' | 'signedRevision'>>(
  inUse: readonly Document[],
  standings: readonly Standing[],
): { document: Document; owing: Standing[] }[] {
  const byId = new Map(
    inUse.map((document) => [document.id, { document, owing: [] as Standing[] }]),
  );
  for (const one of standings) {
    const owed = byId.get(one.documentId);
    if (owed && one.asked && (one.signedRevision ?? 0) < owed.document.revision)
      owed.owing.push(one);
  }
  return [...byId.values()].filter(({ owing }) => owing.length > 0);
}

/**
 * What the person has chosen, and what they or their teams have to sign. A replaced file stays until
 * its successor has arrived, so they are never left with neither.
 */
export async function keptFiles(store: DeviceStore): Promise<string[]> {
  const choices = await store.read(keepChoices);
  const standings = await store.read(signOffs);
  if (!choices.some(({ keep }) => keep) && !standings.some(({ asked }) => asked)) return [];
  const isKept = keepRule(choices, pathFinder(await store.read(folders)));
  const inUse = (await store.read(documents)).filter(({ archived }) => !archived);
  const toSign = owedOn(inUse, standings).map(({ document }) => document);
  const keys = [...toSign, ...inUse.filter(isKept)].flatMap((document) => [
    document.fileKey,
    newestCopy(store, document) ?? document.fileKey,
  ]);
  return [...new Set(keys)];
}

export const documentsOffline: OfflineFeature = { commands: [sendSignature], keptFiles };
