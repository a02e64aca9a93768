import type { ReactNode } from 'react';
import type { Glyph } from '../icon';

export interface FrameProps {
  label: string;
  /** Every icon that a cell can have. */
  glyphs: readonly Glyph[];
  rowCount: number;
  /** Of all the rows, drawn or not. */
  size: { width: number; height: number };
  /** How much of the view the fixed headings take. */
  covered: { top: number; left: number };
  /** Stays at the top. */
  head: ReactNode;
  children: ReactNode;
  onScroll: (offset: { x?: number; y?: number }) => void;
}
