import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../format';
import { Icon, type Glyph } from '../icon';
import { Stripe } from '../layout/card';
import { Row } from '../layout/layout';
import { Text } from '../text';
import { makeStyles, RADIUS, space, STRIPE, type Tone } from '../theme';
import { Touchable } from '../touchable';

/** Two, three or all to a line. */
const WIDTHS = { phone: '40%', tablet: '30%', desk: '15%' } as const;

const useStyles = makeStyles(({ colors, layout, fontScale }) => ({
  all: { flexDirection: 'row', flexWrap: 'wrap', gap: layout === 'phone' ? space.sm : space.md },
  item: { flexGrow: 1, flexBasis: WIDTHS[layout], minWidth: Math.min(110 * fontScale, 280) },
  tag: {
    flexGrow: 1,
    gap: 2,
    padding: space.md,
    paddingLeft: space.md + STRIPE,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
}));

export function Headlines({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View role="list" aria-label={label} style={useStyles().all}>
      {children}
    </View>
  );
}

interface Props {
  label: string;
  /** Left out where nothing is known, which is not the same as none. */
  count?: number;
  note: string;
  icon: Glyph;
  tone?: Tone;
  href: string;
}

/** One large figure on a tag, which leads to what it counts. */
export function Headline({ label, count, note, icon, tone, href }: Props): ReactNode {
  const styles = useStyles();
  const figure = count === undefined ? undefined : formatCount(count);
  return (
    <View role="listitem" style={styles.item}>
      <Touchable
        href={href}
        aria-label={`${label}: ${[figure, note].filter(Boolean).join('. ')}`}
        style={styles.tag}
      >
        <Stripe tone={tone} />
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="display" color={tone ?? 'muted'}>
            {figure ?? '–'}
          </Text>
          <Icon glyph={icon} color={tone} />
        </Row>
        <Text variant="label">{label}</Text>
        <Text variant="small" color="muted">
          {note}
        </Text>
      </Touchable>
    </View>
  );
}
