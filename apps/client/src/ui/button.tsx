import { use, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { PINNED_SCALE } from './layout/room';
import { OverlayContext } from './overlays/overlay-context';
import { useErrorText } from './status/error-text';
import { Text } from './text';
import { makeStyles, RADIUS, space, useTheme } from './theme';
import { Touchable } from './touchable';

const useStyles = makeStyles(({ colors, target, layout, fontScale }) => ({
  base: {
    minHeight: target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  caution: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
  quiet: {},
  filledActive: { opacity: 0.88 },
  // It gets its margins by growing, so less padding keeps longer languages on one line.
  grow: { flexGrow: 1, ...(layout === 'phone' && { paddingHorizontal: space.sm }) },
  paired:
    layout === 'phone' && fontScale <= PINNED_SCALE.bars
      ? { flexBasis: 130, alignSelf: 'stretch' }
      : {},
  large: {
    minHeight: 96,
    flexBasis: 140,
    alignSelf: 'stretch',
    flexDirection: 'column',
    gap: space.xs,
  },
  disabled: { opacity: 0.5 },
  square: {
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
}));

const TEXT_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  secondary: 'primary',
  caution: 'danger',
  quiet: 'primary',
} as const;

interface Action {
  label: string;
  href?: string;
  /** While a promise that it returns is pending the button is busy. If that rejects, a toast says why. */
  onPress?: () => unknown;
  disabled?: boolean;
}

export function useBusyPress(
  onPress: Action['onPress'],
): [press: (() => void) | undefined, busy: boolean] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const { toast } = use(OverlayContext);
  const errorText = useErrorText();
  function press(): void {
    if (running.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result
      .catch((error: unknown) => toast(errorText(error), 'danger'))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }
  return [onPress && press, busy];
}

interface Props extends Action {
  /** `caution` leads to a question about something destructive; `danger` does it. */
  variant?: keyof typeof TEXT_COLORS;
  icon?: Glyph;
  busy?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
  /** Two fit a phone's line in any language, because their labels wrap. */
  paired?: boolean;
  /** For what must be hit first time, in gloves or in a hurry. */
  large?: boolean;
}

export function Button({
  label,
  href,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
  grow,
  paired,
  large,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [press, pressing] = useBusyPress(onPress);
  const busy = pressing || props.busy;
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      href={href}
      onPress={press}
      disabled={disabled}
      aria-busy={busy}
      style={[
        styles.base,
        styles[variant],
        grow && styles.grow,
        paired && styles.paired,
        large && styles.large,
        disabled && styles.disabled,
      ]}
      activeStyle={color === 'onFill' ? styles.filledActive : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} size={large ? 28 : 20} />
      )}
      <Text variant={large ? 'title' : 'strong'} color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  href,
  onPress,
  disabled,
}: Action & { icon: Glyph }): ReactNode {
  const styles = useStyles();
  const [press] = useBusyPress(onPress);
  return (
    <Touchable
      aria-label={label}
      href={href}
      onPress={press}
      disabled={disabled}
      style={[styles.square, disabled && styles.disabled]}
    >
      <Icon glyph={icon} color="text" size={24} />
    </Touchable>
  );
}

/** For a screen's header. On a phone it is only its icon, which leaves the title its line. */
export function HeaderButton(props: Action & { icon: Glyph }): ReactNode {
  const onPhone = useTheme().layout === 'phone';
  return onPhone ? <IconButton {...props} /> : <Button {...props} variant="quiet" />;
}
