import type { CustomTableLayout } from 'pdfmake/interfaces';

/** LOOK.md's light colours, for paper. */
export const INK = {
  text: '#0F1720',
  muted: '#3D4A57',
  rule: '#C5CDD5',
  page: '#F3F5F7',
  navy: '#0B2447',
  signal: '#FFC53D',
  valid: '#0B5A2B',
  warning: '#6E4100',
  danger: '#9B1414',
};

export const CELL_PADDING = 6;

const layout = (rule: number, across: number, down: number): CustomTableLayout => ({
  hLineWidth: () => rule,
  hLineColor: () => INK.rule,
  vLineWidth: () => 0,
  paddingLeft: () => across,
  paddingRight: () => across,
  paddingTop: () => down,
  paddingBottom: () => down,
});

/** A table names one of these as its `layout`. */
export const TABLE_LAYOUTS = { ruled: layout(0.5, CELL_PADDING, 4), flush: layout(0, 0, 0) };
