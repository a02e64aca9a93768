// `npm run build`: the server, its integrations, the course host and the web app, each into its own dist folder.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import serverPackage from '../apps/server/package.json';
import integrationsPackage from '../integrations/package.json';
import { buildCourseHost } from './course-host';
import { CLIENT, exportBundles } from './expo';
import { copyVendorFiles } from './vendor-files';

const WEB = join(CLIENT, 'dist');

function buildForNode(folder: string, dependencies: object, entries: string[]): Promise<unknown> {
  return build({
    entryPoints: entries.map((entry) => join(folder, 'src', entry)),
    entryNames: '[name]',
    outdir: join(folder, 'dist'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    external: Object.keys(dependencies).filter((name) => !name.startsWith('@safety/')),
  });
}

await buildForNode('apps/server', serverPackage.dependencies, [
  'main.ts',
  'core/pdf/pdf-worker.ts',
  'features/imports/sheets/sheet-reader.ts',
]);
await buildForNode('integrations', integrationsPackage.dependencies, [
  'expo-push.ts',
  'twilio-sms.ts',
  'openai-assistant.ts',
]);

await buildCourseHost();
await copyVendorFiles();
await exportBundles(['--platform', 'web']);

// A new release takes over once every tab of the old one is closed, so that no open tab loses its code.
const { warnings } = await generateSW({
  globDirectory: WEB,
  globPatterns: ['**/*.{html,js,mjs,css,wasm,ttf,pfb,png,ico,webmanifest}'],
  // Pictures of the router's own screens, and pdf.js's decoder for browsers without WebAssembly.
  globIgnores: ['**/expo-router/assets/**', '**/*_nowasm_*'],
  // The page has just fetched these, so they come from the browser's cache.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  swDest: join(WEB, 'service-worker.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

const compressible = (await readdir(WEB, { recursive: true })).filter((name) =>
  /\.(m?js|css|wasm|ttf)$/.test(name),
);
await Promise.all(
  compressible.map(async (name) => {
    const path = join(WEB, name);
    const bytes = await readFile(path);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  }),
);
console.log('Built the server and the web app.');
