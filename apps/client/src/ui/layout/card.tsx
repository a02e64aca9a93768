import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { makeStyles, RADIUS, space, STRIPE, stripeColor, useTheme, type Tone } from '../theme';
import { Column, Row } from './layout';

const LONG_FACT = 220;

const useStyles = makeStyles(({ colors, fontScale }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.lg },
  striped: { paddingLeft: space.lg + STRIPE },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  fact: { flexGrow: 1, flexBasis: '40%', minWidth: Math.min(130 * fontScale, LONG_FACT), gap: 2 },
}));

/** The band of colour down a tag's edge. Words beside it always say the same. */
export function Stripe({ tone }: { tone: Tone | undefined }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return tone && <View style={[styles.stripe, { backgroundColor: stripeColor(colors, tone) }]} />;
}

/** `flush` leaves the padding to the rows inside. */
export function Card({
  tone,
  flush,
  children,
}: PropsWithChildren<{ tone?: Tone; flush?: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !flush && styles.padded, tone && styles.striped]}>
      <Stripe tone={tone} />
      {children}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <Text variant="eyebrow" color="muted" level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** Labelled values, two to a line where they fit. One without a value is left out. */
export function Facts({
  facts,
}: {
  facts: readonly { label: string; value: string | null | undefined }[];
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }) =>
        value ? (
          <View
            key={label}
            accessible
            style={[styles.fact, /.{19}|\S{15}/.test(value) && { minWidth: LONG_FACT }]}
          >
            <Text variant="eyebrow" color="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ) : null,
      )}
    </View>
  );
}
