import { createHash } from 'node:crypto';
import { readPdf, unpack } from '@safety/testing/dossiers';
import { recordsIn } from '@safety/testing/exports';
import { save } from '../support/files';
import { group } from '../support/forms';
import { checkScreen } from '../support/screens';
import { button, field, goTo, heading, item, link, radio, text } from '../support/steps';
import { expect, test } from './story';

/** What the auditor asks for, and what each must say. */
const EVIDENCE = {
  'Training records/Wren Walker.pdf':
    /Ready.*3 of 3.*Verified by Sam Okafor.*Confined spaces.*score 90/,
  'Training records/Hélène Côté.pdf': /Not ready.*First aid.*Expired/,
  'Forms/Pre-job hazard assessment/2026-06-08 Sam Okafor.pdf':
    /8 Jun 2026 07:.*9 Jun 2026 06:.*Open roof edge.*Total risk 18.*José Núñez.*Gus Visitor/,
  'Forms/Forklift pre-use check/2026-06-10 Wren Walker.pdf':
    /FL-02.*1 failed check.*The pedal goes to the floor/,
  'Corrective actions/2026-06-10 Brakes.pdf': /master cylinder.*closed By Sam Okafor/i,
  'Out of service/2026-06-10 Yard forklift (FL-02).pdf':
    /10 Jun 2026 07:.*By Wren Walker.*check: Brakes.*11 Jun 2026.*Returned to service By Sam Okafor.*tested under load/,
  'Procedures/Lockout/Revision 1 signatures/Lockout.pdf': /^Isolate, then lock$/,
  'Procedures/Lockout/Revision 2 signatures.pdf':
    /Test before you touch.*Wren Walker.*José Núñez Collected by Sam Okafor/,
  'Lone worker/2026-06-23 Wren Walker.pdf':
    /missed check-in.*acknowledged By Sam Okafor.*Her phone was in the truck.*admins alerted too/i,
};
const PICTURES = [
  'Training records/Wren Walker/2025-10-15 Forklift licence.jpg',
  'Forms/Pre-job hazard assessment/2026-06-08 Sam Okafor/Signature of Gus Visitor.png',
  'Corrective actions/2026-06-10 Brakes/What was found.jpg',
  'Corrective actions/2026-06-10 Brakes/Reported done.jpg',
];

test('before the audit, Anne finds whose tickets have lapsed', async ({ june, desk }) => {
  await june(25, '09:00');
  await goTo(desk, 'Overview');
  await expect(link(desk, 'Assets out of service: 0.')).toBeVisible();
  await expect(link(desk, 'Overdue actions: 0.')).toBeVisible();
  await expect(link(desk, 'Missed forms: 0. Of 3 due')).toBeVisible();
  await checkScreen(desk, 'overview');
  await link(desk, 'Yard crew, Not ready: 1').press('Enter');
  await expect(desk.getByRole('rowheader')).toHaveText([/Hélène Côté/]);

  await desk.goBack();
  await link(desk, 'Expired certificates: 2.').click();
  await expect(item(desk, 'Kai Lam')).toContainText('2 May 2026');
  await checkScreen(desk, 'certificate-report');
  await field(desk, 'Expires from').fill('2026-06-01');
  await expect(item(desk, 'Kai Lam')).toBeHidden();
  await expect(desk).toHaveURL(/expiresFrom=2026-06-01/);
  await button(desk, 'Export').click();
  await radio(desk, /^Excel/).click();
  const sheet = await save(button(desk.getByRole('dialog'), 'Export'));
  expect(sheet.name).toBe('Certificates 2026-06-25.xlsx');
  expect(await recordsIn(sheet.bytes)).toMatchObject([
    { Name: 'Hélène Côté', Certificate: 'First aid', Expires: new Date('2026-06-12') },
  ]);
});

test('the audit pack holds the month’s evidence', async ({ desk }) => {
  await goTo(desk, 'Reports');
  await link(desk, 'Audit pack').click();
  await field(desk, 'From').fill('2026-06-22');
  await expect(text(desk, /^8 records/)).toBeVisible();
  await field(desk, 'From').fill('2026-06-01');
  await expect(text(desk, /^13 records/)).toBeVisible();
  await expect(text(desk, 'Times out of service')).toBeVisible();
  const { files, index } = await unpack((await save(button(desk, 'Download zip'))).bytes);
  await expect(text(desk, 'every file was read')).toBeVisible();
  await checkScreen(desk, 'audit-pack');

  expect([...files.keys()]).toEqual(
    expect.arrayContaining([...Object.keys(EVIDENCE), ...PICTURES]),
  );
  for (const [path, words] of Object.entries(EVIDENCE))
    expect((await readPdf(files.get(path))).text, path).toMatch(words);
  const hashes = new Map(index.map((row) => [row.File, row['SHA-256']]));
  for (const path of [...Object.keys(EVIDENCE), ...PICTURES])
    expect(hashes.get(path), path).toBe(createHash('sha256').update(files.get(path)).digest('hex'));
});

test('the auditor asks for one form, and the history of its driver’s licence', async ({ desk }) => {
  await goTo(desk, 'Form review');
  await link(desk, 'Forklift pre-use check').click();
  const form = await save(button(desk, 'PDF'));
  expect(form.name).toBe('2026-06-10 Forklift pre-use check.pdf');
  expect((await readPdf(form.bytes)).text).toContain('Hour meter 4312');

  await goTo(desk, 'Training matrix');
  await link(desk, 'Wren Walker, Forklift licence').click();
  await link(desk, 'History of this record').click();
  await expect(item(desk, 'Wren Walker added')).toHaveText([/Forklift licence.*3 Jun 2026/]);
  await link(desk, 'Sam Okafor changed').click();
  await expect(group(desk, 'Expires on')).toHaveText(/Before15 Oct 2028After15 Oct 2027/);
  await checkScreen(desk, 'history');
  await link(desk, 'Open the record').click();
  await expect(heading(desk, 'Forklift licence')).toBeVisible();
});
