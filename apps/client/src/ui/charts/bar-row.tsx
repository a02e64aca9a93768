import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../format';
import { Icon, type Glyph } from '../icon';
import { Text } from '../text';
import { makeStyles, RADIUS, space, stripeColor, useTheme, type Tone } from '../theme';
import { Touchable } from '../touchable';

export interface Series<Key> {
  key: Key;
  label: string;
  icon: Glyph;
  /** `muted` is drawn hollow: it is neither good nor bad. */
  tone: Tone;
  /** Left out while no bar has any. */
  optional?: boolean;
}

export interface Bar<Key extends string> {
  id: string;
  label: string;
  /** Its whole, in words. */
  note: string;
  counts: Record<Key, number>;
  /** The list of one part, or without a key of the whole. */
  href: (key?: Key) => string;
}

export function totalOf<Key extends string>(bar: Bar<Key>, series: readonly Series<Key>[]): number {
  return series.reduce((sum, { key }) => sum + bar.counts[key], 0);
}

const useStyles = makeStyles(({ colors, target, layout, fontScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderColor: colors.line },
  whole: {
    flex: 1,
    minWidth: fontScale > 1.2 && layout === 'phone' ? '100%' : 0,
    minHeight: target,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  track: { flexDirection: 'row', gap: 2, height: 10 },
  part: { flexBasis: 0, minWidth: 4, borderRadius: 2 },
  hollow: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
  figure: {
    flexDirection: layout === 'phone' ? 'column' : 'row',
    alignItems: 'center',
    justifyContent: layout === 'phone' ? 'center' : 'flex-start',
    paddingLeft: layout === 'phone' ? 0 : space.md,
    gap: space.xs,
    borderRadius: RADIUS,
  },
}));

interface Props<Key extends string> {
  bar: Bar<Key>;
  series: readonly Series<Key>[];
  /** The greatest total in the chart. */
  longest: number;
  scale: 'share' | 'count';
}

export function BarRow<Key extends string>({ bar, series, longest, scale }: Props<Key>): ReactNode {
  const styles = useStyles();
  const { colors, layout, fontSize, fontScale } = useTheme();
  const { label, note, counts, href } = bar;
  const spare = scale === 'count' ? longest - totalOf(bar, series) : 0;
  // The same in every row, so that the figures stand in columns.
  const digits = Math.max(3, formatCount(longest).length) * fontSize * fontScale * 0.5;
  const minWidth = layout === 'phone' ? Math.max(48, digits + space.sm) : digits + 40;

  function part({ key, tone }: Series<Key>): ReactNode {
    // Red and green are equally dark, so they would look alike to someone who is colour-blind.
    const opacity = tone === 'danger' ? 1 : 0.62;
    const fill =
      tone === 'muted' ? styles.hollow : { backgroundColor: stripeColor(colors, tone), opacity };
    const flexGrow = counts[key];
    return flexGrow > 0 && <View key={key} style={[styles.part, fill, { flexGrow }]} />;
  }

  function figure({ key, icon, tone, ...named }: Series<Key>): ReactNode {
    const count = formatCount(counts[key]);
    const color = counts[key] > 0 ? tone : 'inputBorder';
    const shared = {
      'aria-label': `${label}, ${named.label}: ${count}`,
      style: [styles.figure, { minWidth }],
    };
    const content = (
      <>
        <Icon glyph={icon} color={color} size={16} />
        <Text variant={layout === 'phone' ? 'label' : 'stamp'} color={color}>
          {count}
        </Text>
      </>
    );
    return counts[key] > 0 ? (
      <Touchable key={key} href={href(key)} {...shared}>
        {content}
      </Touchable>
    ) : (
      <View key={key} accessible role="img" {...shared}>
        {content}
      </View>
    );
  }

  return (
    <View role="listitem" style={styles.row}>
      <Touchable href={href()} aria-label={`${label}: ${note}`} style={styles.whole}>
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {note}
          </Text>
        </View>
        <View style={styles.track}>
          {series.map(part)}
          {spare > 0 && <View style={{ flexGrow: spare }} />}
        </View>
      </Touchable>
      {series.map(figure)}
    </View>
  );
}
