import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../format';
import { Text } from '../text';
import { makeStyles, space, stripeColor, useTheme, type Tone } from '../theme';
import { Touchable } from '../touchable';

const HEIGHTS = { phone: 64, tablet: 120, desk: 120 };

const useStyles = makeStyles(({ colors, layout, fontScale }) => ({
  chart: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  // On a phone the columns go on to a second line, so that each stays wide enough for a thumb.
  item: layout === 'phone' ? { minWidth: `${99.5 / Math.round(7 / fontScale)}%` } : { flex: 1 },
  link: { flexGrow: 1, paddingVertical: space.xs },
  plot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.inputBorder,
  },
  column: { width: '62%', borderTopLeftRadius: 2, borderTopRightRadius: 2 },
}));

interface ChartColumn {
  /** A word under the column, and a second line such as the year. */
  label: string;
  detail?: string;
  /** All of it in words, with its count. */
  description: string;
  count: number;
  tone: Tone;
  href: string;
}

/** Counts side by side on one scale. Each column is a link to what it counts. */
export function ColumnChart({ columns }: { columns: readonly ChartColumn[] }): ReactNode {
  const styles = useStyles();
  const { colors, layout } = useTheme();
  const most = Math.max(...columns.map(({ count }) => count));
  const variant = layout === 'desk' ? 'label' : 'tab';
  return (
    <View role="list" style={styles.chart}>
      {columns.map(({ label, detail, description, count, tone, href }) => {
        const height = count && Math.max(3, (HEIGHTS[layout] * count) / most);
        return (
          <View key={href} role="listitem" style={styles.item}>
            <Touchable href={href} aria-label={description} style={styles.link}>
              <View style={styles.plot}>
                <Text
                  variant={layout === 'phone' ? 'tab' : 'stamp'}
                  color={count > 0 ? 'text' : 'inputBorder'}
                >
                  {formatCount(count)}
                </Text>
                <View
                  style={[styles.column, { height, backgroundColor: stripeColor(colors, tone) }]}
                />
              </View>
              <Text variant={variant} color={tone === 'danger' ? tone : 'text'} centered>
                {label}
              </Text>
              <Text variant="tab" color="muted" centered>
                {detail ?? '\u00a0'}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
