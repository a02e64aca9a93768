import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Stripe } from '../layout/card';
import { useIsTypingOnPhone } from '../layout/room';
import { Text } from '../text';
import { makeStyles, space, STRIPE, useTheme, type Tone } from '../theme';
import { Touchable } from '../touchable';
import { LiveRegion } from './live-region';

const useStyles = makeStyles(({ colors, gutter, layout, fontScale }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingLeft: Math.max(gutter, space.md + STRIPE),
    paddingRight: gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  summary: {
    flexGrow: 1000,
    flexBasis: 190 * fontScale,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  brief: { minHeight: 26 },
  words: { flex: 1 },
  pressed: { opacity: 0.88 },
  actions: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: layout === 'phone' ? space.sm : space.md,
  },
}));

interface Props {
  /** Names the bar for screen readers. */
  label: string;
  tone: Tone;
  /** Fills it with the tone's full colour. */
  loud?: boolean;
  icon: Glyph;
  title: string;
  /** May change every second, so it is not announced. */
  detail?: string;
  href: string;
  children?: ReactNode;
}

/** A strip above every screen, for something that must not be missed, with what to do about it. */
export function AlarmBar(props: Props): ReactNode {
  const { label, tone, loud, icon, title, detail, href, children } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const brief = useIsTypingOnPhone();
  const color = loud ? 'onFill' : tone;
  return (
    <View
      role="region"
      aria-label={label}
      style={[styles.bar, { backgroundColor: colors[loud ? tone : (`${tone}Tint` as const)] }]}
    >
      <Stripe tone={tone} />
      <Touchable
        href={href}
        style={[styles.summary, brief && styles.brief]}
        activeStyle={styles.pressed}
      >
        <Icon glyph={icon} color={color} size={26} />
        <View style={styles.words}>
          <LiveRegion
            role={tone === 'danger' ? 'alert' : 'status'}
            words={title}
            urgency="assertive"
          >
            <Text variant="strong" color={color}>
              {title}
            </Text>
          </LiveRegion>
          {detail && !brief ? (
            <Text variant="stamp" color={color}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}
