import { certificatesFeed, putCertificate } from '@safety/contract';
import { openDevice } from '@safety/testing/test-device';
import { command, feedCollection, outbox, putIfNewer, remove } from '.';

const certificates = feedCollection(certificatesFeed);

export const save = command({
  name: 'saveCertificate',
  version: 1,
  endpoint: putCertificate,
  record: ({ params }) => params.id,
  files: ({ body }) => (body.fileKey ? [body.fileKey] : []),
  replacesFailed: true,
  settle: (row) => [row.deleted ? remove(certificates, row.id) : putIfNewer(certificates, row)],
});

export const open = (server, person, options?) =>
  openDevice(server, person, [{ commands: [save] }], options);

/** Each waiting entry, as its certificate's name and its failure's code. */
export const waiting = ({ sync }) =>
  sync.store.rows(outbox).map(({ input, failure }) => [input.body.name, failure?.code ?? 'queued']);

export const namesOn = async ({ sync }) =>
  (await sync.store.read(certificates)).map(({ name }) => name).sort();

/** The names that reached the server, in the order in which they did. */
export async function arrived(server, person) {
  const rows = await server.sql(
    `select data->>'name' as name from history where kind = 'certificate' and actor_id = $1 order by id`,
    person.id,
  );
  return rows.map(({ name }) => name);
}
