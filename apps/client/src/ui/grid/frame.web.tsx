import type { FocusEvent, PropsWithChildren, ReactNode } from 'react';
import { BoxLooks } from './box-looks.web';
import type { FrameProps } from './frame-props';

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
