import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from '../icon';
import { Column, Row } from '../layout/layout';
import { PINNED_SCALE } from '../layout/room';
import { Text, TextLimit } from '../text';
import { makeStyles, RADIUS, space, useTheme, type Tone } from '../theme';
import { LiveRegion } from './live-region';

const GLYPHS = {
  muted: Info,
  primary: Info,
  valid: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

const useStyles = makeStyles(({ gutter }) => ({
  notice: { gap: space.md, padding: space.md, borderRadius: RADIUS },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
  },
}));

interface Props {
  tone: Tone;
  message: string;
  icon?: Glyph;
  /** Buttons for what can be done about it. */
  children?: ReactNode;
}

/** A message within a screen. Screen readers announce it when it appears. */
export function Notice({
  tone,
  title,
  message,
  icon,
  children,
}: Props & { title?: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LiveRegion
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      words={title ? `${title}. ${message}` : message}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Row align="flex-start">
        <Icon glyph={icon ?? GLYPHS[tone]} color={tone} />
        <Column gap="xs" grow>
          {title !== undefined && (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Column>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </LiveRegion>
  );
}

/** A strip across the top of the app, for a state that holds on every screen. */
export function Banner({ tone, message, icon, children }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LiveRegion
      role="status"
      words={message}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon glyph={icon ?? GLYPHS[tone]} color={tone} size={18} />
      <TextLimit scale={PINNED_SCALE.bars}>
        <Column grow>
          <Text variant="label" color={tone}>
            {message}
          </Text>
        </Column>
        {children}
      </TextLimit>
    </LiveRegion>
  );
}
