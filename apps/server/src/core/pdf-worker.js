// Renders one document for pdf.ts. JavaScript, because a thread runs this file as it is.
import { createRequire } from 'node:module';
import { parentPort, workerData } from 'node:worker_threads';
import pdfmake from 'pdfmake';

const require = createRequire(import.meta.url);
const Plex = {
  normal: require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
};
pdfmake.setFonts({ Plex });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(Plex).includes(path));

const { footer, defaultStyle, ...document } = workerData;
const pageFooter = (page, pages) => ({
  columns: [footer, { text: `${page} / ${pages}`, width: 50, alignment: 'right' }],
  margin: [40, 12, 40, 0],
  fontSize: 8,
  color: '#3D4A57',
});
const pdf = pdfmake.createPdf({
  ...document,
  defaultStyle: { font: 'Plex', fontSize: 10, ...defaultStyle },
  footer: footer && pageFooter,
});
parentPort.postMessage(await pdf.getBuffer());
