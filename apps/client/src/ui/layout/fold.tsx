import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Text } from '../text';
import { makeStyles, RADIUS, space, type Tone } from '../theme';
import { Touchable } from '../touchable';
import { Stripe } from './card';
import { Column, Row } from './layout';
import { useHasLargeText } from './room';

const useStyles = makeStyles(({ colors, target }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  open: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  spaced: { marginTop: space.md },
  tinted: { backgroundColor: colors.primaryTint },
  opener: {
    flex: 1,
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
  body: { gap: space.lg, padding: space.lg, borderTopWidth: 1, borderColor: colors.line },
  nested: { gap: space.sm, padding: space.sm, backgroundColor: colors.page },
}));

interface Props {
  title: string;
  /** Lines under the title. */
  summary: ReactNode;
  icon: Glyph;
  tone?: Tone;
  /** It heads the cards that follow. */
  leading?: boolean;
  open: boolean;
  onToggle: () => void;
  /** Controls at the end of the title's row. */
  accessory?: ReactNode;
  /** Cards within this one. They show whether or not it is open. */
  nested?: ReactNode;
  children: ReactNode;
}

/** A card that shows its children once its title is pressed. */
export function Fold({ title, icon, leading, open, nested, ...props }: Props): ReactNode {
  const styles = useStyles();
  const plain = useHasLargeText();
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, leading && styles.spaced, open && styles.open]}
    >
      <View style={leading && styles.tinted}>
        <Row gap="none" justify="flex-end" wrap={plain}>
          <Touchable
            aria-expanded={open}
            onPress={props.onToggle}
            style={[styles.opener, plain && { minWidth: '100%' }]}
          >
            {!plain && <Icon glyph={icon} color="primary" />}
            <Column gap="none" grow>
              <Text variant={leading ? 'heading' : 'strong'} numberOfLines={3}>
                {title}
              </Text>
              {props.summary}
            </Column>
          </Touchable>
          {props.accessory}
        </Row>
        <Stripe tone={props.tone} />
      </View>
      {open && <View style={styles.body}>{props.children}</View>}
      {nested ? <View style={[styles.body, styles.nested]}>{nested}</View> : null}
    </View>
  );
}
