import { readFile, writeFile } from 'node:fs/promises';
import { test, type Locator } from '@playwright/test';
import { makeImage } from '@safety/testing/files';

const fileOf =
  (mimeType: string, usualName: string) =>
  (buffer: Buffer, name = usualName) => ({ name, mimeType, buffer });

export const pdf = fileOf('application/pdf', 'document.pdf');
export const png = fileOf('image/png', 'image.png');
export const zip = fileOf('application/zip', 'course.zip');
export const photo = async () => fileOf('image/jpeg', 'image.jpg')(await makeImage());
export const csv = (name: string, lines: string[]) =>
  fileOf('text/csv', name)(Buffer.from(lines.join('\r\n')));

export async function attach(opener: Locator, file: ReturnType<typeof pdf>) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  // A buffer travels as base64 through the page, which takes many seconds for a large one.
  if (file.buffer.length < 5_000_000) return chooser.setFiles(file);
  const path = test.info().outputPath(file.name);
  await writeFile(path, file.buffer);
  await chooser.setFiles(path);
}

/** Presses what starts a download, and answers the file. */
export async function save(starter: Locator) {
  const [download] = await Promise.all([
    // The server makes a pack's PDFs as it is downloaded.
    starter.page().waitForEvent('download', { timeout: 60_000 }),
    starter.click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
