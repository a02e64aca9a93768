import { updateProfile } from '@safety/contract';
import { countsOf, importFile } from '@safety/testing/imports';
import { refusal, test as base } from '@safety/testing/server-test';
import { expect } from 'vitest';

const test = base.extend({
  /** The admin, with the app in this language. */
  adminIn: ({ server, org: { admin } }, use) =>
    use((language) => ({
      ...admin,
      call: server.callWith(admin.token, language),
      async download(path) {
        const headers = { authorization: `Bearer ${admin.token}`, 'accept-language': language };
        return (await fetch(`${server.url}/api${path}`, { headers })).text();
      },
    })),
});

const valuesOf = ({ changes }) => changes.map(({ values }) => values.map(({ to }) => to).join());
const reasonsOf = (remarks) => remarks.map(({ cell, reason }) => `${cell} ${reason}`);

test("a French office's own files", async ({ adminIn }) => {
  const admin = adminIn('fr');
  const people = await importFile(admin, 'people', [
    'Liste du personnel',
    "Nom;Prénom;N° d'employé;Tél. cellulaire;Rôle;Actif;Langue",
    'Côté;Hélène;41;514 555 0100;Superviseure;O;',
    'Núñez;José;42;S/O;Travailleur;N;Espagnol',
    'Singh;Amar;43;;Employé;O;Pendjabi',
    'Roy;Luc;44;;Patron;O;fr',
    'Total des employés : 4',
  ]);
  expect(valuesOf(people)).toEqual([
    'Hélène Côté,41,514 555 0100,superviseur,actif,Français',
    'José Núñez,42,travailleur,désactivé,Español',
    'Amar Singh,43,travailleur,actif,Français',
  ]);
  expect(reasonsOf(people.notes)).toEqual([expect.stringMatching(/^G5 .* cette langue/)]);
  expect(reasonsOf(people.rejected)).toEqual(['E6 Écrivez travailleur ou superviseur.']);

  const matrix = await importFile(admin, 'certificates', [
    "Nom et prénom;Date d'embauche;Obtention SIMDUT;Expiration SIMDUT",
    "Côté, Hélène;2001-05-06;1er févr. 2020;N'expire pas",
    'Singh, Amar;2002-05-06;15 août 2020;15 déc. 2030',
    'Wren Worker;2003-05-06;15 août 2020;N/D',
    'Cole Colleague;2004-05-06;N/D;N/D',
  ]);
  expect(matrix.rejected.map(({ cell }) => cell)).toEqual(['D4']);
  expect(valuesOf(matrix)).toEqual([
    '2020-02-01,Sans expiration,Autodéclaré',
    '2020-08-15,2030-12-15,Autodéclaré',
  ]);
});

test("a Mexican office's own files", async ({ adminIn }) => {
  const admin = adminIn('es');
  const people = await importFile(admin, 'people', [
    'Núm. de empleado,Nombre(s),Apellido paterno,Apellido materno,Celular,Rol,Estado,Estatus,Idioma',
    '7,María,García,López,55 5555 0100,Supervisora,Jalisco,Activa,',
    '8,Iván,Peña,N/A,,Trabajador,Sonora,Baja,en_US',
    'Elaborado por: Recursos Humanos',
  ]);
  expect(valuesOf(people)).toEqual([
    'María García López,7,55 5555 0100,supervisor,activo,Español',
    'Iván Peña,8,trabajador,desactivado,English',
  ]);

  const list = await importFile(admin, 'certificates', [
    'Nombre del trabajador,Nombre del curso,Impartido por,Fecha de expedición,Vigente hasta,Resultado',
    'María García López,Alturas,Acme,1º de marzo de 2020,14-dic-2030,Aprobada',
    'María García López,Inducción,Acme,25/01/2020,No vence,Acreditado',
    'Iván Peña,Alturas,Acme,25/01/2020,14-dic-2030,Reprobado',
  ]);
  expect(valuesOf(list)).toEqual([
    'Acme,2020-03-01,2030-12-14,Autodeclarado',
    'Acme,2020-01-25,Sin vencimiento,Autodeclarado',
  ]);
  expect(reasonsOf(list.rejected)).toEqual([expect.stringMatching(/^F4 Esto no dice aprobado/)]);

  const { questions, columns } = await importFile(admin, 'certificates', [
    'Trabajador,Fecha de nacimiento,{{x}} $t(No)',
    'Iván Peña,1980-05-06,03/04/2020',
  ]);
  expect(columns.map(({ field }) => field)).toEqual(['person', 'ignored', 'matrix']);
  expect(questions[0].message).toContain('como las de “{{x}} $t(No)”');
  expect(questions[1].options[0].label).toBe('Primero el día: 3 de abril de 2020');

  const file = ['Equipo,No. económico,N.º de serie,Operador', 'Grúa,S/N,1,Pancho', 'Grúa,S/N,2,'];
  expect((await importFile(admin, 'assets', file)).changes[0].values).toEqual([
    { label: 'Nombre', to: 'Grúa' },
    { label: 'Número de serie', to: '1' },
    { label: 'Último responsable conocido', to: 'Pancho' },
  ]);
  expect((await importFile(adminIn('en'), 'assets', file)).unchanged).toBe(2);
});

test('a file sets the language only of those who have not got their own', async ({
  server,
  org: { worker, colleague, id },
  adminIn,
}) => {
  await worker.call(updateProfile, { body: { language: 'en', languageChosen: true } });
  await server.choosePassword(colleague);
  const rows = ['Wren Worker,es', 'Cole Colleague,es', 'Sam Supervisor,Español', 'Ada Admin,'];
  await importFile(adminIn('fr'), 'people', ['Name,Language', ...rows, 'Zoe New,']);
  const stored = await server.sql('select name, language from users where org_id = $1', id);
  expect(Object.fromEntries(stored.map(Object.values))).toEqual({
    'Wren Worker': 'en',
    'Cole Colleague': 'en',
    'Sam Supervisor': 'es',
    'Ada Admin': 'en',
    'Zoe New': 'fr',
  });
});

test.for(['fr', 'es'])('the samples in %s import as they are', async (language, { adminIn }) => {
  const admin = adminIn(language);
  for (const kind of ['people', 'certificates', 'assets']) {
    const sample = await admin.download(`/imports/samples/${kind}`);
    const result = await importFile(admin, kind, [sample.replace('dana@', `${language}@`)]);
    expect(countsOf(result)).toEqual({ created: 2, updated: 0, unchanged: 0, rejected: 0 });
    expect(result.columns[0].heading).toMatch(/^Nom/);
    expect(result.columns.filter(({ field }) => field === 'ignored')).toEqual([]);
  }
});

test('the rejected rows and the refusal of a whole file are translated', async ({ adminIn }) => {
  const admin = adminIn('fr');
  const { rejectedFileKey } = await importFile(admin, 'assets', ['Nom,Marque', 'Grue,#REF!']);
  const rows = await admin.download(`/files/${rejectedFileKey}`);
  expect(rows).toMatch(/Problème \(non importé\)[^]*Ligne 2, Marque: Ceci est une erreur/);
  const mended = await importFile(adminIn('es'), 'assets', [rows.replace('#REF!', 'Acme')]);
  expect(valuesOf(mended)).toEqual(['Grue,Acme']);

  expect(await refusal(importFile(admin, 'people', ['Nom,Poste', '"Luc,Soudeur']))).toMatchObject({
    message: 'La ligne 2 a un guillemet qui n’est pas fermé.',
  });
});
