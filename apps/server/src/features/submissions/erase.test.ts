import { approveDeletion, getSubmission, requestDeletion } from '@safety/contract';
import { makeImage } from '@safety/testing/files';
import { field, publishTemplate, submit } from '@safety/testing/forms';
import { test } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { erase } from './erase';

test("an erasure takes a person's defaults, and their signatures if the records become anonymous", async ({
  server,
  org,
}) => {
  const fields = [field('ok', 'checkbox'), field('photo', 'photo'), field('signed', 'signature')];
  const template = await publishTemplate(org.admin, { fields });
  async function fillIn(person) {
    const image = async () => person.upload(await makeImage());
    return (
      await submit(person, template, { ok: true, photo: await image(), signed: await image() })
    ).values;
  }
  const [theirs, others] = [await fillIn(org.worker), await fillIn(org.colleague)];
  const column = async (name, table) =>
    new Set(
      (await server.sql(`select ${name} from ${table} where org_id = $1`, org.id)).map(
        (row) => row[name],
      ),
    );
  const context = {
    ...server.services,
    orgId: org.id,
    actorId: org.admin.id,
    now: server.clock.now(),
  };
  const run = (records) =>
    Promise.all(
      Object.values(erase).map((rule) => rule(context, { userId: org.worker.id, records })),
    );

  await run('named');
  expect(await column('user_id', 'form_defaults')).toEqual(new Set([org.colleague.id]));
  expect(await column('key', 'files')).toContain(theirs.signed);
  await run('anonymous');
  expect(await column('key', 'files')).toEqual(
    new Set([theirs.photo, others.photo, others.signed]),
  );
});

test("an anonymous erasure takes a person's name and signature off anyone's crew, and no co-signer's", async ({
  server,
  org,
}) => {
  const { admin, worker, colleague } = org;
  const fields = [
    field('rows', 'group', { fields: [field('initials', 'signature')] }),
    field('crew', 'crew'),
  ];
  const template = await publishTemplate(admin, { fields });
  async function collect(collector) {
    const image = async () => collector.upload(await makeImage());
    const crew = [];
    for (const { id = null, name } of [worker, colleague, { name: 'Gus Guest' }]) {
      crew.push({ userId: id, name, signature: await image() });
    }
    return submit(collector, template, { rows: [{ initials: await image() }], crew });
  }
  const forms = [await collect(worker), await collect(colleague)];
  const stamps = () => server.sql('select xid from submissions where org_id = $1', org.id);
  const before = await stamps();

  const { id } = await worker.call(requestDeletion, { body: {} });
  await admin.call(approveDeletion, { params: { id }, body: { records: 'anonymous' } });
  // This one was waiting on a device.
  forms.push(await collect(colleague));

  for (const form of forms) {
    const [erased, ...others] = form.values.crew;
    const { values } = await admin.call(getSubmission, { params: { id: form.id } });
    expect(values).toEqual({
      ...form.values,
      crew: [{ ...erased, name: 'Former employee' }, ...others],
    });
  }
  const files = await server.sql('select key from files where org_id = $1', org.id);
  const cosigned = forms.flatMap(({ values }) =>
    values.crew.slice(1).map(({ signature }) => signature),
  );
  expect(new Set(files.map(({ key }) => key))).toEqual(
    new Set([...cosigned, ...forms.slice(1).map(({ values }) => values.rows[0].initials)]),
  );
  // Devices pull a row again only if it has a new stamp.
  for (const stamp of await stamps()) expect(before).not.toContainEqual(stamp);
});
