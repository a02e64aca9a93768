import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { PdfViewProps } from './pdf-view';
import { Loading } from './states';
import { useStrings } from './strings';
import { space } from './theme';

const VENDOR = '/vendor/pdfjs';
const PAGE_WIDTH = 900;
/** Phones refuse a larger canvas. */
const MAX_CANVAS_WIDTH = 3000;

async function openPdf(url: string): Promise<PdfJs.PDFDocumentProxy> {
  // Served as it is published and fetched on first use, because it is as large as the rest of the app.
  const pdfjs = (await import(/* @metro-ignore */ `${VENDOR}/pdf.min.mjs`)) as typeof PdfJs;
  pdfjs.GlobalWorkerOptions.workerSrc = `${VENDOR}/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    url,
    isEvalSupported: false,
    wasmUrl: `${VENDOR}/wasm/`,
    standardFontDataUrl: `${VENDOR}/standard_fonts/`,
  }).promise;
}

async function drawPage(page: PdfJs.PDFPageProxy, width: number): Promise<HTMLCanvasElement> {
  const pixels = Math.min(width * devicePixelRatio, MAX_CANVAS_WIDTH);
  const viewport = page.getViewport({ scale: pixels / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  canvas.style.cssText = 'display: block; width: 100%';
  await page.render({ canvas, viewport }).promise;
  // A canvas's content is what screen readers read in its place.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  return canvas;
}

interface PageProps extends Omit<PdfViewProps, 'uri'> {
  pdf: PdfJs.PDFDocumentProxy;
  page: number;
}

/** Holds a picture only while it is near the view, so a long manual costs no more than a short one. */
function Page({ pdf, page, zoom, onError }: PageProps): ReactNode {
  const t = useStrings();
  const sheet = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const element = sheet.current;
    if (!element) return;
    let near = false;
    const observer = new IntersectionObserver(
      (entries) => {
        near = entries.at(-1)?.isIntersecting ?? false;
        if (!near) return element.replaceChildren();
        pdf
          .getPage(page)
          .then((source) => drawPage(source, element.clientWidth))
          .then(
            (canvas) => {
              if (!near) return;
              element.style.aspectRatio = `${canvas.width} / ${canvas.height}`;
              element.replaceChildren(canvas);
            },
            () => near && fail(),
          );
      },
      { root: element.parentElement, rootMargin: '100%' },
    );
    observer.observe(element);
    return () => {
      near = false;
      observer.disconnect();
    };
  }, [pdf, page, zoom]);

  return (
    <div
      ref={sheet}
      role="group"
      aria-label={t('page', { page, pages: pdf.numPages })}
      style={{
        width: `calc(min(100%, ${PAGE_WIDTH}px) * ${zoom})`,
        aspectRatio: '3 / 4',
        margin: `0 auto ${space.md}px`,
        background: 'white',
        boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
      }}
    />
  );
}

export function PdfView({ uri, ...props }: PdfViewProps): ReactNode {
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
  const fail = useEffectEvent(props.onError);
  useEffect(() => {
    const opening = openPdf(uri);
    opening.then(setPdf, () => fail());
    return () =>
      void opening.then(
        (opened) => opened.destroy(),
        () => undefined,
      );
  }, [uri]);

  if (!pdf) return <Loading />;
  return (
    <div tabIndex={0} style={{ flex: 1, overflow: 'auto', padding: space.md }}>
      {Array.from({ length: pdf.numPages }, (_, index) => (
        <Page key={index} pdf={pdf} page={index + 1} {...props} />
      ))}
    </div>
  );
}
