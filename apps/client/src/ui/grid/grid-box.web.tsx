// Plain elements, styled by box-looks.web.tsx. A row of the kit's components takes a browser more
// than a frame to build and paint, and scrolling brings in one or more each frame.
import type { PropsWithChildren, ReactNode } from 'react';
import { usePress } from '../touchable';
import type { CellProps, HeadingProps, Pressed } from './box-props';

function Content({ label, href, onPress, children }: PropsWithChildren<Pressed>): ReactNode {
  const press = usePress({ href, onPress });
  if (!href && !onPress) return <div>{children}</div>;
  const Tag = href ? 'a' : 'button';
  return (
    <Tag aria-label={label} href={href} onClick={press}>
      {children}
    </Tag>
  );
}

export function CellBox({ cellAt, column, width }: CellProps): ReactNode {
  const cell = cellAt(column);
  return (
    <div
      role="cell"
      className="grid-box"
      data-tone={cell?.tone}
      data-icon={cell?.icon.displayName}
      style={{ width }}
    >
      {cell && (
        <Content {...cell}>
          <span>{cell.text}</span>
        </Content>
      )}
    </div>
  );
}

export function HeadingBox({ role, heading, width }: HeadingProps): ReactNode {
  const { title, note, detail, tone, selected } = heading;
  return (
    <div
      role={role}
      className="grid-box"
      data-tone={tone}
      data-selected={selected}
      style={{ width }}
    >
      <Content {...heading}>
        <span className="grid-title">{title}</span>
        <span className="grid-detail">
          <span className="grid-note">{note}</span>
          {note && detail ? ` · ${detail}` : detail}
        </span>
      </Content>
    </div>
  );
}
