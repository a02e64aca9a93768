import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Stripe } from '../layout/card';
import { Column } from '../layout/layout';
import { Text } from '../text';
import { makeStyles, space, STRIPE, type Tone } from '../theme';

const useStyles = makeStyles(({ colors, fontScale }) => ({
  heading: {
    gap: space.xs,
    marginTop: space.sm,
    paddingTop: space.md,
    borderTopWidth: 2,
    borderColor: colors.text,
  },
  entryHead: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.mutedTint,
  },
  entryBody: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg, padding: space.lg },
  whole: { width: '100%' },
  short: { flexGrow: 1, flexShrink: 1, flexBasis: 180 * fontScale },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: space.md + STRIPE,
    paddingRight: space.md,
    borderColor: colors.line,
  },
  divided: { borderTopWidth: 1 },
  who: { flexGrow: 100, flexShrink: 1, flexBasis: 200 * fontScale, gap: space.xs },
  mark: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
}));

/** Opens a part of a long form. */
export function FormHeading({ title, help }: { title: string; help?: string | null }): ReactNode {
  return (
    <View style={useStyles().heading}>
      <Text variant="title" level={2}>
        {title}
      </Text>
      {help ? <Text color="muted">{help}</Text> : null}
    </View>
  );
}

/** One of several like sets of fields. Its children are `EntryPart`s. */
export function EntryCard({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title}>
      <Card flush>
        <View style={styles.entryHead}>
          <Column grow>
            <Text variant="eyebrow" color="muted">
              {title}
            </Text>
          </Column>
          {action}
        </View>
        <View style={styles.entryBody}>{children}</View>
      </Card>
    </View>
  );
}

/** Those that are `short` share a line where there is room. */
export function EntryPart({ short, children }: PropsWithChildren<{ short?: boolean }>): ReactNode {
  return <View style={useStyles()[short ? 'short' : 'whole']}>{children}</View>;
}

export interface SheetLine {
  id: string;
  tone?: Tone;
  who: ReactNode;
  /** The signature, or the way to give it: beside the name, or under it on a phone. */
  mark: ReactNode;
}

export function SignOnSheet({
  label,
  lines,
}: {
  label: string;
  lines: readonly SheetLine[];
}): ReactNode {
  const styles = useStyles();
  return (
    <Card flush>
      <View role="list" aria-label={label}>
        {lines.map(({ id, tone, who, mark }, index) => (
          <View key={id} role="listitem" style={[styles.line, index > 0 && styles.divided]}>
            <Stripe tone={tone} />
            <View style={styles.who}>{who}</View>
            <View style={styles.mark}>{mark}</View>
          </View>
        ))}
      </View>
    </Card>
  );
}
