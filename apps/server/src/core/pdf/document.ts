import type { Language } from '@safety/language';
import type { TDocumentDefinitions } from 'pdfmake/interfaces';

/** A JPEG, PNG or WebP file, to be scaled down to `pixels` on its longer side. */
export interface Picture {
  path: string;
  sha256: string;
  pixels: number;
}

/**
 * It is copied to another process, so it holds no functions. No address is ever opened, and no file
 * but its `pictures`. The type is IBM Plex Sans, regular or `bold`, or the font `Mono`.
 */
export interface PdfDocument extends Omit<TDocumentDefinitions, 'footer' | 'pageBreakBefore'> {
  language: Language;
  /** Goes at the foot of each page, beside its number. */
  footer?: string;
  /** What an `image` of this name shows: a file, or words in its place. Others are `data:` URLs. */
  pictures?: Record<string, Picture | string>;
}

export interface Rendered {
  bytes: Buffer;
  /** How many pictures could not be read. The page says so where each would be. */
  unreadable: number;
}

export type WorkerAnswer = Rendered | { error: string };
