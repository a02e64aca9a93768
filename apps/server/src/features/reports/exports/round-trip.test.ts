import { randomUUID } from 'node:crypto';
import {
  createUser,
  EXPORT_FORMATS,
  exportAssets,
  exportCertificates,
  exportPeople,
  putTeam,
} from '@safety/contract';
import { LANGUAGES } from '@safety/language';
import { saveAsset } from '@safety/testing/assets';
import { saveCertificate } from '@safety/testing/certificates';
import { exportFile, reading, recordsIn } from '@safety/testing/exports';
import { countsOf, importFile } from '@safety/testing/imports';
import { change, saveSite } from '@safety/testing/people';
import { test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const KINDS = { people: exportPeople, certificates: exportCertificates, assets: exportAssets };

async function addPeople({ admin, supervisor, worker }) {
  const add = (name, more?) => admin.call(createUser, { body: { name, role: 'worker', ...more } });
  const site = await saveSite(admin, { name: '-Dépôt, "Nord"' });
  const namesakes = [
    await add('Jo Lee', { jobTitle: 'Welder' }),
    await add('Jo Lee', { jobTitle: 'N/A' }),
  ];
  await add('Côté, Hélène', { phone: '+1 604 555 0100', employeeNumber: '0042', siteId: site.id });
  await change(admin, await add('=1+1', { employeeNumber: '42' }), { active: false });
  for (const name of ['Total', 'Na', 'Name', "O'Neil; Jr.", '＝王 芳', '007']) await add(name);
  const body = {
    name: 'Days; "A"',
    supervisorId: supervisor.id,
    memberIds: [worker.id, namesakes[1].id],
  };
  await admin.call(putTeam, { params: { id: randomUUID() }, body });
  return namesakes;
}

async function addCertificates(server, { admin, worker }, [jo, otherJo]) {
  const add = ({ id }, more?) => saveCertificate(admin, { userId: id, ...more });
  await add(jo, { name: 'Recertification', expiresOn: '2021-03-04' });
  await add(otherJo, { name: '@Heights', issuer: '-' });
  await add(otherJo, { issuedOn: '2150-01-02', expiresOn: '2151-01-02' });
  for (const issuer of ['Red Cross', 'St John', 'St John']) await add(worker, { issuer });
  for (const expiresOn of [null, '2030-05-06']) {
    const { id } = await add(worker, { expiresOn });
    await server.sql(`update certificates set issued_on = null, issuer = '' where id = $1`, id);
  }
}

async function addAssets({ admin }, namesakes) {
  const add = (name, more?) => saveAsset(admin, { name, serial: '', ...more });
  for (const [at, { id }] of namesakes.entries()) {
    const truck = await add('Truck', { assignedUserId: id });
    await add('Ladder', { parentId: truck.id, fields: { Rungs: 8 + at } });
    await add('Ladder');
    await add('Sling', { tag: 'S-1', serial: 'N/A' });
  }
  const fields = {
    Notes: 'Two\nlines, "quoted"',
    Low: -5,
    Sum: 0.1 + 0.2,
    Code: '007',
    Insured: true,
    Name: 'Bertha',
    Serial: 'other',
    Email: 'dealer@example.com',
    'Asset record ID': 'theirs',
    'Cost (not imported)': '=1+1',
    Nom: 'Berthe',
    'ID de registro del activo': 'suyo',
    'Coût (non importé)': 'cher',
    '+Extra': 'yes',
    constructor: 'Liebherr',
    rungs: 'none',
  };
  const tank = await add('Total', { tag: '0042', serial: '00042', fields });
  await add('-Hebebühne', { tag: '42', parentId: tank.id });
}

/** Everything that the files are meant to carry, with records named by their content. */
async function contentOf(server, orgId) {
  const person = (id) => `(select row(name, job_title)::text from users where id = ${id})`;
  const all = (select) =>
    server.sql(`select * from (${select} where t.org_id = $1) r order by r::text`, orgId);
  return {
    people: await all(`select name, employee_number, job_title, phone, role, active,
      (select name from sites where id = site_id) as site,
      array(select name from teams join team_members on team_id = id where user_id = t.id order by 1)
      from users t`),
    certificates: await all(
      `select ${person('user_id')}, name, issuer, issued_on, expires_on from certificates t`,
    ),
    assets: await all(`select name, tag, serial, ${person('assigned_user_id')} as holder,
      (select jsonb_object_agg(key, value) from json_each_text(fields)) as fields,
      (select row(name, tag, ${person('p.assigned_user_id')})::text from assets p where id = t.parent_id) as parent
      from assets t`),
  };
}

const CASES = EXPORT_FORMATS.flatMap((format) => LANGUAGES.map((language) => [format, language]));

for (const [format, language] of CASES) {
  test(`${format} in ${language} imports again unchanged, and rebuilds the records in a new organization`, async ({
    server,
    org,
  }) => {
    const namesakes = await addPeople(org);
    await addCertificates(server, org, namesakes);
    await addAssets(org, namesakes);
    const files = [];
    for (const [kind, endpoint] of Object.entries(KINDS)) {
      files.push([
        kind,
        await exportFile(server, reading(org.admin, language), endpoint, {
          format,
          include: 'past',
        }),
      ]);
    }
    async function expectUnchanged(admin) {
      for (const [kind, file] of files) {
        const outcome = await importFile(admin, kind, file);
        const unchanged = (await recordsIn(file)).length;
        expect(countsOf(outcome), JSON.stringify(outcome)).toEqual({
          created: 0,
          updated: 0,
          rejected: 0,
          unchanged,
        });
      }
    }
    await expectUnchanged(org.admin);

    // An address is unique on a server, so those of the first organization pass to the second.
    const other = await server.createOrg();
    for (const role of ['admin', 'supervisor', 'worker', 'colleague']) {
      await server.sql(
        'update users set email = $2 where id = $1',
        org[role].id,
        `${randomUUID()}@example.com`,
      );
      await server.sql(
        'update users set email = $2 where id = $1',
        other[role].id,
        org[role].email,
      );
    }
    for (const [kind, file] of files) {
      expect((await importFile(other.admin, kind, file)).rejected).toEqual([]);
    }
    expect(await contentOf(server, other.id)).toEqual(await contentOf(server, org.id));
    await expectUnchanged(other.admin);
  });
}

test('a number that was written with a decimal comma imports again unchanged', async ({
  server,
  org: { admin },
}) => {
  await saveAsset(admin, { fields: { Tonnes: 2.5 } });
  const file = await exportFile(server, reading(admin, 'fr'), exportAssets);
  expect(await recordsIn(file)).toMatchObject([{ Tonnes: '2,5' }]);
  expect(await importFile(admin, 'assets', file)).toMatchObject({ updated: 0, unchanged: 1 });
});
