import type { Glyph } from '../icon';
import type { Tone } from '../theme';

export interface Pressed {
  /** For a screen reader, where the words in the box would not be enough. */
  label?: string;
  href?: string;
  onPress?: () => void;
}

export interface GridCell extends Pressed {
  text: string;
  icon: Glyph;
  tone: Tone;
}

export interface GridHeading extends Pressed {
  title: string;
  /** A status or total, in the colour of `tone`. */
  note?: string;
  detail?: string;
  tone?: Tone;
  selected?: boolean;
}

export interface GridRow {
  heading: GridHeading;
  /** Undefined leaves the cell blank. */
  cellAt: (column: number) => GridCell | undefined;
}

export interface CellProps {
  cellAt: GridRow['cellAt'];
  column: number;
  width: number;
}

export interface HeadingProps {
  role: 'rowheader' | 'columnheader';
  heading: GridHeading;
  width: number;
}
