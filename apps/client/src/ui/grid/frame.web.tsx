import type { FocusEvent, KeyboardEvent, PropsWithChildren, ReactNode } from 'react';
import { land } from '../focus/keeper.web';
import { BoxLooks } from './box-looks.web';
import type { FrameProps } from './frame-props';

const MOVES: Record<string, [down: number, across: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

/** An arrow goes to the next box that can be pressed. Where none is drawn, it scrolls as usual. */
function move(event: KeyboardEvent<HTMLElement>): void {
  const step = MOVES[event.key];
  const from = (event.target as Element).closest('.grid-box');
  if (!step || !from || event.altKey) return;
  const rows = [...event.currentTarget.querySelectorAll('[role=row]')].map((row) => [
    ...row.querySelectorAll('.grid-box'),
  ]);
  const y = rows.findIndex((boxes) => boxes.includes(from));
  const x = rows[y]?.indexOf(from) ?? 0;
  for (let far = 1, box; (box = rows[y + far * step[0]]?.[x + far * step[1]]); far++) {
    const control = box.querySelector<HTMLElement>('a, button');
    if (!control) continue;
    event.preventDefault();
    return land(control, true);
  }
}

/** Scrolls both ways, under a head that stays in view. */
export function Frame({
  label,
  glyphs,
  rowCount,
  size,
  covered,
  head,
  children,
  onScroll,
}: FrameProps): ReactNode {
  return (
    <div
      role="table"
      aria-label={label}
      aria-rowcount={rowCount}
      tabIndex={0}
      onKeyDown={move}
      onScroll={({ currentTarget: { scrollLeft, scrollTop } }) =>
        onScroll({ x: scrollLeft, y: scrollTop })
      }
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'auto',
        willChange: 'scroll-position',
        overflowAnchor: 'none',
        overscrollBehavior: 'none',
        scrollPadding: `${covered.top}px 0 0 ${covered.left}px`,
      }}
    >
      <BoxLooks glyphs={glyphs} />
      <div style={{ position: 'sticky', top: 0, zIndex: 2, width: size.width }}>{head}</div>
      <div style={{ position: 'relative', ...size }}>{children}</div>
    </div>
  );
}

/** Only the columns in view are drawn, so Tab from a row's head must find the first ones there. */
function rewind({ target }: FocusEvent): void {
  if (target.matches(':focus-visible')) target.closest('[role=table]')?.scrollTo({ left: 0 });
}

/** The start of a row, which stays in view. */
export function Pinned({ children }: PropsWithChildren): ReactNode {
  return (
    <div onFocus={rewind} style={{ position: 'sticky', left: 0, zIndex: 1, display: 'flex' }}>
      {children}
    </div>
  );
}
