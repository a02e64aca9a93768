import { readFile } from 'node:fs/promises';
import { readPdf, unpack } from '@safety/testing/dossiers';
import { publishTemplate, submit } from '@safety/testing/forms';
import { checkScreen } from './support/screens';
import { button, field, text } from './support/steps';
import { expect, test } from './support/test';

async function save(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test("a supervisor gets a form's PDF, and an audit pack of a period", async ({ org, openAs }) => {
  const at = '2024-05-01T18:00:00.000Z';
  const template = await publishTemplate(org.admin);
  const { id } = await submit(
    org.worker,
    template,
    { notes: 'Échelle fissurée' },
    { createdAt: at, submittedAt: at },
  );
  const page = await openAs(org.supervisor, { device: 'desk' });

  await page.goto(`/review?id=${id}`);
  const pdf = await save(page, 'PDF');
  expect(pdf.name).toBe('2024-05-01 Ladder inspection.pdf');
  expect((await readPdf(pdf.bytes)).text).toContain('notes Échelle fissurée');

  await page.goto('/reports/audit-pack');
  await expect(text(page, '2 records')).toBeVisible();
  await field(page, 'From').fill('2024-01-01');
  await expect(text(page, '3 records')).toBeVisible();
  const { files } = await unpack((await save(page, 'Download zip')).bytes);
  expect([...files.keys()]).toContain('Forms/Ladder inspection/2024-05-01 Wren Worker.pdf');
  await expect(text(page, 'every file was read')).toBeVisible();
  await checkScreen(page, 'audit-pack');
});
