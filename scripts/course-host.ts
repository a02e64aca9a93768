import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const HOST = 'apps/course-host';

async function bundle(entry: string, define: Record<string, string> = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [`${HOST}/src/${entry}`],
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
    define,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** The page is one file, so that a phone can keep it and the service worker can carry it. */
export async function buildCourseHost(): Promise<void> {
  const script = await bundle('main.ts');
  const template = await readFile(`${HOST}/src/player.html`, 'utf8');
  const page = template.replace('<script src="main.ts">', () => `<script>${script}`);
  const worker = await bundle('service-worker.ts', { PLAYER_PAGE: JSON.stringify(page) });
  await mkdir(`${HOST}/dist`, { recursive: true });
  await writeFile(`${HOST}/dist/player.html`, page);
  await writeFile(`${HOST}/dist/service-worker.js`, worker);
}
