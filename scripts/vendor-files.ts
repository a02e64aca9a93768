import { cp } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { CLIENT, resolveFromClient } from './expo';

/** Copies what libraries load by address at run time, so that the app asks no other host for it. */
export async function copyVendorFiles(): Promise<void> {
  const pdfjs = dirname(resolveFromClient('pdfjs-dist/package.json'));
  const copies = {
    'pdfjs/pdf.min.mjs': join(pdfjs, 'legacy/build/pdf.min.mjs'),
    'pdfjs/pdf.worker.min.mjs': join(pdfjs, 'legacy/build/pdf.worker.min.mjs'),
    'pdfjs/wasm': join(pdfjs, 'wasm'),
    'pdfjs/standard_fonts': join(pdfjs, 'standard_fonts'),
  };
  for (const [name, source] of Object.entries(copies)) {
    await cp(source, join(CLIENT, 'public/vendor', name), { recursive: true });
  }
}
