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
