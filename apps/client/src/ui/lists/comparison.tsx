import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../layout/layout';
import { Text } from '../text';
import { makeStyles, RADIUS, space, useTheme, type Tone } from '../theme';

const useStyles = makeStyles(({ fontScale }) => ({
  group: { gap: space.xs },
  side: {
    flexGrow: 1,
    flexBasis: 130 * fontScale,
    gap: 2,
    padding: space.md,
    borderRadius: RADIUS,
  },
}));

interface Props {
  label: string;
  headings: [string, string];
  values: [string, string];
  /** That of the second value. */
  tone: Tone;
}

/** Two values of one thing, such as before and after. */
export function Comparison({ label, headings, values, tone }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="strong">{label}</Text>
      <Row gap="sm" align="stretch" wrap>
        {(['muted', tone] as const).map((color, side) => (
          <View
            key={side}
            accessible
            style={[styles.side, { backgroundColor: colors[`${color}Tint`] }]}
          >
            <Text variant="eyebrow" color={color}>
              {headings[side]}
            </Text>
            <Text selectable>{values[side]}</Text>
          </View>
        ))}
      </Row>
    </View>
  );
}
