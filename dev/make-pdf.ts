import pdfmake from 'pdfmake';
import type { Content } from 'pdfmake/interfaces';

const Helvetica = { normal: 'Helvetica', bold: 'Helvetica-Bold' };
pdfmake.addFonts({ Helvetica });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((name) => Object.values(Helvetica).includes(name));

export function makePdf(title: string, paragraphs: Content[] = []): Promise<Buffer> {
  return pdfmake
    .createPdf({
      info: { title },
      pageMargins: 64,
      defaultStyle: { font: 'Helvetica', fontSize: 14, lineHeight: 1.3 },
      footer: (page, pages) =>
        pages > 1
          ? { text: `${title} · ${page} of ${pages}`, fontSize: 10, alignment: 'center' }
          : '',
      content: [
        { text: title, fontSize: 26, bold: true, color: '#0A4595' },
        ...paragraphs.map((paragraph) => ({ stack: [paragraph], marginTop: 14 })),
      ],
    })
    .getBuffer();
}
