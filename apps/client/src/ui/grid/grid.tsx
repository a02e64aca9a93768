import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, space, useTheme } from '../theme';
import type { GridHeading, GridRow } from './box-props';
import { Frame, Pinned } from './frame';
import type { FrameProps } from './frame-props';
import { CellBox, HeadingBox } from './grid-box';

const SPARE = { rows: 4, columns: 1 };

const KeptCell = memo(CellBox);
const KeptHeading = memo(HeadingBox);

const useStyles = makeStyles(({ colors }) => ({
  grid: {
    flex: 1,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  head: { flexDirection: 'row' },
  loading: { flex: 1, margin: space.lg, backgroundColor: colors.mutedTint },
  row: { flexDirection: 'row', position: 'absolute', left: 0, right: 0 },
}));

/** Boxes are of one size, so that a place can be worked out. They grow with the text. */
function useSizes(): Record<'head' | 'row' | 'pinned' | 'column', number> {
  const { fontSize, fontScale, target } = useTheme();
  const em = Math.round(fontSize * fontScale);
  return { head: 6 * em + 4, row: Math.max(target, 3 * em) + 4, pinned: 16 * em, column: 9 * em };
}

interface RowProps<Item> {
  id: string;
  item: Item | undefined;
  index: number;
  left: number;
  right: number;
  describe: (id: string, item: Item | undefined) => GridRow;
}

function BodyRow<Item>({ id, item, index, left, right, describe }: RowProps<Item>): ReactNode {
  const styles = useStyles();
  const sizes = useSizes();
  const { heading, cellAt } = useMemo(() => describe(id, item), [describe, id, item]);
  return (
    <View
      role="row"
      aria-rowindex={index + 2}
      aria-busy={!item}
      style={[styles.row, { top: index * sizes.row, height: sizes.row }]}
    >
      <Pinned>
        <KeptHeading role="rowheader" heading={heading} width={sizes.pinned} />
      </Pinned>
      <View style={{ width: left * sizes.column }} />
      {item ? (
        Array.from({ length: right - left }, (_, at) => (
          <KeptCell key={left + at} cellAt={cellAt} column={left + at} width={sizes.column} />
        ))
      ) : (
        <View style={styles.loading} />
      )}
    </View>
  );
}

const KeptRow = memo(BodyRow) as typeof BodyRow;

interface Props<Item>
  extends Pick<RowProps<Item>, 'describe'>, Pick<FrameProps, 'label' | 'glyphs'> {
  corner: GridHeading;
  columns: readonly GridHeading[];
  ids: readonly string[];
  /** The rows that have been loaded. */
  items: ReadonlyMap<string, Item>;
  /** Told which rows are drawn: from `top` up to but not including `bottom`. */
  onRows: (top: number, bottom: number) => void;
}

/** A table of any size that fills its parent, with fixed headings. Only what is near the view is drawn. */
export function Grid<Item>({ columns, ids, items, onRows, ...props }: Props<Item>): ReactNode {
  const styles = useStyles();
  const sizes = useSizes();
  const view = useRef({ x: 0, y: 0, width: 0, height: 0 });
  const [drawn, setDrawn] = useState({ top: 0, bottom: 0, left: 0, right: 0 });
  const { top, bottom, left } = drawn;
  const right = Math.min(drawn.right, columns.length);
  useEffect(() => onRows(top, bottom), [onRows, top, bottom]);

  function look(change: Partial<typeof view.current>): void {
    const { x, y, width, height } = Object.assign(view.current, change);
    // Both ends follow the first row, so that scrolling past a row draws once and not twice.
    const first = Math.floor(y / sizes.row);
    const next = {
      top: Math.max(0, first - SPARE.rows),
      bottom: first + Math.ceil((height - sizes.head) / sizes.row) + SPARE.rows,
      left: Math.max(0, Math.floor(x / sizes.column) - SPARE.columns),
      right: Math.ceil((x + width - sizes.pinned) / sizes.column) + SPARE.columns,
    };
    setDrawn((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
  }

  const head = (
    <View role="row" aria-rowindex={1} style={[styles.head, { height: sizes.head }]}>
      <Pinned>
        <KeptHeading role="columnheader" heading={props.corner} width={sizes.pinned} />
      </Pinned>
      <View style={{ width: left * sizes.column }} />
      {columns.slice(left, right).map((column, at) => (
        <KeptHeading key={left + at} role="columnheader" heading={column} width={sizes.column} />
      ))}
    </View>
  );
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) =>
        look({ width: layout.width, height: layout.height })
      }
    >
      <Frame
        label={props.label}
        glyphs={props.glyphs}
        rowCount={ids.length + 1}
        size={{
          width: sizes.pinned + columns.length * sizes.column,
          height: ids.length * sizes.row,
        }}
        covered={{ top: sizes.head, left: sizes.pinned }}
        head={head}
        onScroll={look}
      >
        {ids.slice(top, bottom).map((id, at) => (
          <KeptRow
            key={id}
            {...{ id, left, right }}
            item={items.get(id)}
            index={top + at}
            describe={props.describe}
          />
        ))}
      </Frame>
    </View>
  );
}
