import type * as PdfJs from 'pdfjs-dist';
import {
  memo,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { Loading } from '../status/states';
import { useStrings } from '../strings';
import { space } from '../theme';
import { PageCounter } from './page-counter';
import type { PdfViewProps } from './pdf-view';

const VENDOR = '/vendor/pdfjs';
const PAGE_WIDTH = 900;
/** Phones refuse a larger canvas. */
const MAX_CANVAS_WIDTH = 3000;

interface OpenPdf {
  pdf: PdfJs.PDFDocumentProxy;
  /** The first page's width over its height, which stands in for a page that is not drawn yet. */
  shape: number;
}

async function openPdf(url: string): Promise<OpenPdf> {
  // Read first: the address is void as soon as the viewer is left.
  const data = await (await fetch(url)).arrayBuffer();
  // Served as it is published and fetched on first use, because it is as large as the rest of the app.
  const pdfjs = (await import(/* @metro-ignore */ `${VENDOR}/pdf.min.mjs`)) as typeof PdfJs;
  pdfjs.GlobalWorkerOptions.workerSrc = `${VENDOR}/pdf.worker.min.mjs`;
  const pdf = await pdfjs.getDocument({
    data,
    isEvalSupported: false,
    wasmUrl: `${VENDOR}/wasm/`,
    standardFontDataUrl: `${VENDOR}/standard_fonts/`,
  }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pdf, shape: width / height };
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
  // pdf.js would otherwise keep the decoded pictures of every page that was ever in view.
  page.cleanup();
  return canvas;
}

interface PageProps extends OpenPdf, Pick<PdfViewProps, 'onError'> {
  page: number;
  width: number;
}

/** Holds a picture only while it is near the view, so a long manual costs no more than a short one. */
const Page = memo(function Page({ pdf, shape, page, width, onError }: PageProps): ReactNode {
  const t = useStrings();
  const sheet = useRef<HTMLDivElement>(null);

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
          .then((source) => drawPage(source, width))
          .then(
            (canvas) => {
              if (!near) return;
              element.style.aspectRatio = `${canvas.width} / ${canvas.height}`;
              element.replaceChildren(canvas);
            },
            () => near && onError(),
          );
      },
      { root: element.parentElement, rootMargin: '100%' },
    );
    observer.observe(element);
    return () => {
      near = false;
      observer.disconnect();
    };
  }, [pdf, page, width, onError]);

  return (
    <div
      ref={sheet}
      role="group"
      aria-label={t('page', { page, pages: pdf.numPages })}
      style={{
        width,
        aspectRatio: shape,
        margin: `0 auto ${space.md}px`,
        background: 'white',
        boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
      }}
    />
  );
});

function pageInView({ children, scrollTop, scrollHeight, clientHeight }: HTMLElement): number {
  if (scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1) return children.length;
  const reachesView = ({ offsetTop, offsetHeight }: HTMLElement): boolean =>
    offsetTop + offsetHeight >= scrollTop + Math.min(offsetHeight, clientHeight) / 2;
  return 1 + (Array.from(children) as HTMLElement[]).findIndex(reachesView);
}

function Pages({
  zoom,
  toolbar,
  ...props
}: OpenPdf & Omit<PdfViewProps, 'uri' | 'onLoad'>): ReactNode {
  const t = useStrings();
  const pages = props.pdf.numPages;
  const scroller = useRef<HTMLDivElement>(null);
  const [room, setRoom] = useState(0);
  const [page, setPage] = useState(1);
  const width = Math.min(room - 2 * space.md, PAGE_WIDTH) * zoom;

  // Zooming, or turning the device, keeps the reader's place.
  const fractionRead = useRef(0);
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ top: fractionRead.current * scroller.current.scrollHeight });
  }, [width]);

  function measure(): void {
    // A screen that waits for Back is hidden, and has no width.
    if (scroller.current?.clientWidth) setRoom(scroller.current.clientWidth);
  }

  return (
    <View style={{ flex: 1 }} onLayout={measure}>
      <div
        ref={scroller}
        role="group"
        aria-label={t('scroller')}
        tabIndex={0}
        onScroll={({ currentTarget }) => {
          fractionRead.current = currentTarget.scrollTop / currentTarget.scrollHeight;
          setPage(pageInView(currentTarget));
        }}
        style={{
          position: 'relative',
          flex: '1 1 0px',
          contain: 'size',
          overflow: 'auto scroll',
          padding: space.md,
        }}
      >
        {room > 0 &&
          Array.from({ length: pages }, (_, index) => (
            <Page key={index} page={index + 1} width={width} {...props} />
          ))}
      </div>
      {toolbar(
        <PageCounter
          page={page}
          pages={pages}
          onGo={(chosen) => scroller.current?.children[chosen - 1]?.scrollIntoView()}
        />,
      )}
    </View>
  );
}

export function PdfView({ uri, onLoad, ...props }: PdfViewProps): ReactNode {
  const [opened, setOpened] = useState<OpenPdf>();
  const fail = useEffectEvent(props.onError);
  useEffect(() => {
    const opening = openPdf(uri);
    opening.then(setOpened, () => fail());
    return () =>
      void opening.then(
        ({ pdf }) => pdf.destroy(),
        () => undefined,
      );
  }, [uri]);
  useEffect(() => {
    if (opened) onLoad();
  }, [opened, onLoad]);

  return opened ? <Pages {...opened} {...props} /> : <Loading />;
}
