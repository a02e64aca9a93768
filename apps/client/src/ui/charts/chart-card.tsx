import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { makeStyles, RADIUS, space } from '../theme';

const useStyles = makeStyles(({ colors, layout, fontScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    // Two to a line where each has room for its figures, and never three.
    flexBasis: layout === 'desk' ? '40%' : '100%',
    minWidth: layout === 'desk' ? 420 * fontScale : 0,
    gap: space.md,
    padding: layout === 'phone' ? space.md : space.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
  },
  wide: { flexBasis: '100%' },
}));

export function ChartGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

interface Props extends PropsWithChildren {
  title: string;
  /** What is counted. */
  subtitle: string;
  /** Takes a whole line of the grid. */
  wide?: boolean;
}

export function ChartCard({ title, subtitle, wide, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={[styles.card, wide && styles.wide]}>
      <View>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
