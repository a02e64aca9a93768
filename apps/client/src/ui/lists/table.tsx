import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Stripe } from '../layout/card';
import { Text } from '../text';
import { makeStyles, space, STRIPE } from '../theme';
import { Touchable } from '../touchable';
import type { RowContent } from './list-row';

export interface TableColumn<Item> {
  title: string;
  /** Left out for the first column, which shows the row's title as its link. */
  cell?: (item: Item) => ReactNode;
  /** Its share of the width. */
  weight?: number;
}

const useStyles = makeStyles(({ colors }) => ({
  head: { flexDirection: 'row', paddingLeft: STRIPE, backgroundColor: colors.mutedTint },
  row: {
    flexDirection: 'row',
    minHeight: 52,
    paddingLeft: STRIPE,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  wrap: { flexWrap: 'wrap' },
  // Room for the focus ring.
  link: { flexShrink: 1, margin: -6, padding: 6 },
}));

interface Props<Item> {
  label: string;
  items: readonly Item[];
  columns: readonly TableColumn<Item>[];
  row: (item: Item) => RowContent;
}

export function Table<Item extends { id: string }>({
  label,
  items,
  columns,
  row,
}: Props<Item>): ReactNode {
  const styles = useStyles();

  function drawRow(item: Item): ReactNode {
    const { title, icon, picture, tone, href, onPress, ref } = row(item);
    const open = onPress ?? (href ? () => router.push(href) : undefined);
    const heading = <Text variant="strong">{title}</Text>;
    const cells = columns.map(({ title: key, cell, weight = 1 }) => {
      const value = cell?.(item);
      return (
        <View
          key={key}
          ref={cell ? undefined : ref}
          role={cell ? 'cell' : 'rowheader'}
          style={[styles.cell, cell && styles.wrap, { flex: weight }]}
        >
          {typeof value === 'string' ? <Text>{value}</Text> : value}
          {!cell && picture}
          {!cell && icon && <Icon glyph={icon} color="primary" size={20} />}
          {!cell &&
            (open ? (
              <Touchable href={href} onPress={open} style={styles.link}>
                {heading}
              </Touchable>
            ) : (
              heading
            ))}
        </View>
      );
    });
    const content = (
      <>
        {cells}
        <Stripe tone={tone} />
      </>
    );
    // The whole row takes a click. The keyboard stops once, at its link.
    return open ? (
      <Touchable key={item.id} role="row" tabIndex={-1} onPress={open} style={styles.row}>
        {content}
      </Touchable>
    ) : (
      <View key={item.id} role="row" style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.head}>
        {columns.map(({ title, weight = 1 }) => (
          <View key={title} role="columnheader" style={[styles.cell, { flex: weight }]}>
            <Text variant="eyebrow" color="muted">
              {title}
            </Text>
          </View>
        ))}
      </View>
      {items.map(drawRow)}
    </View>
  );
}
