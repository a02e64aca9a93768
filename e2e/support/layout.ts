import type { Page } from '@playwright/test';

/** The words that are broken across lines, or that a box's or the window's edge cuts off. */
export const spoiltWords = (page: Page) =>
  page.evaluate(() => {
    function isCut({ left, right, bottom }: DOMRect, holder: Element) {
      let scrolls = false;
      for (let box = holder; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        if (overflowX === 'visible') continue;
        if (overflowX === 'auto') return false;
        scrolls ||= overflowY === 'auto';
        const edge = box.getBoundingClientRect();
        if (left < edge.left - 1 || right > edge.right + 1) return true;
        if (!scrolls && bottom > edge.bottom + 4) return true;
      }
      return false;
    }

    const spoilt: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      for (const { 0: word, index } of text.data.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const parts = [...range.getClientRects()].filter(({ width }) => width > 1);
        // An e-mail address has nowhere better to break.
        const broken = parts.length > 1 && !text.data.includes('@');
        if (broken || parts.some((part) => isCut(part, text.parentElement))) spoilt.push(word);
      }
    }
    return spoilt;
  });
