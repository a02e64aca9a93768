import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { CLIENT, resolveFromClient } from './expo';

/** Copies what libraries load by address at run time, so that the app asks no other host for it. */
export async function copyVendorFiles(): Promise<void> {
  const pdfjs = dirname(resolveFromClient('pdfjs-dist/package.json'));
  // The decoder works only with the WebAssembly of the very version that it depends on.
  const fromDecoder = createRequire(resolveFromClient('barcode-detector'));
  const copies = {
    'zxing/zxing_reader.wasm': fromDecoder.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    'pdfjs/pdf.min.mjs': join(pdfjs, 'legacy/build/pdf.min.mjs'),
    'pdfjs/pdf.worker.min.mjs': join(pdfjs, 'legacy/build/pdf.worker.min.mjs'),
    'pdfjs/wasm': join(pdfjs, 'wasm'),
    'pdfjs/standard_fonts': join(pdfjs, 'standard_fonts'),
  };
  for (const [name, source] of Object.entries(copies)) {
    await cp(source, join(CLIENT, 'public/vendor', name), { recursive: true });
  }
}
