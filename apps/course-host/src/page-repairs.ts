/**
 * Runs first in each page of a downloaded course. It is sent as source text, so it may use nothing
 * from outside itself.
 */
function repairPage(): void {
  // Some app templates remove every worker of their origin, which would strand all downloads.
  ServiceWorkerRegistration.prototype.unregister = () => Promise.resolve(false);

  // What a page writes into an about:blank frame loads past the worker, and so not at all when
  // offline. The same markup as the frame's srcdoc loads through it.
  function divertWrites(frame: HTMLIFrameElement, page: Document | null): void {
    if (page?.URL !== 'about:blank' || Object.hasOwn(page, 'write')) return;
    const write: (text: string) => void = Reflect.get(page, 'write');
    let markup = '';
    const divert = (...parts: string[]): void => {
      markup += parts.join('');
      if (/<(script|link|img|video|audio|source)\b[^>]*\b(src|href)=/i.test(markup))
        frame.srcdoc = markup;
      else write.call(page, parts.join(''));
    };
    Object.assign(page, { write: divert, writeln: (...parts: string[]) => divert(...parts, '\n') });
  }

  const { prototype } = HTMLIFrameElement;
  const native = Object.create(
    null,
    Object.getOwnPropertyDescriptors(prototype),
  ) as HTMLIFrameElement;
  for (const name of ['contentDocument', 'contentWindow'] as const) {
    Object.defineProperty(prototype, name, {
      get(this: HTMLIFrameElement) {
        divertWrites(this, Reflect.get(native, 'contentDocument', this));
        return Reflect.get(native, name, this);
      },
    });
  }
}

export const REPAIRS_PATH = '/page-repairs.js';
export const REPAIRS_SCRIPT = `(${repairPage.toString()})()`;

/** Adds the script to a page's bytes, which may be in any encoding. */
export async function withRepairs(page: Blob): Promise<Blob> {
  const start = new TextDecoder('latin1').decode(await page.slice(0, 8192).arrayBuffer());
  const tag = /<head(\s[^>]*)?>/i.exec(start) ?? /<(!doctype )?html[^>]*>/i.exec(start);
  if (!tag) return page;
  const at = tag.index + tag[0].length;
  const script = `<script src="${REPAIRS_PATH}"></script>`;
  return new Blob([page.slice(0, at), script, page.slice(at)], { type: page.type });
}
